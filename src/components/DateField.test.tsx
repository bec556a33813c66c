import DateTimePicker from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import { nativeDatePickerAdapter } from '../adapters/datePicker';
import { createFakeAdapters } from '../testing/createFakeAdapters';
import { renderComponent } from '../testing/renderComponent';
import { pressButton } from '../testing/userActions';
import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it("keeps the picker's handlers across renders, so that Android keeps the tapped day", async () => {
  const adapters = Object.assign(createFakeAdapters(), { datePicker: nativeDatePickerAdapter });
  const createField = () => <DateField label="Start" value="2027-08-10" onChange={jest.fn()} />;
  await renderComponent(createField(), { adapters });
  await pressButton(/^Start/);
  const { onValueChange, onDismiss } = screen.UNSAFE_getByType(DateTimePicker).props;

  screen.rerender(createField());

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({ onValueChange, onDismiss });
});
