import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { Text } from '../../components/Text';

type CheckboxGroupProps = {
  label: string;
  options: { id: string; label: string; description?: string }[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
};

export function CheckboxGroup({
  label,
  options,
  selectedIds,
  onChange,
}: CheckboxGroupProps): ReactElement {
  return (
    <View>
      <Text variant="label">{label}</Text>
      {options.map(({ id, ...option }) => (
        <Checkbox
          key={id}
          {...option}
          isChecked={selectedIds.includes(id)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id))
          }
        />
      ))}
    </View>
  );
}
