import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';
import { isItemLate } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';
import { sortItems } from '@traklin/domain/items/schedule';
import { getProjectProgress } from '@traklin/domain/projects/progress';
import { PROJECT_STATUSES, type Project } from '@traklin/domain/projects/records';
import { isTaskOverdue } from '@traklin/domain/tasks/due-dates';
import type { Task } from '@traklin/domain/tasks/records';

import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

const PREVIEW_PICTURE_COUNT = 4;

// Each cache is keyed by one project's record arrays, so an edit recomputes only that project.
const summarizeTasks = weakMapMemoize(
  (project: Project, tasks: readonly Task[], today: string) => ({
    progress: getProjectProgress(project, tasks),
    overdueCount: tasks.filter((task) => isTaskOverdue(task, today)).length,
  }),
);

const summarizeItems = weakMapMemoize((items: readonly Item[], today: string) => ({
  awaitingCount: items.filter((item) => item.status === 'awaiting_approval').length,
  lateCount: items.filter((item) => isItemLate(item, today)).length,
}));

export function selectProjectSummary(state: RootState, project: Project, today: string) {
  const filter = { projectId: project.id };
  return {
    ...summarizeTasks(project, selectRecords(state, 'tasks', filter), today),
    ...summarizeItems(selectRecords(state, 'items', filter), today),
  };
}

export function selectStudioSummary(state: RootState, today: string) {
  const totals = { overdue: 0, late: 0, awaiting: 0 };
  for (const project of selectRecords(state, 'projects')) {
    const summary = selectProjectSummary(state, project, today);
    totals.overdue += summary.overdueCount;
    totals.late += summary.lateCount;
    totals.awaiting += summary.awaitingCount;
  }
  return totals;
}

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

export const selectPreviewItems = createSelector(
  [(state: RootState, projectId: string) => selectRecords(state, 'items', { projectId })],
  (items) =>
    sortItems(items.filter((item) => item.imageFileId && item.status !== 'rejected')).slice(
      0,
      PREVIEW_PICTURE_COUNT,
    ),
);
