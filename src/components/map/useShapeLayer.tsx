import { useMemo } from 'react';

import type { MapAnnotation, MapPolygon } from '../../adapters/map/mapAdapter';
import { placeLabels } from '../../domain/geometry/labels';
import type { IndexedShape } from '../../domain/geometry/shapeIndex';
import { useTheme } from '../../theme';
import type { MapShape, Viewport } from '../../types/geometry';
import { ShapeAnnotation } from './ShapeAnnotation';
import type { ShapeStyling } from './shapeState';

const OUTLINE_WIDTH = 1.5;
const SELECTED_OUTLINE_WIDTH = 5;
/** Below this zoom level full-width outlines would hide the fill of a small parcel. */
const FULL_OUTLINE_ZOOM = 16;

type ShapeLayer = { polygons: MapPolygon[]; annotations: MapAnnotation[] };

export function useShapeLayer<Shape extends MapShape>(
  entries: readonly IndexedShape<Shape>[],
  viewport: Viewport | null,
  { getShapeState, isSelected }: ShapeStyling<Shape>,
): ShapeLayer {
  const { colors, status } = useTheme();

  return useMemo(() => {
    const layer: ShapeLayer = { polygons: [], annotations: [] };
    if (!viewport) return layer;
    const labelsById = placeLabels(entries, viewport);
    const outlineScale = viewport.zoom < FULL_OUTLINE_ZOOM ? 0.6 : 1;

    for (const { shape } of entries) {
      const state = getShapeState(shape);
      if (!state) continue;
      const { id } = shape;
      const isRaised = isSelected(shape);
      layer.polygons.push({
        id,
        accessibilityLabel: shape.displayLabel,
        geometry: shape.geometry,
        fillColor: status[state.status].fill,
        strokeColor: isRaised ? colors.highlight : colors.onStatus,
        strokeWidth: (isRaised ? SELECTED_OUTLINE_WIDTH : OUTLINE_WIDTH) * outlineScale,
        isRaised,
      });

      const label = labelsById.get(id);
      const isPending = state.isPending ?? false;
      if (!label && !isPending) continue;
      layer.annotations.push({
        key: `${id}:${label}:${isPending}`,
        polygonId: id,
        position: shape.centroid,
        element: <ShapeAnnotation shapeId={id} label={label} isPending={isPending} />,
      });
    }
    return layer;
  }, [entries, viewport, getShapeState, isSelected, colors, status]);
}
