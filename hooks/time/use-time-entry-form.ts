import { DomainError } from '@traklin/domain/core/domain-error';
import { buildEdit } from '@traklin/domain/core/edit';
import { dateSchema } from '@traklin/domain/core/fields';
import { compareByStart } from '@traklin/domain/time/intervals';
import { timeEntrySchema, type TimeEntry } from '@traklin/domain/time/records';
import { useState } from 'react';
import { z } from 'zod';

import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useCurrentUser } from '@/hooks/use-account';
import { useCreateId } from '@/hooks/use-create-id';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';
import { getLocalTime } from '@/lib/format/local-time';
import { buildEntryTimes, getLocalTimes } from '@/lib/time/entry-times';
import { selectDefaultProjectId } from '@/store/time/selectors';

/** `end` asks for the end of a timer that could not be stopped at the current time. */
export type TimeEntryFormTarget =
  { mode: 'create'; date: string; entry?: undefined } | { mode: 'edit' | 'end'; entry: TimeEntry };

const START_FIELDS = ['start', 'day'] as const;
const DEFAULT_START_TIME = '09:00';

const runningTimerSchema = timeEntrySchema
  .pick({ projectId: true, note: true })
  .extend({ date: dateSchema, startTime: z.string(), endTime: z.string() });
const finishedEntrySchema = runningTimerSchema.extend({ endTime: z.string().min(1) });

export type TimeEntryFormValues = z.infer<typeof runningTimerSchema>;

function useDefaultValues(target: TimeEntryFormTarget): TimeEntryFormValues {
  const { id: userId } = useCurrentUser();
  const { entry } = target;
  const date = target.mode === 'create' ? target.date : target.entry.day;
  const projectId = useStoreSelector((state) => selectDefaultProjectId(state, date)) ?? '';
  const dayEntries = useRecords('timeEntries', { day: date, userId });
  if (entry) return { projectId: entry.projectId, note: entry.note, ...getLocalTimes(entry) };

  const previousEnd = [...dayEntries].sort(compareByStart).at(-1)?.end;
  const startTime = previousEnd ? getLocalTime(previousEnd) : DEFAULT_START_TIME;
  return { projectId, note: '', date, startTime, endTime: '' };
}

export function useTimeEntryForm(target: TimeEntryFormTarget, onSaved?: (day: string) => void) {
  const { entry } = target;
  const submitWrite = useWrite();
  const saveEdit = useSaveEdit();
  const [newId] = useState(useCreateId());
  const [overlappingEntryId, setOverlappingEntryId] = useState<string>();
  const overlappingEntry = useRecord('timeEntries', overlappingEntryId);
  const keepsRunning = target.mode === 'edit' && target.entry.end === null;
  const defaultValues = useDefaultValues(target);
  const form = useZodForm(keepsRunning ? runningTimerSchema : finishedEntrySchema, defaultValues);

  async function submitEntry({ projectId, note, ...localTimes }: TimeEntryFormValues) {
    const { end, ...times } = buildEntryTimes(localTimes, entry);
    const fields = { projectId, note, ...times, end: end ?? undefined };
    if (entry) {
      await saveEdit('updateTimeEntry', buildEdit(entry, fields, START_FIELDS), START_FIELDS);
    } else {
      await submitWrite('createTimeEntry', { id: newId, ...fields });
    }
    onSaved?.(times.day);
  }

  function showRejection(error: unknown): false {
    if (!(error instanceof DomainError)) throw error;
    const overlappingId = error.details?.overlappingEntryId;
    if (typeof overlappingId === 'string') setOverlappingEntryId(overlappingId);
    else if (error.fields?.end) form.setError('endTime', { message: error.fields.end });
    else throw error;
    return false;
  }

  /** Resolves to `false` when a rule rejects the times. */
  function saveEntry(values: TimeEntryFormValues) {
    setOverlappingEntryId(undefined);
    return submitEntry(values).catch(showRejection);
  }

  return { form, saveEntry, overlappingEntry };
}
