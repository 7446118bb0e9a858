import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field-row';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useToday } from '@/hooks/use-clock';
import { useCreateId } from '@/hooks/use-create-id';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';
import { getLocalRange } from '@/lib/calls/agenda';
import { closureFormSchema } from '@/lib/calls/availability-forms';

import { BookedCallsNotice } from './booked-calls-notice';

export function ClosureSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const [id] = useState(useCreateId());
  const today = useToday();
  const form = useZodForm(closureFormSchema, { title: '', startDate: today, endDate: null });
  const { control } = form;
  const [startDate, chosenEndDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const endDate = chosenEndDate ?? startDate;

  return (
    <FormSheet
      title={t('calls.availability.addClosure')}
      subtitle={t('calls.availability.closureHint')}
      form={form}
      onSubmit={({ title }) => submitWrite('createClosure', { id, title, startDate, endDate })}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('calls.availability.closureTitle')}
        placeholder={t('calls.availability.closurePlaceholder')}
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('calls.availability.firstDay')}
          minimumDate={today}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('calls.availability.lastDay')}
          minimumDate={startDate}
          placeholder={t('calls.availability.sameDay')}
          isClearable
        />
      </FieldRow>
      <BookedCallsNotice range={getLocalRange(startDate, endDate)} />
    </FormSheet>
  );
}
