import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type Colors, createStyles, useStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: keyof Colors;
  /** A raised round button, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  isFloating,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon name={icon} size={24} color={colors[color]} />
    </Touchable>
  );
}

const makeStyles = createStyles(({ colors, radius, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
