import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type OptionRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): void;
};

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={2}>
          {label}
        </Text>
        {description ? (
          <Text variant="secondary" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? colors.primary : colors.placeholder}
      />
    </Touchable>
  );
}

const makeStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
}));
