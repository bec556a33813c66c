import type { ReactElement } from 'react';
import type { LatLng } from 'react-native-maps';

import type { MapMarker, MapViewProps } from './mapAdapter';
import { NativeMarker } from './NativeMarker';

export type NativeClusterProps<Marker extends MapMarker> = Pick<
  MapViewProps<Marker>,
  'markers' | 'renderCluster' | 'onClusterPress'
> & {
  /** The clustering library treats every child with this prop as a marker. */
  coordinate: LatLng;
};

export function NativeCluster<Marker extends MapMarker>({
  coordinate,
  markers,
  renderCluster,
  onClusterPress,
}: NativeClusterProps<Marker>): ReactElement {
  const { key, element } = renderCluster(markers);
  return (
    <NativeMarker key={key} coordinate={coordinate} onPress={() => onClusterPress(markers)}>
      {element}
    </NativeMarker>
  );
}
