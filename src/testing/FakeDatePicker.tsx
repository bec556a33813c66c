import { TextInput } from 'react-native';

import type { DatePickerProps } from '../adapters/datePicker';

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('date-picker'), date)`. */
export function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput testID="date-picker" value={value} onChangeText={onSelect} />;
}
