import dayjs from 'dayjs';

import { useNow } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';

/** Returns a function that formats an instant as a time, with its date unless that is today. */
export function useInstantFormatter(): (instant: string) => string {
  const now = useNow();
  const { formatTime, formatDateTime } = useFormat();
  return (instant) =>
    dayjs(instant).isSame(now, 'day') ? formatTime(instant) : formatDateTime(instant);
}
