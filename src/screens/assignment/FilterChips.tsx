import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { STATUS_ICONS } from '../../components/StatusBadge';
import { type ParcelFilter, UNASSIGNED } from '../../domain/assignment';
import { PARCEL_STATUSES } from '../../domain/status';
import { useDirectory } from '../../stores/useDirectory';
import { createStyles, useStyles } from '../../theme';
import type { ParcelStatus } from '../../types/parcel';
import { useHolderName } from './useHolderName';

type FilterChipsProps = { filter: ParcelFilter; onChange(filter: ParcelFilter): void };

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['assignment', 'common']);
  const styles = useStyles(makeStyles);
  const { members, workTeams } = useDirectory();
  const getHolderName = useHolderName();
  const [openField, setOpenField] = useState<keyof ParcelFilter | null>(null);
  const holderIds = [
    null,
    UNASSIGNED,
    ...workTeams.map(({ id }) => id),
    ...members.map(({ uid }) => uid),
  ];

  const getHolderLabel = (holderId: string | null): string =>
    holderId === null ? t('filter.allHolders') : getHolderName(holderId);
  const getStatusLabel = (status: ParcelStatus | null): string =>
    status === null ? t('filter.allStatuses') : t(`common:status.${status}`);

  return (
    <View style={styles.row}>
      <View style={styles.holder}>
        <Chip
          icon="people-outline"
          label={getHolderLabel(filter.holderId)}
          isSelected={filter.holderId !== null}
          onPress={() => setOpenField('holderId')}
        />
      </View>
      <Chip
        icon={filter.status ? STATUS_ICONS[filter.status] : 'funnel-outline'}
        label={getStatusLabel(filter.status)}
        isSelected={filter.status !== null}
        onPress={() => setOpenField('status')}
      />
      <OptionSheet
        isVisible={openField === 'holderId'}
        title={t('filter.holderTitle')}
        options={holderIds.map((value) => ({ value, label: getHolderLabel(value) }))}
        value={filter.holderId}
        onSelect={(holderId) => onChange({ ...filter, holderId })}
        onClose={() => setOpenField(null)}
      />
      <OptionSheet
        isVisible={openField === 'status'}
        title={t('filter.statusTitle')}
        options={[null, ...PARCEL_STATUSES].map((value) => ({
          value,
          label: getStatusLabel(value),
        }))}
        value={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
        onClose={() => setOpenField(null)}
      />
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  holder: { flexShrink: 1 },
}));
