import type { ReactElement } from 'react';

import { createStyles, useStyles } from '../theme';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SelectFieldProps = {
  label: string;
  /** The current choice, as the user reads it. */
  valueLabel: string;
  onPress(): void;
  icon?: IconName;
  hint?: string;
  error?: string;
};

/** A form field that opens a picker. */
export function SelectField({
  label,
  valueLabel,
  onPress,
  icon = 'chevron-down',
  hint,
  error,
}: SelectFieldProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        accessibilityLabel={`${label}, ${valueLabel}`}
        onPress={() => onPress()}
        style={styles.control}
      >
        <Text numberOfLines={1} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const makeStyles = createStyles(({ sizes, spacing }) => ({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
}));
