import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, useStyles, useTheme } from '../../../theme';

type MapButtonProps = {
  accessibilityLabel: string;
  icon: IconName;
  iconColor?: string;
  label?: string;
  /** Adds a chevron, and lets the label shrink on a narrow screen. */
  isMenu?: boolean;
  isPrimary?: boolean;
  isLoading?: boolean;
  onPress(): void;
};

/** A raised pill for the thumb zone over the map. */
export function MapButton(props: MapButtonProps): ReactElement {
  const { label, isMenu, isPrimary, isLoading = false } = props;
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => props.onPress()}
      style={[styles.button, isPrimary && styles.primary, isMenu && styles.shrink]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={24} color={colors[color]} />
      ) : (
        <Icon name={props.icon} size={label ? 20 : 24} color={props.iconColor ?? colors[color]} />
      )}
      {label ? (
        <Text
          variant="bodyStrong"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.shrink}
        >
          {label}
        </Text>
      ) : null}
      {isMenu && <Icon name="chevron-up" size={16} />}
    </Touchable>
  );
}

const makeStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // The outline separates the dark fill from the satellite layer and from cluster markers.
  primary: {
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  shrink: { flexShrink: 1 },
}));
