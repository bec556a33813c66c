import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, useStyles } from '../../../theme';
import type { ParcelStatus } from '../../../types/parcel';

type GroupHeaderProps = { status: ParcelStatus; parcelCount: number; areaM2: string };

export function GroupHeader({ status, parcelCount, areaM2 }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { formatPyeong } = useFormatters();
  return (
    <View accessible role="heading" testID={`group-${status}`} style={styles.header}>
      <StatusBadge status={status} />
      <Text variant="secondary">{t('units.parcelCount', { count: parcelCount })}</Text>
      <Text variant="secondary" style={styles.area}>
        {formatPyeong(areaM2)}
      </Text>
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  area: { marginLeft: 'auto' },
}));
