import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { createStyles, useStyles } from '../../theme';
import { PASSWORD_INPUT_PROPS } from './inputProps';
import { PasswordChecklist } from './PasswordChecklist';

type NewPasswordFieldProps<Values extends FieldValues> = {
  control: Control<Values, unknown, Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  email: string;
  onSubmit(): void;
};

/** The rules sit above the input, because the keyboard covers whatever is below it. */
export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { control, name, label, email, onSubmit } = props;
  const styles = useStyles(makeStyles);
  const password = useWatch({ control, name });
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <PasswordChecklist password={password} email={email} />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        isLabelHidden
        control={control}
        name={name}
        label={label}
        autoComplete="new-password"
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const makeStyles = createStyles(({ spacing }) => ({ field: { gap: spacing.sm } }));
