import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParcelMap } from '../../components/map/ParcelMap';
import type { ProjectTabScreenProps } from '../../navigation/routes';
import { FieldScreen } from './FieldScreen';
import { MapControls } from './map/MapControls';
import { MapSkeleton } from './map/MapSkeleton';
import { useMapScreen } from './map/useMapScreen';
import { ParcelSheet } from './sheet/ParcelSheet';

export function MapScreen({ navigation, route }: ProjectTabScreenProps<'Map'>): ReactElement {
  const { projectId } = route.params;
  const { parcels, selection, mapProps, controlProps } = useMapScreen(projectId);
  const { parcelId } = selection;
  const [sheetHeight, setSheetHeight] = useState(0);

  const sheet = parcelId !== null && (
    <ParcelSheet
      key={parcelId}
      projectId={projectId}
      parcelId={parcelId}
      onClose={selection.closeParcel}
      onHeightChange={setSheetHeight}
    />
  );

  return (
    <FieldScreen parcels={parcels} sheet={sheet} skeleton={<MapSkeleton />}>
      <View style={styles.fill}>
        <ParcelMap {...mapProps} {...(parcelId !== null && { bottomInset: sheetHeight })} />
        {parcelId === null && (
          <MapControls
            {...controlProps}
            onShowList={() => navigation.navigate('List', { projectId })}
          />
        )}
      </View>
    </FieldScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
