import { randomUUID } from 'node:crypto';

import { compareByStart } from '@traklin/domain/time/intervals';

import { createMemoryStudio } from './memory-studio';

export const toInstant = (time, date = '2027-03-10') => new Date(`${date}T${time}Z`).toISOString();

/** An in-memory studio whose member logs time. */
export function createTimeFixture(options) {
  const studio = createMemoryStudio(options);
  const { member, project, records, runRule } = studio;
  const listEntries = () => [...records.list('timeEntries')].sort(compareByStart);
  return {
    ...studio,
    listEntries,
    listTimes: () => listEntries().map(({ start, end }) => [start, end]),
    addEntry(start, end, fields) {
      const id = randomUUID();
      runRule(member, 'createTimeEntry', { id, projectId: project.id, start, end, ...fields });
      return id;
    },
    stopTimer: (id, end) => runRule(member, 'updateTimeEntry', { id, end, was: { end: null } }),
  };
}
