import { addDays, getWeekday } from '@traklin/domain/core/dates';
import { getEpochMs } from '@traklin/server/calls/scheduling/zones';

import type { ApiUser } from './api-user';
import { SAMPLE_PROJECT_IDS } from './project-ids';
import { SAMPLE_TIME_ZONE, type SampleContext } from './sample-context';
import { getSampleId } from './sample-id';

const HISTORY_DAY_COUNT = 12;
/** The most recent hours have no entries, so that a timer can start within them. */
const UNLOGGED_PERIOD_MS = 2 * 60 * 60_000;
const SATURDAY = 6;
const FRIDAY = 5;

type SampleEntry = [
  project: keyof typeof SAMPLE_PROJECT_IDS,
  start: string,
  end: string,
  note: string,
];

const WORKDAYS: SampleEntry[][] = [
  [
    ['penthouse', '09:00', '12:30', 'Lighting plan'],
    ['gardenHouse', '13:30', '16:45', 'תוכניות נגרות למטבח'],
  ],
  [
    ['gardenHouse', '08:30', '11:00', 'פיקוח באתר'],
    ['cafe', '11:45', '13:00', 'Counter details'],
    ['penthouse', '14:00', '17:30', 'Showroom visit with the clients'],
  ],
  [
    ['penthouse', '09:15', '11:00', 'Vendor follow-ups'],
    ['cafe', '11:00', '15:20', 'Seating layout'],
  ],
];

function getStudioInstant(day: string, time: string): string {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(getEpochMs(day, hours * 60 + minutes, SAMPLE_TIME_ZONE)).toISOString();
}

async function seedWorkday(user: ApiUser, day: string, entries: SampleEntry[]): Promise<void> {
  for (const [project, startTime, endTime, note] of entries) {
    const end = getStudioInstant(day, endTime);
    if (Date.parse(end) > Date.now() - UNLOGGED_PERIOD_MS) continue;
    await user.callEndpoint('createTimeEntry', {
      id: getSampleId('time-entry', user.id, day, startTime),
      projectId: SAMPLE_PROJECT_IDS[project],
      start: getStudioInstant(day, startTime),
      end,
      note,
    });
  }
}

export async function seedTime({ users, today }: SampleContext): Promise<void> {
  for (const [userIndex, user] of [users.admin, users.member, users.secondMember].entries()) {
    for (let dayOffset = 0; dayOffset <= HISTORY_DAY_COUNT; dayOffset++) {
      const day = addDays(today, -dayOffset);
      const weekday = getWeekday(day);
      if (weekday === SATURDAY) continue;
      const entries = WORKDAYS[(dayOffset + userIndex) % WORKDAYS.length] ?? [];
      await seedWorkday(user, day, weekday === FRIDAY ? entries.slice(0, -1) : entries);
    }
  }
}
