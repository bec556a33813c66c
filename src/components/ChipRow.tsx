import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createStyles, useStyles } from '../theme';
import { Chip, type ChipProps } from './Chip';

export type ChipOption<Value> = Pick<ChipProps, 'label' | 'icon' | 'color'> & { value: Value };

type ChipRowProps<Value> = {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  isOnSurface?: boolean;
};

/** A single choice. It scrolls sideways through its parent's 16 dp padding. */
export function ChipRow<Value>({
  options,
  value,
  onChange,
  isOnSurface,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          isOnSurface={isOnSurface}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ScrollView>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
