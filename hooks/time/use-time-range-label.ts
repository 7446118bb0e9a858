import type { TimeEntry } from '@traklin/domain/time/records';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';

export function useTimeRangeLabel({ start, end }: TimeEntry): string {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  if (end === null || end === start) return t('time.entry.since', { time: formatTime(start) });
  return `${formatTime(start)} – ${formatTime(end)}`;
}
