import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { MAX_KEY_COLUMN_COUNT, toggleKeyColumn } from '../../domain/columnMap';
import type { Column } from '../../types/import';
import { ColumnFieldRow } from './ColumnFieldRow';
import { describeColumn } from './describeColumn';

type KeyColumnFieldProps = {
  columns: Column[];
  indexes: number[];
  onChange(indexes: number[]): void;
};

export function KeyColumnField({ columns, indexes, onChange }: KeyColumnFieldProps): ReactElement {
  const { t } = useTranslation('import');
  const { t: translateCommon } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const keyColumns = indexes.flatMap((index) => columns[index] ?? []);
  const label = keyColumns.map((column) => describeColumn(t, column).label).join(' + ');
  const sample = keyColumns.map(({ samples }) => samples[0]).join(' ');
  const footer = (
    <>
      {indexes.length === MAX_KEY_COLUMN_COUNT && (
        <Text variant="secondary" align="center">
          {t('mapping.keyLimit')}
        </Text>
      )}
      <Button label={translateCommon('actions.done')} onPress={closeSheet} />
    </>
  );

  return (
    <>
      <ColumnFieldRow
        fieldName={t('mapping.keyField')}
        label={label || t('mapping.chooseKey')}
        labelColor={label ? 'text' : 'danger'}
        description={label ? sample : t('mapping.keyHint')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('mapping.keyField')}
        subtitle={t('mapping.keyHelp')}
        footer={footer}
        onClose={closeSheet}
      >
        {columns.map((column) => {
          const position = indexes.indexOf(column.index) + 1;
          const showsPosition = position > 0 && indexes.length > 1;
          return (
            <Checkbox
              key={column.index}
              {...describeColumn(t, column)}
              isChecked={position > 0}
              trailing={showsPosition ? <Badge label={String(position)} tone="info" /> : undefined}
              onChange={() => onChange(toggleKeyColumn(indexes, column.index))}
            />
          );
        })}
      </Sheet>
    </>
  );
}
