import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeSheet } from '@/components/ui/date-time-sheet';
import { FieldRow } from '@/components/ui/field-row';
import { PickerButton } from '@/components/ui/picker-button';
import { useField, type FieldProps } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { getLocalDate, getLocalTime, parseLocalInstant } from '@/lib/format/local-time';

/** Stores an ISO instant, picked as a date and a time in the phone's zone. */
export function InstantField({ control, name, label }: FieldProps<FieldValues>) {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = useFormat();
  const { value, onChange, error } = useField(control, name);
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const parts = { date: getLocalDate(value), time: getLocalTime(value) };

  function changePart(mode: 'date' | 'time', partValue: string) {
    const nextParts = { ...parts, [mode]: partValue };
    onChange(parseLocalInstant(nextParts.date, nextParts.time));
  }

  return (
    <>
      <FieldRow>
        <PickerButton
          label={label}
          error={error}
          icon="calendar-outline"
          valueText={formatInstantDate(value)}
          onPress={() => setPickerMode('date')}
        />
        <PickerButton
          label={t('sync.timeOfDay')}
          icon="time-outline"
          valueText={formatTime(value)}
          onPress={() => setPickerMode('time')}
        />
      </FieldRow>
      {pickerMode && (
        <DateTimeSheet
          mode={pickerMode}
          title={label}
          initialValue={parts[pickerMode]}
          onSelect={(partValue) => changePart(pickerMode, partValue)}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
