import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';

import { DateTimeSheet } from './date-time-sheet';
import { PickerButton } from './picker-button';

const DEFAULT_TIME = '09:00';

interface TimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The time that the picker opens on while the field is empty. */
  initialTime?: string;
}

/** Stores `HH:mm`. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  initialTime = DEFAULT_TIME,
  ...pickerProps
}: TimeFieldProps<Values>) {
  const { formatTime } = useFormat();
  const { value, onChange, error } = useField(control, name);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        {...pickerProps}
        error={error}
        icon="time-outline"
        valueText={value && formatTime(`1970-01-01T${value}:00Z`, 'UTC')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          mode="time"
          title={pickerProps.label}
          initialValue={value || initialTime}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
