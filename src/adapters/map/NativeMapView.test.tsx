import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';
import Supercluster from 'supercluster';

import { createSquareRing } from '../../testing/mapFixtures';
import type { MapPolygon, MapViewProps } from './mapAdapter';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// react-native-maps checks at import time whether the Google views are linked.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.UIManager.hasViewManagerConfig = () => true;
  return reactNative;
});

const CENTER = { lat: 35.8, lng: 126.85 };
const POLYGON: MapPolygon = {
  id: '7',
  geometry: {
    type: 'MultiPolygon',
    coordinates: [
      [createSquareRing(126, 35, 1), createSquareRing(126, 35, 0.5)],
      [createSquareRing(128, 35, 1)],
    ],
  },
  fillColor: '#FF8A1F',
  strokeColor: '#FFFFFF',
  strokeWidth: 1.5,
  isRaised: false,
};
const MARKERS = [
  { id: 'a', position: CENTER },
  { id: 'b', position: { lat: 35.8001, lng: 126.8501 } },
  { id: 'c', position: { lat: 35.8, lng: 126.95 } },
];

const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    targetCamera: { center: CENTER, zoom: 11 },
    polygons: [],
    annotations: [],
    markers: [],
    isInteractive: true,
    showsUserLocation: false,
    renderCluster(markers) {
      const key = markers.map(({ id }) => id).join('+');
      return { key, element: <Text>{key}</Text> };
    },
    onResize: jest.fn(),
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onPolygonPress: jest.fn(),
    onClusterPress: jest.fn(),
    onTilesLoad: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  const layout = { width: 512, height: 600 };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
  fireEvent(screen.UNSAFE_getByProps({ userInterfaceStyle: 'system' }), 'mapReady');
  return props;
}

it("shows Google's satellite layer, north up, at the target camera", () => {
  renderMap();

  expect(getMapProps()).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    rotateEnabled: false,
    pitchEnabled: false,
    initialRegion: { latitude: 35.8, longitude: 126.85, longitudeDelta: expect.closeTo(0.35156) },
  });
});

it('animates to a new target camera', () => {
  const props = renderMap();

  screen.rerender(<NativeMapView {...props} targetCamera={{ center: CENTER, zoom: 17 }} />);

  expect(animateCamera).toHaveBeenLastCalledWith(
    { center: { latitude: 35.8, longitude: 126.85 }, zoom: 17 },
    { duration: 300 },
  );
});

it('converts the region at the end of a movement to a camera', () => {
  const { onCameraChange } = renderMap();
  const region = { latitude: 35, longitude: 127, latitudeDelta: 0.7, longitudeDelta: 0.703125 };

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', region);

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 35, lng: 127 }, zoom: 10 });
});

it('draws each part as a translucent, tappable polygon with its holes', () => {
  renderMap({ polygons: [POLYGON] });

  const [firstPart, secondPart] = screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props);
  expect(firstPart).toMatchObject({ fillColor: '#FF8A1Fb3', tappable: true });
  expect(firstPart!.coordinates[0]).toEqual({ latitude: 34.5, longitude: 125.5 });
  expect(firstPart!.holes[0][0]).toEqual({ latitude: 34.75, longitude: 125.75 });
  expect(secondPart!.holes).toEqual([]);
});

it('reports a press on any part with the id of the polygon, and keeps it from the map', () => {
  const { onPolygonPress } = renderMap({ polygons: [POLYGON] });
  const event = { stopPropagation: jest.fn() };

  fireEvent.press(screen.UNSAFE_getAllByType(Polygon)[1]!, event);

  expect(onPolygonPress).toHaveBeenCalledWith('7');
  expect(event.stopPropagation).toHaveBeenCalled();
});

it.each([{ fillColor: '#35C76A' }, { isRaised: true }])('mounts a new polygon for %j', (change) => {
  const props = renderMap({ polygons: [POLYGON] });
  const previousPolygon = screen.UNSAFE_getAllByType(Polygon)[0]!.instance;

  screen.rerender(<NativeMapView {...props} polygons={[{ ...POLYGON, ...change }]} />);

  expect(screen.UNSAFE_getAllByType(Polygon)[0]!.instance === previousPolygon).toBe(false);
});

it('keeps the polygons in their order when they are passed in another', () => {
  const otherPolygon = { ...POLYGON, id: '8', strokeWidth: 3 };
  const props = renderMap({ polygons: [POLYGON, otherPolygon] });

  screen.rerender(<NativeMapView {...props} polygons={[otherPolygon, POLYGON]} />);

  const widths = screen.UNSAFE_getAllByType(Polygon).map((polygon) => polygon.props.strokeWidth);
  expect(widths).toEqual([1.5, 1.5, 3, 3]);
});

it('reports a press on the ground but not the echo of a polygon press', () => {
  const { onPress } = renderMap();
  const coordinate = { latitude: 35, longitude: 127 };

  getMapProps().onPress({ nativeEvent: { action: 'polygon-press', coordinate } });
  getMapProps().onPress({ nativeEvent: { action: 'press', coordinate } });

  expect(jest.mocked(onPress).mock.calls).toEqual([[{ lat: 35, lng: 127 }]]);
});

it('merges overlapping markers and reports all of them when pressed', () => {
  const { onClusterPress } = renderMap({ markers: MARKERS });

  fireEvent.press(screen.getByText('a+b'), { stopPropagation: jest.fn() });

  expect(screen.getByText('c')).toBeOnTheScreen();
  expect(onClusterPress).toHaveBeenCalledWith(MARKERS.slice(0, 2));
});

it('does not rebuild the cluster index while the markers are unchanged', () => {
  const props = renderMap({ markers: MARKERS });
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

  screen.rerender(<NativeMapView {...props} showsUserLocation />);

  expect(loadIndex).not.toHaveBeenCalled();
});

it('never merges annotations, and presses their polygons', () => {
  const annotations = ['7', '8'].map((id) => ({
    key: id,
    polygonId: id,
    position: CENTER,
    element: <Text>{id}</Text>,
  }));
  const { onPolygonPress } = renderMap({ annotations });

  fireEvent.press(screen.getByText('8'), { stopPropagation: jest.fn() });

  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(2);
  expect(onPolygonPress).toHaveBeenCalledWith('8');
});

it('stops tracking the view of a marker after its layout', () => {
  renderMap({ markers: MARKERS.slice(2) });
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);

  fireEvent(screen.getByText('c'), 'layout');

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});
