import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles, useTheme } from '../theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: string;
};

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color,
}: ProgressBarProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { status } = useTheme();
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: color ?? status.completed.fill }} />
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius }) => ({
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
