import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ComponentType, type ReactElement, useCallback } from 'react';
import { Platform } from 'react-native';

/** Dates are ISO 8601 calendar dates, such as "2027-08-10". */
export type DatePickerProps = {
  accessibilityLabel: string;
  value: string;
  minimumDate?: string;
  language: string;
  colorScheme: 'light' | 'dark';
  /** Both handlers must be stable: a new one resets Android's open dialog to `value`. */
  onSelect(date: string): void;
  onDismiss(): void;
};

export type DatePickerAdapter = {
  /** A "dialog" picker opens its own window when mounted; an "inline" one needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
};

function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { onSelect } = props;
  const selectDate = useCallback(
    (_event: unknown, date: Date) => onSelect(dayjs(date).format('YYYY-MM-DD')),
    [onSelect],
  );
  return (
    <DateTimePicker
      accessibilityLabel={props.accessibilityLabel}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dayjs(props.value).toDate()}
      minimumDate={props.minimumDate ? dayjs(props.minimumDate).toDate() : undefined}
      locale={props.language}
      themeVariant={props.colorScheme}
      onValueChange={selectDate}
      onDismiss={props.onDismiss}
    />
  );
}

export const nativeDatePickerAdapter: DatePickerAdapter = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Picker: NativeDatePicker,
};
