import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';
import { PROJECT_STATUSES } from '@traklin/domain/projects/records';

import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

/** Active projects come first, and within a status the newest. */
export const selectSortedProjects = createSelector(
  [(state: RootState) => selectRecords(state, 'projects')],
  (projects) =>
    [...projects].sort(
      (first, second) =>
        PROJECT_STATUSES.indexOf(first.status) - PROJECT_STATUSES.indexOf(second.status) ||
        compareStrings(second.createdAt, first.createdAt) ||
        compareStrings(first.id, second.id),
    ),
);

/** Returns undefined unless exactly one project is active. Forms preselect that project. */
export function selectOnlyActiveProjectId(state: RootState): string | undefined {
  const activeProjects = selectRecords(state, 'projects', { status: 'active' });
  return activeProjects.length === 1 ? activeProjects[0]?.id : undefined;
}
