import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '../../src/adapters/datePicker';
import { Button } from '../../src/components/Button';
import { useTheme } from '../../src/theme';

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts, radius, spacing } = useTheme();
  const [date, setDate] = useState(props.value);
  const isValid = date.length === props.value.length && date >= (props.minimumDate ?? '');

  return (
    <>
      <input
        type="date"
        data-testid="date-picker"
        aria-label={props.accessibilityLabel}
        min={props.minimumDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radius.control,
          background: colors.input,
          color: colors.text,
          colorScheme: props.colorScheme,
          font: `16px ${fonts.medium}`,
        }}
      />
      <Button
        label={t('actions.done')}
        isDisabled={!isValid}
        onPress={() => props.onSelect(date)}
      />
    </>
  );
}
