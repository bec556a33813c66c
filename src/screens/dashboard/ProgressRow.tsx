import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, useStyles } from '../../theme';

type ProgressRowProps = {
  name: string;
  progressPercent: string;
  completedAreaM2: string;
  totalAreaM2: string;
};

/** Memoised, because a live update changes one or two rows out of a hundred. */
export const ProgressRow = memo(function ProgressRow({
  name,
  progressPercent,
  completedAreaM2,
  totalAreaM2,
}: ProgressRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { formatPyeongShare } = useFormatters();
  return (
    <View accessible testID={`progress-${name}`} style={styles.row}>
      <View style={styles.figures}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="secondary">{formatPyeongShare(completedAreaM2, totalAreaM2)}</Text>
        </View>
        <Text variant="bodyStrong">{`${progressPercent}%`}</Text>
      </View>
      <ProgressBar fraction={Number(progressPercent) / 100} accessibilityLabel={name} />
    </View>
  );
});

const makeStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
