import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field-row';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import { useLocalToday } from '@/hooks/use-clock';
import { useCreateId } from '@/hooks/use-create-id';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';
import { resolveTimeRange, timeBlockFormSchema } from '@/lib/calls/availability-forms';

import { BookedCallsNotice } from './booked-calls-notice';

export function TimeBlockSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const [id] = useState(useCreateId());
  const today = useLocalToday();
  const form = useZodForm(timeBlockFormSchema, {
    title: '',
    date: today,
    range: { startTime: '09:00', endTime: '12:00' },
  });
  const { control } = form;
  const [date, startTime, endTime] = useWatch({
    control,
    name: ['date', 'range.startTime', 'range.endTime'],
  });
  const range = resolveTimeRange(date, { startTime, endTime });

  return (
    <FormSheet
      title={t('calls.availability.addBlock')}
      form={form}
      onSubmit={({ title }) => submitWrite('createTimeBlock', { id, title, ...range })}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('calls.availability.blockTitle')}
        placeholder={t('calls.availability.blockPlaceholder')}
        hint={t('calls.availability.blockHint')}
      />
      <DateField
        control={control}
        name="date"
        label={t('calls.availability.date')}
        minimumDate={today}
      />
      <FieldRow>
        <TimeField control={control} name="range.startTime" label={t('calls.availability.from')} />
        <TimeField control={control} name="range.endTime" label={t('calls.availability.until')} />
      </FieldRow>
      <BookedCallsNotice range={range} />
    </FormSheet>
  );
}
