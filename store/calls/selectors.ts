import { createSelector } from '@reduxjs/toolkit';
import { compareByStart } from '@traklin/domain/calls/series';

import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

/** The current user's calls, earliest first. A null `projectId` selects all of them. */
export const selectSortedCalls = createSelector(
  (state: RootState, projectId: string | null) =>
    selectRecords(state, 'calls', projectId ? { projectId } : undefined),
  (calls) => [...calls].sort(compareByStart),
);
