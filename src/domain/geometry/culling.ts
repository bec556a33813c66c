import type { MapShape, Viewport } from '../../types/geometry';
import { type IndexedShape, searchShapes, type ShapeIndex } from './shapeIndex';
import { getViewportBounds } from './viewport';

/** Google's map lags with more polygons than this. */
const MAX_DRAWN_SHAPES = 400;
/** Below this level a paddy is only a few pixels wide. */
export const MIN_SHAPE_ZOOM = 14;
/** Shapes just off screen are drawn too, so that a short pan uncovers no gap. */
export const VIEWPORT_MARGIN = 0.3;

/** Returns every shape in the viewport, or null when they must be shown as clusters instead. */
export function cullShapes<Shape extends MapShape>(
  index: ShapeIndex<Shape>,
  viewport: Viewport,
  isIncluded: (shape: Shape) => boolean,
): IndexedShape<Shape>[] | null {
  if (viewport.zoom < MIN_SHAPE_ZOOM) return null;
  for (const margin of [VIEWPORT_MARGIN, 0]) {
    const bounds = getViewportBounds(viewport, margin);
    const entries = searchShapes(index, bounds, isIncluded, MAX_DRAWN_SHAPES + 1);
    if (entries.length <= MAX_DRAWN_SHAPES) return entries;
  }
  return null;
}
