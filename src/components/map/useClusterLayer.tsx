import { useCallback, useMemo } from 'react';

import type { MapGraphic } from '../../adapters/map/mapAdapter';
import { type Cell, cullCells, groupIntoCells } from '../../domain/geometry/cells';
import type { ShapeIndex } from '../../domain/geometry/shapeIndex';
import type { MapShape, Viewport } from '../../types/geometry';
import { ClusterBubble, type ClusterSummary } from './ClusterBubble';
import type { ShapeStyling } from './shapeState';

type ClusterLayer<Shape extends MapShape> = {
  markers: Cell<Shape>[];
  renderCluster(cells: Cell<Shape>[]): MapGraphic;
};

/** A pan draws the same cells again, so the returned function summarises each only once. */
function createCellSummarizer<Shape extends MapShape>({
  getShapeState,
  isSelected,
}: ShapeStyling<Shape>): (cell: Cell<Shape>) => ClusterSummary {
  const summaries = new WeakMap<Cell<Shape>, ClusterSummary>();
  return (cell) => {
    const { shapes } = cell;
    const summary = summaries.get(cell) ?? {
      shapeCount: shapes.length,
      isCompleted: shapes.every((shape) => getShapeState(shape)?.status === 'completed'),
      hasPending: shapes.some((shape) => getShapeState(shape)?.isPending),
      hasSelection: shapes.some(isSelected),
    };
    summaries.set(cell, summary);
    return summary;
  };
}

function mergeSummaries(summaries: ClusterSummary[]): ClusterSummary {
  return {
    shapeCount: summaries.reduce((total, { shapeCount }) => total + shapeCount, 0),
    isCompleted: summaries.every(({ isCompleted }) => isCompleted),
    hasPending: summaries.some(({ hasPending }) => hasPending),
    hasSelection: summaries.some(({ hasSelection }) => hasSelection),
  };
}

/** `viewport` is null while polygons are shown, and then nothing is grouped. */
export function useClusterLayer<Shape extends MapShape>(
  index: ShapeIndex<Shape> | null,
  viewport: Viewport | null,
  styling: ShapeStyling<Shape>,
): ClusterLayer<Shape> {
  const { isIncluded } = styling;
  const zoomLevel = viewport && Math.round(viewport.zoom);
  const cells = useMemo(
    () => (index && zoomLevel !== null ? groupIntoCells(index.entries, zoomLevel, isIncluded) : []),
    [index, zoomLevel, isIncluded],
  );
  const markers = useMemo(() => (viewport ? cullCells(cells, viewport) : cells), [cells, viewport]);

  const getSummary = useMemo(() => createCellSummarizer(styling), [styling]);
  const renderCluster = useCallback(
    (clusterCells: Cell<Shape>[]) => {
      const summary = mergeSummaries(clusterCells.map(getSummary));
      return { key: Object.values(summary).join(':'), element: <ClusterBubble {...summary} /> };
    },
    [getSummary],
  );

  return { markers, renderCluster };
}
