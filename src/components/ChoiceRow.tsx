import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChoiceRowProps = {
  role: 'checkbox' | 'radio' | 'switch';
  label: string;
  description?: string;
  isChecked: boolean;
  onPress(): void;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The whole row is the control, which gives a thumb a far larger target than its indicator. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      role={props.role}
      accessibilityLabel={props.label}
      accessibilityHint={props.description}
      aria-checked={props.isChecked}
      onPress={() => props.onPress()}
      style={[styles.row, props.role === 'radio' && styles.radioRow]}
    >
      {props.leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{props.label}</Text>
        {props.description ? <Text variant="secondary">{props.description}</Text> : null}
      </View>
      {props.trailing}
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
  radioRow: { minHeight: sizes.button, paddingVertical: spacing.sm },
  labels: { flex: 1 },
}));
