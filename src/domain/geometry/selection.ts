import pointInPolygon from 'point-in-polygon-hao';
import simplify from 'simplify-js';

import type { LatLng, MapShape, Point, Viewport } from '../../types/geometry';
import { type IncrementalTask, processInBatches } from '../incrementalTask';
import { getGeometryBounds, getParts, getPointBounds } from './bounds';
import { searchShapes, type ShapeIndex } from './shapeIndex';
import { toPosition, toScreenPoint } from './viewport';

/** A tap that misses by up to 12 pixels still selects, since many parcels are narrow strips. */
const TAP_OFFSETS: Point[] = [0, 4, 8, 12].flatMap((radius) =>
  Array.from({ length: radius === 0 ? 1 : 8 }, (_, step) => ({
    x: radius * Math.cos((step * Math.PI) / 4),
    y: radius * Math.sin((step * Math.PI) / 4),
  })),
);
const LASSO_TOLERANCE_PIXELS = 2;
const EDGE_TESTS_PER_STEP = 100_000;

function containsPoint(rings: number[][][], { lat, lng }: LatLng): boolean {
  // The library returns 0 for a point on an edge.
  return pointInPolygon([lng, lat], rings) !== false;
}

export function findShapeAt<Shape extends MapShape>(
  index: ShapeIndex<Shape>,
  viewport: Viewport,
  position: LatLng,
  isIncluded: (shape: Shape) => boolean,
): Shape | null {
  const { x, y } = toScreenPoint(viewport, position);
  for (const offset of TAP_OFFSETS) {
    const probe = toPosition(viewport, { x: x + offset.x, y: y + offset.y });
    const match = searchShapes(index, getPointBounds(probe), isIncluded).find(({ shape }) =>
      getParts(shape.geometry).some((rings) => containsPoint(rings, probe)),
    );
    if (match) return match.shape;
  }
  return null;
}

/** Finds the shapes whose centroids lie inside `path`, whether drawn or part of a cluster. */
export function* findShapesInLasso<Shape extends MapShape>(
  index: ShapeIndex<Shape>,
  viewport: Viewport,
  path: Point[],
  isIncluded: (shape: Shape) => boolean,
): IncrementalTask<Shape[]> {
  const vertices = simplify(path, LASSO_TOLERANCE_PIXELS)
    .map((point) => toPosition(viewport, point))
    .map(({ lat, lng }) => [lng, lat]);
  if (vertices.length < 3) return [];

  const rings = [[...vertices, vertices[0]!]];
  const bounds = getGeometryBounds({ type: 'Polygon', coordinates: rings });
  const candidates = searchShapes(index, bounds, isIncluded);
  const matches: Shape[] = [];
  yield* processInBatches(candidates, Math.ceil(EDGE_TESTS_PER_STEP / vertices.length), (batch) => {
    for (const { shape } of batch) if (containsPoint(rings, shape.centroid)) matches.push(shape);
  });
  return matches;
}
