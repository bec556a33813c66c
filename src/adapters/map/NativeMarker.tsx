import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type NativeMarkerProps = {
  coordinate: LatLng;
  /** iOS only. It centres the map on every tapped marker, so a label lets taps through. */
  isTappable?: boolean;
  children: ReactElement;
  onPress(): void;
};

export function NativeMarker({
  coordinate,
  isTappable = true,
  children,
  onPress,
}: NativeMarkerProps): ReactElement {
  // A tracked marker is rasterised on every frame; an untracked one is blank before its layout.
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isLaidOut}
      tappable={isTappable}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}
