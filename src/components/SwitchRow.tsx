import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

/** The whole row toggles, which gives a thumb a far larger target than the switch alone. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const makeStyles = createStyles(({ colors, radius, sizes, spacing, status }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: 0.5 },
  labels: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: status.received.button,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: status.completed.button },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.onStatus },
}));
