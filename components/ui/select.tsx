import { useState } from 'react';

import type { ButtonAction } from './button';
import type { ChoiceProps, OptionValue } from './option';
import { OptionSheet } from './option-sheet';
import { PickerButton, type PickerProps } from './picker-button';

interface SelectProps<Value extends OptionValue> extends ChoiceProps<Value>, PickerProps {
  action?: ButtonAction;
}

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  action,
  ...pickerProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        {...pickerProps}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={pickerProps.label}
          options={options}
          selectedValues={[value]}
          action={action}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
