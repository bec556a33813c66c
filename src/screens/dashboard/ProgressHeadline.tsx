import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedStatusBar } from '../../components/project/SegmentedStatusBar';
import { Text } from '../../components/Text';
import { mapStatuses } from '../../domain/status';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles } from '../../theme';
import type { Progress } from '../../types/parcel';

type ProgressHeadlineProps = { progress: Progress };

export function ProgressHeadline({ progress }: ProgressHeadlineProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles(makeStyles);
  const { formatHectares, formatPyeongShare } = useFormatters();
  const { progressPercent, statusTotals, totalAreaM2 } = progress;

  return (
    <View style={styles.headline}>
      <View style={styles.figures}>
        <Text
          testID="dashboard-progress"
          accessibilityLabel={t('progressLabel', { percent: progressPercent })}
          variant="display"
          color="highlight"
        >
          {progressPercent}
          <Text variant="figure" color="highlight">
            %
          </Text>
        </Text>
        <Text variant="secondary" color="onHeaderSecondary" align="right" style={styles.area}>
          {`${formatPyeongShare(statusTotals.completed.areaM2, totalAreaM2)}\n`}
          {t('totalArea', { area: formatHectares(totalAreaM2) })}
        </Text>
      </View>
      <SegmentedStatusBar isOnHeader areas={mapStatuses((status) => statusTotals[status].areaM2)} />
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  headline: { gap: spacing.sm },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  area: { flex: 1, paddingBottom: spacing.xs },
}));
