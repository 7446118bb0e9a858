import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';

import type { OptionValue } from './option';
import { OptionSheet } from './option-sheet';
import { PickerButton } from './picker-button';
import type { SelectFieldProps } from './select-field';

/** Stores an array of option values. */
export function MultiSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  action,
  ...pickerProps
}: SelectFieldProps<Values>) {
  const { joinParts } = useFormat();
  const { value, onChange, error } = useField(control, name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: OptionValue[] = value ?? [];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));

  function toggleValue(toggledValue: OptionValue) {
    onChange(
      selectedValues.includes(toggledValue)
        ? selectedValues.filter((selectedValue) => selectedValue !== toggledValue)
        : [...selectedValues, toggledValue],
    );
  }

  return (
    <>
      <PickerButton
        {...pickerProps}
        error={error}
        icon="chevron-down"
        valueText={joinParts(...selectedOptions.map((option) => option.label))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title={pickerProps.label}
          options={options}
          selectedValues={selectedValues}
          action={action}
          onSelect={toggleValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
