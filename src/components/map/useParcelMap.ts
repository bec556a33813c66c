import { type Ref, useCallback, useImperativeHandle, useMemo } from 'react';

import { type MapViewProps, MAX_MAP_ZOOM } from '../../adapters/map/mapAdapter';
import { getPointBounds, mergeBounds } from '../../domain/geometry/bounds';
import type { Cell } from '../../domain/geometry/cells';
import { cullShapes } from '../../domain/geometry/culling';
import { findShapeAt, findShapesInLasso } from '../../domain/geometry/selection';
import {
  buildShapeIndex,
  getIndexBounds,
  searchShapes,
  type ShapeIndex,
} from '../../domain/geometry/shapeIndex';
import { getViewportBounds, toPosition } from '../../domain/geometry/viewport';
import { scheduleTask } from '../../domain/incrementalTask';
import { useHeldValue } from '../../hooks/useHeldValue';
import { useIncrementalResult } from '../../hooks/useIncrementalResult';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Bounds, LatLng, MapShape, Point } from '../../types/geometry';
import type { GetShapeState, ShapeState } from './shapeState';
import { useClusterLayer } from './useClusterLayer';
import { useFocusedShape } from './useFocusedShape';
import { useMapCamera } from './useMapCamera';
import { useShapeLayer } from './useShapeLayer';

/** Close enough for lot labels. */
const CLOSE_ZOOM = 17.2;
const DEFAULT_STATE: ShapeState = { status: 'received' };
const getDefaultState = (): ShapeState => DEFAULT_STATE;

export type ParcelMapHandle<Shape> = {
  /** Fits the shapes that pass `isIncluded`, by default all that are shown. */
  fitShapes(isIncluded?: (shape: Shape) => boolean): void;
  /** Fits the shapes that are shown, unless one of them is already in view. */
  revealShapes(): void;
  showPosition(position: LatLng): void;
};

export type ParcelMapOptions<Shape> = {
  ref?: Ref<ParcelMapHandle<Shape>>;
  /** A new array rebuilds the spatial index, so what changes often belongs in `getShapeState`. */
  shapes: readonly Shape[];
  /** Must be memoised. Without it every shape is drawn as received. */
  getShapeState?: GetShapeState<Shape>;
  /** The map opens on the shapes that pass this, or on all that are shown if none does. */
  isInitiallyFitted?(shape: Shape): boolean;
  selectedIds?: ReadonlySet<string>;
  /** A shape to highlight and keep visible between the insets. */
  focusedId?: string | null;
  /** The heights that controls or a sheet cover. */
  topInset?: number;
  bottomInset?: number;
  onShapePress?(shape: Shape): void;
  onBackgroundPress?(): void;
  /** While it is set, dragging draws a lasso instead of panning. */
  onLasso?(shapes: Shape[]): void;
};

type ParcelMapModel<Shape extends MapShape> = {
  mapProps: Omit<MapViewProps<Cell<Shape>>, 'isInteractive' | 'showsUserLocation' | 'onTilesLoad'>;
  selectAtPoint(point: Point): void;
  selectInLasso(path: Point[]): void;
};

function getInitialBounds<Shape extends MapShape>(
  index: ShapeIndex<Shape>,
  isIncluded: (shape: Shape) => boolean,
  isPreferred = isIncluded,
): Bounds | null {
  return (
    getIndexBounds(index, isPreferred) ??
    getIndexBounds(index, isIncluded) ??
    getIndexBounds(index, () => true)
  );
}

export function useParcelMap<Shape extends MapShape>(
  options: ParcelMapOptions<Shape>,
): ParcelMapModel<Shape> {
  const { ref, shapes, selectedIds, focusedId, topInset = 0, bottomInset = 0 } = options;
  const getShapeState: GetShapeState<Shape> = options.getShapeState ?? getDefaultState;
  const insets = useMemo(() => ({ top: topInset, bottom: bottomInset }), [topInset, bottomInset]);
  const isIncluded = useCallback((shape: Shape) => Boolean(getShapeState(shape)), [getShapeState]);
  const styling = useMemo(() => {
    const isSelected = ({ id }: Shape): boolean => id === focusedId || !!selectedIds?.has(id);
    return { getShapeState, isIncluded, isSelected };
  }, [getShapeState, isIncluded, focusedId, selectedIds]);

  const index = useIncrementalResult(useCallback(() => buildShapeIndex(shapes), [shapes]));
  const camera = useMapCamera(
    () => index && getInitialBounds(index, isIncluded, options.isInitiallyFitted),
    insets,
  );
  const { viewport, targetCamera, setSize, setCamera, fitBounds } = camera;
  const focusedEntry = focusedId ? index?.entriesById.get(focusedId) : undefined;
  useFocusedShape(focusedEntry, insets, camera);

  const { entries, isClustered } = useMemo(() => {
    const culledEntries = index && viewport ? cullShapes(index, viewport, isIncluded) : [];
    return {
      entries: culledEntries ?? (focusedEntry ? [focusedEntry] : []),
      isClustered: culledEntries === null,
    };
  }, [index, viewport, isIncluded, focusedEntry]);
  const shapeLayer = useShapeLayer(entries, viewport, styling);
  // Changing the focused shape's status must not regroup all the others.
  const clusterStyling = useHeldValue(styling, focusedEntry !== undefined);
  const clusterLayer = useClusterLayer(index, isClustered ? viewport : null, clusterStyling);

  function fitShapes(isFitted = isIncluded): void {
    const bounds = index && getIndexBounds(index, isFitted);
    if (bounds) fitBounds(bounds);
  }

  useImperativeHandle(ref, () => ({
    fitShapes,
    revealShapes() {
      if (!index || !viewport) return;
      if (searchShapes(index, getViewportBounds(viewport), isIncluded, 1).length === 0) fitShapes();
    },
    showPosition: (position) =>
      fitBounds(getPointBounds(position), { maxZoom: Math.max(viewport?.zoom ?? 0, CLOSE_ZOOM) }),
  }));

  const onPolygonPress = useStableCallback((id: string) => {
    const entry = index?.entriesById.get(id);
    if (entry) options.onShapePress?.(entry.shape);
  });

  const onClusterPress = useStableCallback((cells: Cell<Shape>[]) => {
    // A cluster that already fills the screen must still move closer.
    const minZoom = Math.min((viewport?.zoom ?? 0) + 1, MAX_MAP_ZOOM);
    fitBounds(mergeBounds(cells.map(({ bounds }) => bounds)), { minZoom });
  });

  function onPress(position: LatLng): void {
    const shape =
      index && viewport && !isClustered && findShapeAt(index, viewport, position, isIncluded);
    if (shape) options.onShapePress?.(shape);
    else options.onBackgroundPress?.();
  }

  const reportLasso = useStableCallback((matches: Shape[]) => options.onLasso?.(matches));
  function selectInLasso(path: Point[]): void {
    if (!index || !viewport) return;
    scheduleTask(findShapesInLasso(index, viewport, path, isIncluded), reportLasso);
  }

  return {
    mapProps: {
      ...shapeLayer,
      ...clusterLayer,
      targetCamera,
      onResize: setSize,
      onCameraChange: setCamera,
      onPress,
      onPolygonPress,
      onClusterPress,
    },
    selectAtPoint: (point) => viewport && onPress(toPosition(viewport, point)),
    selectInLasso,
  };
}
