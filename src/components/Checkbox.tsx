import type { ReactElement } from 'react';

import { useTheme } from '../theme';
import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';

type CheckboxProps = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  trailing?: ReactElement;
};

export function Checkbox({ isChecked, onChange, ...rowProps }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const color = isChecked ? colors.primary : colors.textSecondary;
  return (
    <ChoiceRow
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={<Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} color={color} />}
    />
  );
}
