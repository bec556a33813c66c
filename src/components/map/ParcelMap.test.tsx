import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toScreenPoint } from '../../domain/geometry/viewport';
import { FAKE_MAP_SIZE } from '../../testing/FakeMapView';
import {
  createShapeGrid,
  drawLasso,
  getMapCamera,
  GRID_ORIGIN,
  moveMap,
  WHOLE_MAP_PATH,
} from '../../testing/mapFixtures';
import { renderComponent } from '../../testing/renderComponent';
import type { MapShape } from '../../types/geometry';
import { ParcelMap } from './ParcelMap';
import type { GetShapeState } from './shapeState';

const SHAPES = createShapeGrid(4);
const LARGE_GRID = createShapeGrid(20_000);
const SATELLITE_NOTICE = 'Satellite view unavailable offline';

function getPolygonCount() {
  return screen.queryAllByTestId(/^polygon-/).length;
}

function getScreenPoint(shape: MapShape) {
  return toScreenPoint({ ...getMapCamera(), ...FAKE_MAP_SIZE }, shape.centroid);
}

afterEach(() => jest.useRealTimers());

it('draws shapes grey with white outlines and lot labels by default', async () => {
  await renderComponent(<ParcelMap shapes={SHAPES} />);

  expect(screen.getByTestId('polygon-1')).toHaveStyle({
    backgroundColor: '#B9BFC8',
    borderColor: '#FFFFFF',
  });
  expect(screen.getByText('412-1')).toBeOnTheScreen();
});

it('draws status colours and pending dots, and omits shapes without a state', async () => {
  const getShapeState: GetShapeState<MapShape> = ({ id }) =>
    id === '1' ? { status: 'started', isPending: true } : null;
  await renderComponent(<ParcelMap shapes={SHAPES} getShapeState={getShapeState} />);

  expect(screen.getByTestId('polygon-1')).toHaveStyle({ backgroundColor: '#FF8A1F' });
  expect(screen.getByTestId('pending-dot-1')).toBeOnTheScreen();
  expect(getPolygonCount()).toBe(1);
});

it('highlights the selected shapes', async () => {
  await renderComponent(<ParcelMap shapes={SHAPES} selectedIds={new Set(['2'])} />);

  expect(screen.getByTestId('polygon-2')).toHaveStyle({ borderColor: '#F2C14E' });
});

it('does not read geometry again when only states change', async () => {
  const readGeometry = jest.fn(() => LARGE_GRID[0]!.geometry);
  const offScreenShape = Object.defineProperty({ ...LARGE_GRID[0]! }, 'geometry', {
    get: readGeometry,
  });
  const shapes = [offScreenShape, ...LARGE_GRID.slice(1, 900)];
  await renderComponent(<ParcelMap shapes={shapes} />);
  moveMap({ center: shapes[899]!.centroid, zoom: 18 });
  readGeometry.mockClear();

  screen.rerender(<ParcelMap shapes={shapes} getShapeState={() => ({ status: 'completed' })} />);

  expect(screen.getByTestId('polygon-900')).toHaveStyle({ backgroundColor: '#35C76A' });
  expect(readGeometry).not.toHaveBeenCalled();
});

it('counts all of 20,000 shapes in clusters and draws at most 400 when zoomed in', async () => {
  await renderComponent(<ParcelMap shapes={LARGE_GRID} />);
  expect(await screen.findByText('20,000', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(getPolygonCount()).toBe(0);

  moveMap({ center: LARGE_GRID[10_000]!.centroid, zoom: 17 });

  expect(getPolygonCount()).toBe(13 * 15);
  expect(screen.queryByTestId('cluster')).toBeNull();
});

it('zooms in on a pressed cluster', async () => {
  await renderComponent(<ParcelMap shapes={SHAPES} />);
  moveMap({ center: GRID_ORIGIN, zoom: 10 });

  fireEvent.press(screen.getByTestId('cluster'));

  expect(getPolygonCount()).toBe(4);
});

it('moves the focused shape above the bottom inset', async () => {
  await renderComponent(<ParcelMap shapes={SHAPES} />);
  expect(getScreenPoint(SHAPES[0]!).y).toBeGreaterThan(300);

  screen.rerender(<ParcelMap shapes={SHAPES} focusedId="1" bottomInset={400} />);

  expect(getScreenPoint(SHAPES[0]!).y).toBeCloseTo(100, 1);
});

it('keeps the zoom for a focused shape, and centres it when the focus ends', async () => {
  await renderComponent(<ParcelMap shapes={SHAPES} />);
  screen.rerender(<ParcelMap shapes={SHAPES} focusedId="1" bottomInset={520} />);
  expect(getMapCamera().zoom).toBe(17.5);

  screen.rerender(<ParcelMap shapes={SHAPES} />);

  expect(getScreenPoint(SHAPES[0]!).y).toBeCloseTo(300, 1);
});

it('reports a press on bare ground as a background press', async () => {
  const onBackgroundPress = jest.fn();
  await renderComponent(<ParcelMap shapes={SHAPES} onBackgroundPress={onBackgroundPress} />);

  fireEvent(screen.getByTestId('map'), 'mapPress', { lat: 35.7, lng: 126.85 });

  expect(onBackgroundPress).toHaveBeenCalledTimes(1);
});

it('reports clustered shapes inside a lasso', async () => {
  const onLasso = jest.fn();
  await renderComponent(<ParcelMap shapes={SHAPES} onLasso={onLasso} />);
  moveMap({ center: GRID_ORIGIN, zoom: 10 });

  drawLasso(WHOLE_MAP_PATH);

  await waitFor(() => expect(onLasso).toHaveBeenCalledWith(SHAPES));
});

it('treats a touch without movement on the lasso overlay as a press', async () => {
  const onShapePress = jest.fn();
  await renderComponent(
    <ParcelMap shapes={SHAPES} onLasso={jest.fn()} onShapePress={onShapePress} />,
  );

  drawLasso([getScreenPoint(SHAPES[2]!)]);

  expect(onShapePress).toHaveBeenCalledWith(SHAPES[2]);
});

it('shows the satellite notice over the outlines while offline', async () => {
  const { adapters } = await renderComponent(<ParcelMap shapes={SHAPES} />);

  await act(async () => adapters.network.setConnected(false));

  expect(screen.getByText(SATELLITE_NOTICE)).toBeOnTheScreen();
  expect(getPolygonCount()).toBe(4);
});

it('shows the satellite notice from 10 seconds without tiles until they load', async () => {
  jest.useFakeTimers();
  await renderComponent(<ParcelMap shapes={SHAPES} />);
  expect(screen.queryByText(SATELLITE_NOTICE)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText(SATELLITE_NOTICE)).toBeOnTheScreen();

  fireEvent(screen.getByTestId('map'), 'tilesLoad');
  expect(screen.queryByText(SATELLITE_NOTICE)).toBeNull();
});
