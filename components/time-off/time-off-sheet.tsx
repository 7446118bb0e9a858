import { countTimeOffDays, requestTimeOffSchema } from '@traklin/domain/time-off/inputs';
import { TIME_OFF_TYPES } from '@traklin/domain/time-off/records';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/chips-field';
import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field-row';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useCreateId } from '@/hooks/use-create-id';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

import { TYPE_ICONS } from './time-off-appearance';

export function TimeOffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const [id] = useState(useCreateId());
  const form = useZodForm(requestTimeOffSchema, {
    id,
    startDate: '',
    endDate: '',
    type: 'vacation',
    note: '',
  });
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const dayCount = startDate && endDate ? countTimeOffDays({ startDate, endDate }) : 0;
  const typeOptions = TIME_OFF_TYPES.map((type) => ({
    value: type,
    label: t(`timeOff.types.${type}`),
    icon: TYPE_ICONS[type],
  }));

  // A request for one day then needs only its start date.
  useEffect(() => {
    if (startDate && !endDate) form.setValue('endDate', startDate, { shouldValidate: true });
  }, [form, startDate, endDate]);

  return (
    <FormSheet
      title={t('timeOff.request')}
      form={form}
      submitLabel={t('timeOff.send')}
      onSubmit={(values) => submitWrite('requestTimeOff', values)}
      onClose={onClose}
    >
      <FieldRow>
        <DateField control={control} name="startDate" label={t('timeOff.startDate')} />
        <DateField
          control={control}
          name="endDate"
          label={t('timeOff.endDate')}
          minimumDate={startDate || undefined}
          hint={dayCount > 0 ? t('common.dayCount', { count: dayCount }) : undefined}
        />
      </FieldRow>
      <ChipsField control={control} name="type" label={t('timeOff.type')} options={typeOptions} />
      <TextField
        control={control}
        name="note"
        label={t('timeOff.note')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormSheet>
  );
}
