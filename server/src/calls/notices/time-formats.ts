import type { Call } from '@traklin/domain/calls/records';
import { getCallEnd } from '@traklin/domain/calls/timing';

import { isolateText } from '../../formats';
import type { Recipient } from '../../mail/recipients';
import { callMailTexts } from './mail-texts';

/** Formats instants in the recipient's language and zone. */
export function createTimeFormats({ language, timeZone }: Recipient) {
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(callMailTexts[language].locale, { ...options, timeZone });
  const timeFormat = createFormat({ timeStyle: 'short' });
  const shortDateFormat = createFormat({ weekday: 'short', month: 'short', day: 'numeric' });

  const formatTime = (instant: string) => timeFormat.format(new Date(instant));

  function formatStart(instant: string): string {
    return `${shortDateFormat.format(new Date(instant))}, ${formatTime(instant)}`;
  }

  function formatTimeRange(call: Call): string {
    return isolateText(`${formatTime(call.startsAt)}–${formatTime(getCallEnd(call))}`);
  }

  function formatDateAndTimes(call: Call): string {
    const date = createFormat({ dateStyle: 'full' }).format(new Date(call.startsAt));
    return `${date}\n${formatTimeRange(call)}`;
  }

  function formatOccurrence(call: Call): string {
    return `${shortDateFormat.format(new Date(call.startsAt))}, ${formatTimeRange(call)}`;
  }

  function formatZoneName(): string {
    const parts = createFormat({ timeZoneName: 'longGeneric' }).formatToParts();
    return parts.find((part) => part.type === 'timeZoneName')?.value ?? timeZone;
  }

  return { formatStart, formatDateAndTimes, formatOccurrence, formatZoneName };
}
