import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';
import type { ConnectionState } from './useDashboard';

type ConnectionIndicatorProps = { state: ConnectionState };

export function ConnectionIndicator({ state }: ConnectionIndicatorProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, styles[state]]} />
      <Text variant="label" color="onHeader">
        {state === 'offline' ? t('common:states.offline') : t(state)}
      </Text>
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, spacing, status }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.headerOverlay,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  live: { backgroundColor: status.completed.fill },
  connecting: { backgroundColor: colors.onHeaderSecondary },
  offline: { backgroundColor: colors.highlight },
}));
