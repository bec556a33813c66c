import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { InlineError } from './InlineError';
import { Text } from './Text';

type FieldFrameProps = {
  label?: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** The label, filled box and message that every form field shares. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {children}
      </View>
      <InlineError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const makeStyles = createStyles(({ colors, radius }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
