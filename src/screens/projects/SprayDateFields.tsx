import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/DateField';
import type { ProjectFormValues } from './projectFormValues';

type SprayDateFieldsProps = { control: Control<ProjectFormValues> };

export function SprayDateFields({ control }: SprayDateFieldsProps): ReactElement {
  const { t } = useTranslation('projects');
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });

  function changeStartDate(date: string): void {
    start.field.onChange(date);
    if (date > end.field.value) end.field.onChange(date);
  }

  return (
    <>
      <DateField
        label={t('setup.startDate')}
        value={start.field.value}
        onChange={changeStartDate}
      />
      <DateField
        label={t('setup.endDate')}
        value={end.field.value}
        minimumDate={start.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </>
  );
}
