import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { PARCEL_STATUSES } from '../../domain/status';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles } from '../../theme';
import type { Progress } from '../../types/parcel';

type StatusTotalsCardProps = { totals: Progress['statusTotals'] };

const HIGHEST_FIRST = [...PARCEL_STATUSES].reverse();

export function StatusTotalsCard({ totals }: StatusTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { formatPyeongValue } = useFormatters();

  return (
    <Card style={styles.grid}>
      {HIGHEST_FIRST.map((status) => (
        <View key={status} accessible testID={`dashboard-${status}`} style={styles.cell}>
          <StatusBadge status={status} />
          <View style={styles.area}>
            <Text variant="heading">{formatPyeongValue(totals[status].areaM2)}</Text>
            <Text variant="label">{t('units.pyeong')}</Text>
          </View>
          <Text variant="secondary">
            {t('units.parcelCount', { count: totals[status].parcelCount })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: '40%', flexGrow: 1 },
  area: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 3,
    marginTop: spacing.xs,
  },
}));
