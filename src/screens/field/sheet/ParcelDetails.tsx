import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDirectory } from '../../../stores/useDirectory';
import { useMember } from '../../../stores/useSession';
import { createStyles, useStyles } from '../../../theme';
import type { Parcel } from '../../../types/parcel';

type ParcelDetailsProps = { parcel: Parcel };

export function ParcelDetails({ parcel }: ParcelDetailsProps): ReactElement {
  const { t } = useTranslation(['field', 'common']);
  const styles = useStyles(makeStyles);
  const { formatPyeongValue, formatSquareMeters } = useFormatters();
  const { getMemberName, getWorkTeamName } = useDirectory();
  const { role } = useMember();
  const { areaM2, assignee, assignedTeam } = parcel;
  const phone = role === 'collaborator' ? null : (parcel.ownerPhoneMasked ?? t('sheet.noPhone'));
  const names = [getWorkTeamName(assignedTeam), getMemberName(assignee)];
  const isAssigned = assignee !== null || assignedTeam !== null;

  return (
    <View>
      <Text variant="secondary">{joinDetails([parcel.ownerName, phone, parcel.crop])}</Text>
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
          {isAssigned ? joinDetails(names) : t('sheet.unassigned')}
        </Text>
      </View>
      {parcel.parcelNo !== parcel.displayLabel && (
        <Text variant="caption" selectable>
          {t('sheet.parcelNo', { parcelNo: parcel.parcelNo })}
        </Text>
      )}
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: {
    marginTop: spacing.xs,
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
