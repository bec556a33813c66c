import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { Sheet } from './Sheet';

type Option<Value> = Pick<OptionRowProps, 'label' | 'description' | 'leading'> & {
  value: Value;
};

type OptionSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onClose`: choosing an option closes the sheet. */
  onSelect(value: Value): void;
  onClose(): void;
};

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value: optionValue, ...rowProps }, index) => (
          <Fragment key={String(optionValue)}>
            {index > 0 && <Divider />}
            <OptionRow
              {...rowProps}
              isSelected={optionValue === value}
              onPress={() => {
                sheetProps.onClose();
                onSelect(optionValue);
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
