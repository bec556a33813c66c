import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapMarker, MapViewProps } from '../adapters/map/mapAdapter';

export const FAKE_MAP_SIZE = { width: 390, height: 600 };

/**
 * Draws each polygon as a pressable `polygon-ID` whose style holds its colours, and all markers as
 * one `cluster`. The `map` element accepts `cameraChange`, `mapPress` and `tilesLoad` events.
 */
export function FakeMapView<Marker extends MapMarker>(props: MapViewProps<Marker>) {
  const { targetCamera, markers, onCameraChange, onTilesLoad, onPress: onMapPress } = props;
  const reportSize = useEffectEvent(() => props.onResize(FAKE_MAP_SIZE));
  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => reportSize(), []);
  useEffect(() => {
    if (targetCamera) reportCamera(targetCamera);
  }, [targetCamera]);

  const { showsUserLocation } = props;
  const mapProps = { targetCamera, showsUserLocation, onCameraChange, onMapPress, onTilesLoad };
  return (
    <View testID="map" {...mapProps}>
      {props.polygons.map((polygon) => (
        <Pressable
          key={polygon.id}
          testID={`polygon-${polygon.id}`}
          style={{ backgroundColor: polygon.fillColor, borderColor: polygon.strokeColor }}
          onPress={() => props.onPolygonPress(polygon.id)}
        />
      ))}
      {props.annotations.map(({ key, element }) => (
        <View key={key}>{element}</View>
      ))}
      {markers.length > 0 && (
        <Pressable testID="cluster" onPress={() => props.onClusterPress(markers)}>
          {props.renderCluster(markers).element}
        </Pressable>
      )}
    </View>
  );
}
