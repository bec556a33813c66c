import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type NativeMarkerProps = { coordinate: LatLng; children: ReactElement; onPress(): void };

export function NativeMarker({ coordinate, children, onPress }: NativeMarkerProps): ReactElement {
  // A tracked marker is rasterised on every frame; an untracked one is blank before its layout.
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isLaidOut}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}
