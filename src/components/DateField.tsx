import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStableCallback } from '../hooks/useStableCallback';
import { useFormatters } from '../i18n/useFormatters';
import { useAppContext } from '../stores/useAppContext';
import { useTheme } from '../theme';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

/** Dates are ISO 8601 calendar dates, such as "2027-08-10". */
type DateFieldProps = {
  label: string;
  value: string;
  onChange(date: string): void;
  minimumDate?: string;
  error?: string;
};

export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  error,
}: DateFieldProps): ReactElement {
  const { i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const { formatFullDate } = useFormatters();
  const { Picker, presentation } = useAppContext().adapters.datePicker;
  const [isOpen, setIsOpen] = useState(false);

  const closePicker = useStableCallback(() => setIsOpen(false));
  const selectDate = useStableCallback((date: string) => {
    closePicker();
    onChange(date);
  });

  const picker = (
    <Picker
      accessibilityLabel={label}
      value={value}
      minimumDate={minimumDate}
      language={i18n.language}
      colorScheme={colorScheme}
      onDismiss={closePicker}
      onSelect={selectDate}
    />
  );

  return (
    <>
      <SelectField
        label={label}
        valueLabel={formatFullDate(value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {presentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <Sheet isVisible={isOpen} title={label} onClose={closePicker}>
          {picker}
        </Sheet>
      )}
    </>
  );
}
