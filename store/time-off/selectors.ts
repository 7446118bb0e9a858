import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';

import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';
import { selectCurrentUser } from '@/store/session/selectors';

/** The non-empty groups of requests: an admin's queue, earliest first, then the rest, latest first. */
export const selectTimeOffGroups = createSelector(
  [(state: RootState) => selectRecords(state, 'timeOffRequests'), selectCurrentUser],
  (requests, user) => {
    const earliestFirst = [...requests].sort((first, second) =>
      compareStrings(first.startDate, second.startDate),
    );
    const queue = earliestFirst.filter(
      ({ status }) => user.role === 'admin' && status === 'pending',
    );
    const others = earliestFirst.filter((request) => !queue.includes(request)).reverse();

    const groups = [
      { key: 'queue', items: queue },
      { key: 'own', items: others.filter(({ userId }) => userId === user.id) },
      { key: 'team', items: others.filter(({ userId }) => userId !== user.id) },
    ] as const;
    return groups.filter(({ items }) => items.length > 0);
  },
);

export function selectTimeOffQueueCount(state: RootState): number {
  if (selectCurrentUser(state).role !== 'admin') return 0;
  return selectRecords(state, 'timeOffRequests', { status: 'pending' }).length;
}
