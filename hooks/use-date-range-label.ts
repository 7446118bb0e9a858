import type { DateRange } from '@traklin/domain/core/dates';

import { useToday } from './use-clock';
import { useFormat } from './use-format';

/** Includes the year only when the range ends in another one. */
export function useDateRangeLabel({ startDate, endDate }: DateRange): string {
  const { formatDate } = useFormat();
  const currentYear = useToday().slice(0, 4);

  const end = formatDate(endDate, endDate.startsWith(currentYear) ? 'short' : 'medium');
  if (startDate === endDate) return end;
  return `${formatDate(startDate, 'short')} – ${end}`;
}
