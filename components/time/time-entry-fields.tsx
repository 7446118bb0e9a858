import { countMinutes } from '@traklin/domain/time/intervals';
import type { TimeEntry } from '@traklin/domain/time/records';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProjectField } from '@/components/projects/project-field';
import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field-row';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import type { TimeEntryFormValues } from '@/hooks/time/use-time-entry-form';
import { useFormat } from '@/hooks/use-format';
import { buildEntryTimes, isOvernight } from '@/lib/time/entry-times';

interface TimeEntryFieldsProps {
  control: Control<TimeEntryFormValues>;
  entry?: TimeEntry;
}

export function TimeEntryFields({ control, entry }: TimeEntryFieldsProps) {
  const { t } = useTranslation();
  const { formatDuration, joinParts } = useFormat();
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  const localTimes = { date, startTime, endTime };
  const { start, end } = buildEntryTimes(localTimes, entry);
  const endHint = joinParts(
    end !== null && end > start && formatDuration(countMinutes({ start, end })),
    isOvernight(localTimes) && t('time.entry.nextDay'),
  );

  return (
    <>
      <ProjectField control={control} name="projectId" />
      <DateField control={control} name="date" label={t('time.entry.date')} />
      <FieldRow>
        <TimeField control={control} name="startTime" label={t('time.entry.start')} />
        <TimeField
          control={control}
          name="endTime"
          label={t('time.entry.end')}
          initialTime={startTime}
          hint={endHint || undefined}
        />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label={t('time.entry.note')}
        placeholder={t('common.optional')}
      />
    </>
  );
}
