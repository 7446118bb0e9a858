import { addDays, type DateRange } from '@traklin/domain/core/dates';
import { compareByStart } from '@traklin/domain/time/intervals';
import type { TimeEntry } from '@traklin/domain/time/records';
import { listTimeEntries } from '@traklin/domain/time/timesheet';

import { selectRejectedEntries } from '@/store/outbox/selectors';
import { selectOnlyActiveProjectId } from '@/store/projects/selectors';
import { selectRecordReader, selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';
import { selectCurrentUser } from '@/store/session/selectors';

const RECENT_DAY_COUNT = 7;

export function selectRunningTimer(state: RootState): TimeEntry | undefined {
  return selectRecords(state, 'timeEntries', { end: null, userId: selectCurrentUser(state).id })[0];
}

/** Returns a new array on each call, so compare results with `shallowEqual`. */
export function selectTimeEntries(state: RootState, range: DateRange, userId: string): TimeEntry[] {
  return listTimeEntries(selectRecordReader(state), range, userId);
}

/** Returns the project of the user's latest recent entry, or else the only active project. */
export function selectDefaultProjectId(state: RootState, date: string): string | undefined {
  const range = { startDate: addDays(date, -RECENT_DAY_COUNT), endDate: date };
  const recentEntries = selectTimeEntries(state, range, selectCurrentUser(state).id);
  const latestEntry = recentEntries.sort(compareByStart).at(-1);
  return latestEntry?.projectId ?? selectOnlyActiveProjectId(state);
}

export function selectHasRejectedTimeEntry(state: RootState): boolean {
  return selectRejectedEntries(state).some(
    ({ endpointName }) => endpointName === 'createTimeEntry' || endpointName === 'updateTimeEntry',
  );
}
