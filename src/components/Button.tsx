import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, type Theme, useStyles, useTheme } from '../theme';
import type { ParcelStatus } from '../types/parcel';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'ghost' | 'ghostDanger' | ParcelStatus;

type ButtonProps = {
  /** Shown on the button, and its accessibility label unless `accessibilityLabel` says more. */
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'compact' | 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

function getColors(
  { colors, status }: Theme,
  variant: ButtonVariant,
): [background: string, foreground: string] {
  switch (variant) {
    case 'primary':
      return [colors.primary, colors.onPrimary];
    case 'secondary':
      return [colors.input, colors.text];
    case 'danger':
      return [colors.danger, colors.onDanger];
    case 'ghost':
      return ['transparent', colors.text];
    case 'ghostDanger':
      return ['transparent', colors.danger];
    default:
      return [status[variant].button, colors.onStatus];
  }
}

const TEXT_VARIANTS = { compact: 'bodyStrong', regular: 'subheading', large: 'heading' } as const;

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles(makeStyles);
  const [backgroundColor, color] = getColors(useTheme(), variant);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 24 : 20} color={color} />
      )}
      <Text variant={TEXT_VARIANTS[size]} align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const makeStyles = createStyles(({ radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.control },
  regular: { minHeight: sizes.button },
  large: { minHeight: sizes.largeButton },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
