import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { useField, type FieldProps } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { getLocalDate } from '@/lib/format/local-time';

import { DateTimeSheet } from './date-time-sheet';
import { PickerButton } from './picker-button';

/** In a narrower window, two dates in a FieldRow fit on one line only without their icons. */
const MIN_WIDTH_WITH_ICON = 360;

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  minimumDate?: string;
  placeholder?: string;
  /** Adds a button that stores null. */
  isClearable?: boolean;
}

/** Returns the phone's date, or `minimumDate` if that is later. */
function getDefaultDate(minimumDate?: string): string {
  const today = getLocalDate(new Date().toISOString());
  return minimumDate && today < minimumDate ? minimumDate : today;
}

/** Stores `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  minimumDate,
  isClearable,
  ...pickerProps
}: DateFieldProps<Values>) {
  const { formatDate } = useFormat();
  const { width } = useWindowDimensions();
  const { value, onChange, error } = useField(control, name);
  const [pickerDate, setPickerDate] = useState<string | null>(null);

  return (
    <>
      <PickerButton
        {...pickerProps}
        error={error}
        icon={width < MIN_WIDTH_WITH_ICON ? undefined : 'calendar-outline'}
        valueText={value && formatDate(value)}
        onPress={() => setPickerDate(value || getDefaultDate(minimumDate))}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {pickerDate && (
        <DateTimeSheet
          mode="date"
          title={pickerProps.label}
          initialValue={pickerDate}
          minimumDate={minimumDate}
          onSelect={onChange}
          onClose={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
