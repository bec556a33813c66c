import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '../theme';
import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';

export type OptionRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): void;
};

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color={colors.primary} />
  ) : (
    <Icon name="ellipse-outline" size={24} color={colors.placeholder} />
  );
  return <ChoiceRow {...rowProps} role="radio" isChecked={isSelected} trailing={indicator} />;
}
