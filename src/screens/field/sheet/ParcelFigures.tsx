import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDirectory } from '../../../stores/useDirectory';
import { createStyles, useStyles } from '../../../theme';
import type { Parcel } from '../../../types/parcel';

type ParcelFiguresProps = { parcel: Parcel };

export function ParcelFigures({ parcel }: ParcelFiguresProps): ReactElement {
  const { t } = useTranslation(['field', 'common']);
  const styles = useStyles(makeStyles);
  const { formatPyeongValue, formatSquareMeters } = useFormatters();
  const { getMemberName, getWorkTeamName } = useDirectory();
  const { areaM2, assignee, assignedTeam, parcelNo } = parcel;
  const names = [getWorkTeamName(assignedTeam), getMemberName(assignee)].filter(Boolean);
  const isAssigned = assignee !== null || assignedTeam !== null;

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.area}>
          <Text variant="title" style={styles.pyeong}>
            {formatPyeongValue(areaM2)}
          </Text>
          <Text variant="subheading">{t('common:units.pyeong')}</Text>
          <Text variant="secondary" style={styles.squareMeters}>
            {formatSquareMeters(areaM2)}
          </Text>
        </View>
        <Text variant="secondary" numberOfLines={1} style={styles.assignment}>
          {isAssigned ? names.join(' · ') : t('sheet.unassigned')}
        </Text>
      </View>
      {parcelNo !== parcel.displayLabel && (
        <Text variant="caption" selectable>
          {t('sheet.parcelNo', { parcelNo })}
        </Text>
      )}
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  area: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', alignItems: 'baseline', gap: 2 },
  pyeong: { fontSize: 32, lineHeight: 38 },
  squareMeters: { marginLeft: 6 },
  assignment: { flexShrink: 1 },
}));
