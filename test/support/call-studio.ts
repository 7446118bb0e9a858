import { randomUUID } from 'node:crypto';

import { addDays, getWeekStartDate } from '@traklin/domain/core/dates';
import ICAL from 'ical.js';

/** A Tuesday between two and four weeks ahead. */
export const BOOKING_DATE = addDays(getWeekStartDate(new Date().toJSON().slice(0, 10), 'mon'), 22);

/** Returns the instant of the UTC `time`, `dayOffset` days after BOOKING_DATE. */
export function getInstant(time: string, dayOffset = 0): string {
  return `${addDays(BOOKING_DATE, dayOffset)}T${time}:00.000Z`;
}

/** Creates a UTC studio whose one project has the member as its team and the client. */
export async function createCallStudio(server) {
  const studio = await server.createStudio();
  const projectId = randomUUID();
  await studio.member.call('createProject', {
    id: projectId,
    name: 'Loft',
    clientName: 'Sample client',
    clientUserIds: [studio.client.id],
  });
  return { ...studio, projectId };
}

/** Books a call or series, by default at 10:00 on BOOKING_DATE, and returns its calls in order. */
export async function bookCalls(organizer, invitees, fields = {}) {
  const { records } = await organizer.call('createCall', {
    id: randomUUID(),
    title: 'Kitchen review',
    startsAt: getInstant('10:00'),
    durationMin: 30,
    participantIds: invitees.map((invitee) => invitee.id),
    ...fields,
  });
  return sortByStart(records.calls);
}

export async function pullCalls(user) {
  return sortByStart((await user.pullAll()).calls ?? []);
}

function sortByStart(calls) {
  return calls.toSorted((first, second) => first.startsAt.localeCompare(second.startsAt));
}

export function parseCalendarAttachment(mail) {
  const calendar = ICAL.Component.fromString(mail.attachments[0].content.toString());
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  return { method: calendar.getFirstPropertyValue('method'), event };
}
