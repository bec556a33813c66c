import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to react-hook-form. It shows the field's error message as it is. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
