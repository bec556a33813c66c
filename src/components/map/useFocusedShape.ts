import { useEffect, useEffectEvent, useRef } from 'react';

import { containsPosition } from '../../domain/geometry/bounds';
import { MIN_SHAPE_ZOOM } from '../../domain/geometry/culling';
import type { IndexedShape } from '../../domain/geometry/shapeIndex';
import { getViewportBounds, isFullyVisible } from '../../domain/geometry/viewport';
import type { Insets } from '../../types/geometry';
import type { MapCamera } from './useMapCamera';

/**
 * Pans the focused shape clear of the insets. When the focus ends, a shape that was pushed to the
 * edge returns to the middle, so that its neighbours are within reach again.
 */
export function useFocusedShape(
  focusedEntry: IndexedShape | undefined,
  insets: Insets,
  { viewport, fitBounds }: MapCamera,
): void {
  const movedEntryRef = useRef<IndexedShape>(undefined);

  const moveCamera = useEffectEvent(() => {
    if (!viewport) return;
    // Zooming out to fit a narrow strip of map would turn the neighbours into clusters.
    const { zoom } = viewport;
    const zoomRange = zoom >= MIN_SHAPE_ZOOM ? { minZoom: zoom, maxZoom: zoom } : undefined;
    const movedEntry = movedEntryRef.current;

    if (focusedEntry) {
      if (zoomRange && isFullyVisible(viewport, focusedEntry.bounds, insets)) return;
      movedEntryRef.current = focusedEntry;
      fitBounds(focusedEntry.bounds, zoomRange);
    } else if (movedEntry) {
      movedEntryRef.current = undefined;
      const isInView = containsPosition(getViewportBounds(viewport), movedEntry.shape.centroid);
      if (zoomRange && isInView) fitBounds(movedEntry.bounds, zoomRange);
    }
  });

  const mapHeight = viewport?.height;
  useEffect(() => moveCamera(), [focusedEntry, insets, mapHeight]);
}
