import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeSheet } from '@/components/ui/date-time-sheet';
import { PickerButton } from '@/components/ui/picker-button';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { changeDateBound, MAX_TIMESHEET_DAYS, type DateFilter } from '@/lib/exports/date-filter';

import type { OptionProps } from './option-props';

export function DateBoundPicker({
  bound,
  job: { target, options },
  onChange,
}: OptionProps & { bound: keyof DateFilter }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(bound === 'startDate' ? 'exports.fields.from' : 'exports.fields.to');
  const date = options[bound];
  const isTimesheet = target.kind === 'timesheet';
  const maxDayCount = isTimesheet ? MAX_TIMESHEET_DAYS : undefined;

  return (
    <>
      <PickerButton
        label={label}
        hint={isTimesheet && bound === 'endDate' ? t('exports.upToYear') : undefined}
        icon="calendar-outline"
        valueText={date && formatDate(date)}
        placeholder={t('exports.anyDate')}
        onPress={() => setIsOpen(true)}
        onClear={isTimesheet ? undefined : () => onChange({ [bound]: null })}
      />
      {isOpen && (
        <DateTimeSheet
          mode="date"
          title={label}
          initialValue={date ?? today}
          onSelect={(value) => onChange(changeDateBound(options, bound, value, maxDayCount))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
