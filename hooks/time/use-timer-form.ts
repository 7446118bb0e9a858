import { timeEntrySchema } from '@traklin/domain/time/records';
import type { z } from 'zod';

import { useLocalToday } from '@/hooks/use-clock';
import { useCreateId } from '@/hooks/use-create-id';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';
import { getLocalDate } from '@/lib/format/local-time';
import { selectDefaultProjectId } from '@/store/time/selectors';

const timerFormSchema = timeEntrySchema.pick({ projectId: true, note: true });
export type TimerFormValues = z.infer<typeof timerFormSchema>;

export function useTimerForm() {
  const submitWrite = useWrite();
  const createId = useCreateId();
  const today = useLocalToday();
  const projectId = useStoreSelector((state) => selectDefaultProjectId(state, today)) ?? '';
  const form = useZodForm(timerFormSchema, { projectId, note: '' });

  async function startTimer(values: TimerFormValues) {
    const start = new Date().toISOString();
    const day = getLocalDate(start);
    await submitWrite('createTimeEntry', { ...values, id: createId(), start, day });
  }

  return { form, startTimer };
}
