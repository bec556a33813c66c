import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { PendingDot } from '../project/PendingDot';
import { STATUS_ICONS } from '../StatusBadge';
import { Text } from '../Text';

export type ClusterSummary = {
  shapeCount: number;
  isCompleted: boolean;
  hasPending: boolean;
  hasSelection: boolean;
};

export function ClusterBubble(summary: ClusterSummary): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const { shapeCount, isCompleted } = summary;
  const size = 44 + 4 * String(shapeCount).length;

  return (
    <View
      accessible
      role="button"
      accessibilityLabel={t('units.parcelCount', { count: shapeCount })}
      style={[
        styles.bubble,
        { width: size, height: size },
        isCompleted && styles.completed,
        summary.hasSelection && styles.selected,
      ]}
    >
      {isCompleted && <Icon name={STATUS_ICONS.completed} size={14} color={colors.onStatus} />}
      <Text variant="label" color="onStatus" allowFontScaling={false}>
        {formatNumber(shapeCount)}
      </Text>
      {summary.hasPending && (
        <View style={styles.pendingDot}>
          <PendingDot />
        </View>
      )}
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius, status }) => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onStatus,
    backgroundColor: colors.header,
  },
  completed: { backgroundColor: status.completed.button },
  selected: { borderWidth: 4, borderColor: colors.highlight },
  pendingDot: { position: 'absolute', top: -2, right: -2 },
}));
