import { weakMapMemoize } from '@reduxjs/toolkit';
import { isItemLate } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';
import { sortItems } from '@traklin/domain/items/schedule';
import { getProjectProgress } from '@traklin/domain/projects/progress';
import type { Project } from '@traklin/domain/projects/records';
import { isTaskOverdue } from '@traklin/domain/tasks/due-dates';
import type { Task } from '@traklin/domain/tasks/records';

import { memoizeByTables } from '@/store/records/memoize-by-tables';
import { selectAreRecordsLoaded, selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

import type { LaunchFigures, ProjectSummary, StudioCounts } from './launch-figures';
import { selectSortedProjects } from './selectors';

const PREVIEW_PICTURE_COUNT = 4;
/** More cards than a tablet shows without scrolling. */
const LAUNCH_PROJECT_COUNT = 10;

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

const listPreviewFileIds = weakMapMemoize((items: readonly Item[]) =>
  sortItems(items.filter((item) => item.imageFileId && item.status !== 'rejected'))
    .slice(0, PREVIEW_PICTURE_COUNT)
    .flatMap((item) => item.imageFileId ?? []),
);

function summarizeProject(state: RootState, project: Project, today: string): ProjectSummary {
  const filter = { projectId: project.id };
  const items = selectRecords(state, 'items', filter);
  return {
    ...summarizeTasks(project, selectRecords(state, 'tasks', filter), today),
    awaitingCount: summarizeItems(items, today).awaitingCount,
    previewFileIds: listPreviewFileIds(items),
  };
}

function countStudioWork(state: RootState, today: string): StudioCounts {
  const counts = { overdue: 0, late: 0, awaiting: 0 };
  for (const project of selectRecords(state, 'projects')) {
    const filter = { projectId: project.id };
    const taskSummary = summarizeTasks(project, selectRecords(state, 'tasks', filter), today);
    const itemSummary = summarizeItems(selectRecords(state, 'items', filter), today);
    counts.overdue += taskSummary.overdueCount;
    counts.late += itemSummary.lateCount;
    counts.awaiting += itemSummary.awaitingCount;
  }
  return counts;
}

const buildLaunchFigures = memoizeByTables(
  ['projects', 'tasks', 'items'],
  (state, today: string): LaunchFigures => ({
    studioCounts: countStudioWork(state, today),
    summariesByProjectId: Object.fromEntries(
      selectSortedProjects(state)
        .slice(0, LAUNCH_PROJECT_COUNT)
        .map((project) => [project.id, summarizeProject(state, project, today)]),
    ),
  }),
);

/** The figures for the next launch, or undefined while the records are being loaded. */
export function selectCurrentFigures(state: RootState, today: string): LaunchFigures | undefined {
  return selectAreRecordsLoaded(state) ? buildLaunchFigures(state, today) : undefined;
}

export function selectStudioCounts(state: RootState, today: string): StudioCounts | undefined {
  return (selectCurrentFigures(state, today) ?? state.launchFigures).studioCounts;
}

/** Undefined while the records are being loaded, unless the project has launch figures. */
export function selectProjectSummary(
  state: RootState,
  project: Project,
  today: string,
): ProjectSummary | undefined {
  return selectAreRecordsLoaded(state)
    ? summarizeProject(state, project, today)
    : state.launchFigures.summariesByProjectId[project.id];
}
