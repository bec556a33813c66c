import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles, useTheme } from '../../theme';

type SyncSummaryCardProps = { pendingCount: number; lastSyncAtMs: number | null };

export function SyncSummaryCard({
  pendingCount,
  lastSyncAtMs,
}: SyncSummaryCardProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatters();
  const styles = useStyles(makeStyles);
  const hasPending = pendingCount > 0;
  const tone = useTheme().tones[hasPending ? 'warning' : 'success'];

  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <View style={[styles.tile, { backgroundColor: tone.tint }]}>
        <Icon name={hasPending ? 'cloud-upload' : 'cloud-done'} size={26} color={tone.text} />
      </View>
      <View style={styles.labels}>
        <Text variant="subheading">
          {hasPending ? t('sync.pendingCount', { count: pendingCount }) : t('sync.nothingPending')}
        </Text>
        <Text variant="secondary">
          {lastSyncAtMs === null
            ? t('sync.neverSynced')
            : t('sync.lastSync', { time: formatDateTime(lastSyncAtMs) })}
        </Text>
      </View>
    </Card>
  );
}

const makeStyles = createStyles(({ radius, sizes }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  labels: { flex: 1 },
}));
