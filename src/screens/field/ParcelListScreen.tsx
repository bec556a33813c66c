import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '../../components/SearchField';
import type { ProjectTabScreenProps } from '../../navigation/routes';
import { createStyles, useStyles } from '../../theme';
import { FieldScreen } from './FieldScreen';
import { ParcelList } from './list/ParcelList';
import { useParcelListScreen } from './list/useParcelListScreen';
import { ParcelSheet } from './sheet/ParcelSheet';

export function ParcelListScreen({ route }: ProjectTabScreenProps<'List'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation('field');
  const styles = useStyles(makeStyles);
  const { parcels, selection, query, setQuery, listProps } = useParcelListScreen(projectId);
  const { parcelId } = selection;
  // In a hidden screen every row measures 0, so the list would render all of them to fill its window.
  const [isHidden, setIsHidden] = useState(false);

  const sheet = parcelId !== null && (
    <ParcelSheet
      hasBackdrop
      projectId={projectId}
      parcelId={parcelId}
      onClose={selection.closeParcel}
    />
  );

  return (
    <FieldScreen parcels={parcels} sheet={sheet}>
      <View
        aria-hidden={parcelId !== null}
        style={styles.fill}
        onLayout={(event) => setIsHidden(event.nativeEvent.layout.height === 0)}
      >
        <View style={styles.search}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('list.searchPlaceholder')}
          />
        </View>
        {!isHidden && <ParcelList {...listProps} />}
      </View>
    </FieldScreen>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  search: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
