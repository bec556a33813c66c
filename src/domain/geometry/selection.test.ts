import {
  completeTask,
  createShapeGrid,
  createSquareRing,
  GRID_ORIGIN,
} from '../../testing/mapFixtures';
import type { MapShape } from '../../types/geometry';
import { findShapeAt, findShapesInLasso } from './selection';
import { buildShapeIndex } from './shapeIndex';
import { toScreenPoint } from './viewport';

const includeAll = () => true;
const VIEWPORT = { center: GRID_ORIGIN, zoom: 17, width: 390, height: 600 };

describe('findShapeAt', () => {
  const shape: MapShape = {
    id: '1',
    centroid: GRID_ORIGIN,
    geometry: {
      type: 'MultiPolygon',
      coordinates: [
        [createSquareRing(126.85, 35.8, 0.002), createSquareRing(126.85, 35.8, 0.001)],
        [createSquareRing(126.86, 35.8, 0.001)],
      ],
    },
  };
  const index = completeTask(buildShapeIndex([shape]));

  it.each([
    ['inside the outer ring', 126.8508, shape],
    ['in a second part', 126.86, shape],
    ['9 pixels outside', 126.8511, shape],
    ['in a hole', 126.85, null],
    ['between the parts', 126.855, null],
  ])('resolves a tap %s', (_description, lng, expectedShape) => {
    expect(findShapeAt(index, VIEWPORT, { lat: 35.8, lng }, includeAll)).toBe(expectedShape);
  });

  it('ignores an excluded shape', () => {
    expect(findShapeAt(index, VIEWPORT, { lat: 35.8, lng: 126.86 }, () => false)).toBeNull();
  });
});

describe('findShapesInLasso', () => {
  const index = completeTask(buildShapeIndex(createShapeGrid(9)));

  function findIds(gridPath: [column: number, row: number][]) {
    const path = gridPath.map(([column, row]) =>
      toScreenPoint(VIEWPORT, { lat: 35.8 + row * 0.0006, lng: 126.85 + column * 0.0006 }),
    );
    const shapes = completeTask(findShapesInLasso(index, VIEWPORT, path, includeAll));
    return shapes.map(({ id }) => id).sort();
  }

  it('closes the path and selects by centroid', () => {
    const path: [number, number][] = [
      [-0.2, 1.5],
      [-0.2, -0.2],
      [1.5, -0.2],
    ];

    expect(findIds(path)).toEqual(['1', '2', '4']);
  });

  it('selects nothing with a straight line', () => {
    const path: [number, number][] = [
      [0, 0],
      [1, 0],
      [2, 0],
    ];

    expect(findIds(path)).toEqual([]);
  });
});
