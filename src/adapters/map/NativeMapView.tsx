import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { Size } from '../../types/geometry';
import { GoogleMap } from './GoogleMap';
import type { MapMarker, MapViewProps } from './mapAdapter';

/** Measures the map first, because its initial region depends on its size. */
export function NativeMapView<Marker extends MapMarker>(props: MapViewProps<Marker>): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize({ width, height });
    props.onResize({ width, height });
  }

  return (
    <View testID="map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && props.targetCamera && (
        <GoogleMap {...props} targetCamera={props.targetCamera} size={size} />
      )}
    </View>
  );
}
