import type { Call } from '@traklin/domain/calls/records';
import { getCallEnd } from '@traklin/domain/calls/timing';
import createCalendar, {
  ICalAlarmType,
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';

const DEFAULT_ALARM_MIN = 10;
const HEBREW_ACRONYM_QUOTE = /(?<=\p{Script=Hebrew})"(?=\p{Script=Hebrew})/gu;
const ALARM_BEFORE_PROPERTIES = /(\r\nBEGIN:VALARM.*\r\nEND:VALARM)(.*)(?=\r\nEND:VEVENT)/s;
const CONTROL_CHARACTER = /[^\P{Cc}\n\t]/gu;

export interface CalendarFileOptions {
  method: 'REQUEST' | 'CANCEL' | 'PUBLISH';
  call: Call;
  description: string;
  url: string;
  now: string;
  /** `email` is the server's sender address, so no participant learns another's address. */
  organizer: { name: string; email: string };
  attendee?: { name: string; email: string; hasAccepted: boolean };
  alarmMin: number | null;
}

/** A quoted iCalendar parameter can hold neither a quotation mark nor a line break. */
function formatParameterText(text: string): string {
  return text
    .replace(HEBREW_ACRONYM_QUOTE, '״')
    .replaceAll('"', '”')
    .replace(/\p{Cc}+/gu, ' ');
}

function formatValueText(text: string): string {
  return text.replace(CONTROL_CHARACTER, '');
}

/** Builds an RFC 5545 file for one call. Times are in UTC and the UID is the call's id. */
export function buildCalendarFile(options: CalendarFileOptions): string {
  const { method, call, organizer, attendee } = options;
  const isCancelled = method === 'CANCEL' || call.status === 'cancelled';
  const calendar = createCalendar({
    prodId: { company: 'Traklin', product: 'Calls', language: 'EN' },
    method: ICalCalendarMethod[method],
  });
  const event = calendar.createEvent({
    id: call.id,
    sequence: call.sequence,
    stamp: new Date(options.now),
    start: new Date(call.startsAt),
    end: new Date(getCallEnd(call)),
    summary: formatValueText(call.title),
    description: formatValueText(options.description),
    url: options.url,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    organizer: { name: formatParameterText(organizer.name), email: organizer.email },
  });

  if (attendee) {
    event.createAttendee({
      name: formatParameterText(attendee.name),
      email: attendee.email,
      status: attendee.hasAccepted ? ICalAttendeeStatus.ACCEPTED : ICalAttendeeStatus.NEEDSACTION,
      // Nothing reads mailed replies; participants reply in the app.
      rsvp: false,
    });
  }
  if (!isCancelled) {
    const leadSeconds = (options.alarmMin ?? DEFAULT_ALARM_MIN) * 60;
    event.createAlarm({ type: ICalAlarmType.display, trigger: leadSeconds });
  }
  // RFC 5545 requires alarms after all properties and a final CRLF; ical-generator does neither.
  return `${calendar.toString().replace(ALARM_BEFORE_PROPERTIES, '$2$1')}\r\n`;
}
