import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  trailing?: ReactElement;
};

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  trailing,
}: CheckboxProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? colors.primary : colors.textSecondary}
      />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const makeStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1 },
}));
