import { act, fireEvent, screen } from '@testing-library/react-native';

import type { IncrementalTask } from '../domain/incrementalTask';
import type { Camera, MapShape, Point } from '../types/geometry';
import { FAKE_MAP_SIZE } from './FakeMapView';

export const GRID_ORIGIN = { lat: 35.8, lng: 126.85 };

const { width, height } = FAKE_MAP_SIZE;
export const WHOLE_MAP_PATH: Point[] = [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

export function createSquareRing(lng: number, lat: number, sideDegrees: number) {
  const half = sideDegrees / 2;
  return [
    [lng - half, lat - half],
    [lng + half, lat - half],
    [lng + half, lat + half],
    [lng - half, lat + half],
    [lng - half, lat - half],
  ];
}

/** Squares with ids from "1", in rows that run east and then north from `GRID_ORIGIN`. */
export function createShapeGrid(count: number, pitchDegrees = 0.0006) {
  const columnCount = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) => {
    const lng = GRID_ORIGIN.lng + (index % columnCount) * pitchDegrees;
    const lat = GRID_ORIGIN.lat + Math.floor(index / columnCount) * pitchDegrees;
    return {
      id: String(index + 1),
      displayLabel: `죽산리 412-${index + 1}`,
      centroid: { lat, lng },
      geometry: { type: 'Polygon', coordinates: [createSquareRing(lng, lat, pitchDegrees * 0.9)] },
    } satisfies MapShape;
  });
}

export function completeTask<Result>(task: IncrementalTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

export function getMapCamera(): Camera {
  return screen.getByTestId('map').props.targetCamera;
}

export function moveMap(camera: Camera) {
  fireEvent(screen.getByTestId('map'), 'cameraChange', camera);
}

/** Drags through `path` on the lasso overlay. The selection arrives in a later task. */
export function drawLasso(path: Point[]) {
  const { props } = screen.getByTestId('lasso');
  const [start, ...moves] = path.map(({ x, y }) => ({
    nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y },
  }));
  act(() => {
    props.onResponderGrant(start);
    moves.forEach((move) => props.onResponderMove(move));
    props.onResponderRelease();
  });
}
