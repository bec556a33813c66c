import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppContext } from '../../stores/useAppContext';
import { createStyles, useStyles } from '../../theme';
import type { MapShape } from '../../types/geometry';
import { LassoOverlay } from './LassoOverlay';
import { SatelliteNotice } from './SatelliteNotice';
import { type ParcelMapOptions, useParcelMap } from './useParcelMap';

export type ParcelMapProps<Shape> = ParcelMapOptions<Shape> & {
  /** False for a picture inside a scroll view. */
  isInteractive?: boolean;
  showsUserLocation?: boolean;
  /** The map fills its parent by default. */
  style?: StyleProp<ViewStyle>;
};

/** Shapes on the satellite layer. It opens fitted to those that are shown. */
export function ParcelMap<Shape extends MapShape>({
  isInteractive = true,
  showsUserLocation = false,
  style,
  ...options
}: ParcelMapProps<Shape>): ReactElement {
  const styles = useStyles(makeStyles);
  const { MapView } = useAppContext().adapters.map;
  const { mapProps, selectAtPoint, selectInLasso } = useParcelMap(options);
  const [areTilesLoaded, setAreTilesLoaded] = useState(false);

  return (
    <View style={[styles.map, !isInteractive && styles.picture, style]}>
      <MapView
        {...mapProps}
        isInteractive={isInteractive}
        showsUserLocation={showsUserLocation}
        onTilesLoad={() => setAreTilesLoaded(true)}
      />
      {options.onLasso && <LassoOverlay onDraw={selectInLasso} onTap={selectAtPoint} />}
      {mapProps.targetCamera && (
        <SatelliteNotice
          areTilesLoaded={areTilesLoaded}
          isSuppressed={Boolean(options.focusedId)}
          topInset={options.topInset ?? 0}
        />
      )}
    </View>
  );
}

const makeStyles = createStyles(({ colors }) => ({
  map: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.header },
  picture: { pointerEvents: 'none' },
}));
