import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/OptionSheet';
import type { AttributeField } from '../../domain/columnMap';
import type { Column } from '../../types/import';
import { ColumnFieldRow } from './ColumnFieldRow';
import { describeColumn } from './describeColumn';

type AttributeColumnFieldProps = {
  field: AttributeField;
  columns: Column[];
  index: number | null;
  onChange(index: number | null): void;
};

export function AttributeColumnField({
  field,
  columns,
  index,
  onChange,
}: AttributeColumnFieldProps): ReactElement {
  const { t } = useTranslation('import');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unmappedOption = {
    value: null,
    label: t('mapping.unmapped'),
    description: t(`mapping.unmappedHints.${field}`),
  };
  const options = columns.map((column) => ({ value: column.index, ...describeColumn(t, column) }));
  const { label, description } = options.find(({ value }) => value === index) ?? unmappedOption;
  return (
    <>
      <ColumnFieldRow
        fieldName={t(`fields.${field}`)}
        label={label}
        labelColor={index === null ? 'textSecondary' : 'text'}
        description={description}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<number | null>
        isVisible={isSheetVisible}
        title={t(`fields.${field}`)}
        options={[unmappedOption, ...options]}
        value={index}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
