import type { ReactElement } from 'react';

import { type Colors, createStyles, useStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChipProps = {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** The text colour while not selected. */
  color?: keyof Colors;
  /** Uses the input colour, which stays visible on a card or a sheet. */
  isOnSurface?: boolean;
};

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
  color = 'text',
  isOnSurface,
}: ChipProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const textColor = isSelected ? 'onPrimary' : color;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isOnSurface && styles.onSurface, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={colors[textColor]} />}
      <Text variant="bodyStrong" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const makeStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.button,
    maxWidth: 240,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.input },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 15 },
}));
