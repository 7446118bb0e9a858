import { DomainError } from '@traklin/domain/core/domain-error';
import type { ErrorCode } from '@traklin/domain/error-codes';
import { countMinutes } from '@traklin/domain/time/intervals';
import type { TimeEntry } from '@traklin/domain/time/records';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';

const INVALID_END_CODES: ErrorCode[] = [
  'invalid_input',
  'time_entry_overlap',
  'time_entry_too_long',
];

/** Stops a timer now, or calls `onEndRequired` when the current time is not a valid end. */
export function useStopTimer(onEndRequired: (timer: TimeEntry) => void) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { showToast } = useToast();
  const { runAction, isPending } = useAction();
  const submitWrite = useWrite();

  async function submitStop({ id, start }: TimeEntry) {
    const end = new Date().toISOString();
    await submitWrite('updateTimeEntry', { id, end, was: { end: null } });
    const duration = formatDuration(countMinutes({ start, end }));
    showToast({ message: t('time.timer.logged', { duration }) });
  }

  function stopTimer(timer: TimeEntry) {
    return runAction(() =>
      submitStop(timer).catch((error: unknown) => {
        if (!(error instanceof DomainError && INVALID_END_CODES.includes(error.code))) throw error;
        onEndRequired(timer);
      }),
    );
  }

  return { stopTimer, isStopping: isPending };
}
