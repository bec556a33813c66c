import type { Bounds, LatLng, MapShape, Viewport } from '../../types/geometry';
import { containsPosition, createEmptyBounds, extendBounds } from './bounds';
import { VIEWPORT_MARGIN } from './culling';
import type { IndexedShape } from './shapeIndex';
import { getLongitudeSpan, getViewportBounds } from './viewport';

const CELL_SIZE_PIXELS = 64;
/** More than the number of cell rows at any zoom level, so that a cell's key is unique. */
const COLUMN_STRIDE = 2 ** 26;
/** The clustering library re-indexes all of its markers whenever one changes. */
const MAX_UNCULLED_CELLS = 200;

/** The shapes of one grid square. One marker stands for them while the map shows clusters. */
export type Cell<Shape extends MapShape = MapShape> = {
  id: string;
  position: LatLng;
  bounds: Bounds;
  shapes: Shape[];
};

export function groupIntoCells<Shape extends MapShape>(
  entries: readonly IndexedShape<Shape>[],
  zoomLevel: number,
  isIncluded: (shape: Shape) => boolean,
): Cell<Shape>[] {
  const cellSize = getLongitudeSpan(CELL_SIZE_PIXELS, zoomLevel);
  const cells = new Map<number, Cell<Shape>>();
  for (const { shape } of entries) {
    if (!isIncluded(shape)) continue;
    const { lat, lng } = shape.centroid;
    const key = Math.floor(lng / cellSize) * COLUMN_STRIDE + Math.floor(lat / cellSize);
    let cell = cells.get(key);
    if (!cell) {
      const id = `${zoomLevel}:${key}`;
      cell = { id, position: { lat: 0, lng: 0 }, bounds: createEmptyBounds(), shapes: [] };
      cells.set(key, cell);
    }
    const shapeCount = cell.shapes.push(shape);
    cell.position.lat += (lat - cell.position.lat) / shapeCount;
    cell.position.lng += (lng - cell.position.lng) / shapeCount;
    extendBounds(cell.bounds, lng, lat);
  }
  return [...cells.values()];
}

/** Returns `cells` itself when they are few, so that a pan leaves the markers memoised. */
export function cullCells<Shape extends MapShape>(
  cells: Cell<Shape>[],
  viewport: Viewport,
): Cell<Shape>[] {
  if (cells.length <= MAX_UNCULLED_CELLS) return cells;
  const bounds = getViewportBounds(viewport, VIEWPORT_MARGIN);
  return cells.filter((cell) => containsPosition(bounds, cell.position));
}
