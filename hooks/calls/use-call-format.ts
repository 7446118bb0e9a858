import type { Call } from '@traklin/domain/calls/records';
import { getCallEnd } from '@traklin/domain/calls/timing';

import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { findDateInZone, getLocalDate } from '@/lib/format/local-time';
import { getRecordColor } from '@/lib/format/record-color';
import { isolateText } from '@/lib/i18n/bidi';

export function useCallFormat() {
  const { formatTime, formatDateTime } = useFormat();
  const { direction } = useLanguage();
  const { colors } = useTheme();

  function formatTimeRange(start: string, end: string): string {
    return `${formatTime(start)}–${formatTime(end)}`;
  }

  function formatCallTimes(call: Pick<Call, 'startsAt' | 'durationMin'>): string {
    return formatTimeRange(call.startsAt, getCallEnd(call));
  }

  /** Returns the time in `timeZone`, with its date if that differs; null if it is the phone's. */
  function formatForeignTime(instant: string, timeZone: string): string | null {
    const date = findDateInZone(instant, timeZone);
    if (date === null) return null;
    if (date !== getLocalDate(instant)) return formatDateTime(instant, timeZone);
    const time = formatTime(instant, timeZone);
    return time === formatTime(instant) ? null : time;
  }

  function formatList(texts: string[]): string {
    return texts.map((text) => isolateText(text, direction)).join(', ');
  }

  function getCallColor(call: Call): string {
    return call.projectId ? getRecordColor(call.projectId) : colors.controlBorder;
  }

  return { formatTimeRange, formatCallTimes, formatForeignTime, formatList, getCallColor };
}
