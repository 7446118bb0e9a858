import { compareStrings } from '@traklin/domain/core/compare';
import { isStaff } from '@traklin/domain/core/roles';
import type { Milestone } from '@traklin/domain/milestones/records';
import { sortMilestones } from '@traklin/domain/milestones/timeline';
import { getProgressPercent } from '@traklin/domain/projects/progress';
import { PROJECT_STATUSES, type Project } from '@traklin/domain/projects/records';
import { and } from 'drizzle-orm';

import { milestones } from '../../milestones/tables';
import { loadProjectProgress } from '../../projects/load-progress';
import { loadRecords } from '../../records/load-records';
import {
  buildRows,
  getProjectLabel,
  isDateInRange,
  listEntities,
  matchesAny,
  type Report,
  type ReportContext,
} from './report';

function getStatusFilter(context: ReportContext): Project['status'] | undefined {
  const { has } = context.query;
  if (listEntities(context, 'project').length > 0 || !isStaff(context.scope.actor))
    return undefined;
  if (has('onHold')) return 'on_hold';
  if (has('active', 'open') || (has('done') && has('not'))) return 'active';
  return has('done') && !has('progress', 'amount') ? 'done' : undefined;
}

const progress: Report = {
  timeframe: 'current',
  async build(context) {
    const { scope, projectIds, texts } = context;
    const status = getStatusFilter(context);
    const projects = context.projects
      .filter((project) => !projectIds || projectIds.includes(project.id))
      .filter((project) => !status || project.status === status)
      .sort(
        (first, second) =>
          PROJECT_STATUSES.indexOf(first.status) - PROJECT_STATUSES.indexOf(second.status) ||
          compareStrings(second.createdAt, first.createdAt),
      );
    const getProgress = await loadProjectProgress(scope.db, projects);

    const rows = buildRows(projects, (project) => {
      const counts = getProgress(project);
      const percent = getProgressPercent(counts);
      return {
        title: project.name,
        details: [
          percent === null
            ? texts.noTasks
            : texts.formatProgress(percent, counts.doneTaskCount, counts.taskCount),
          project.status !== 'active' && texts.projectStatuses[project.status],
        ],
        path: isStaff(scope.actor) ? `/projects/${project.id}` : '/',
      };
    });
    return { ...rows, filterLabels: status && [texts.projectStatuses[status]] };
  },
};

function createMilestoneReport(
  timeframe: Report['timeframe'],
  isIncluded: (milestone: Milestone, today: string) => boolean,
): Report {
  return {
    timeframe,
    async build(context) {
      const { scope, projectIds, range, today, texts, formats } = context;
      if (!isStaff(scope.actor)) return { restriction: texts.restrictions.milestones };

      const records = await loadRecords(
        scope,
        'milestones',
        and(matchesAny(milestones.projectId, projectIds), isDateInRange(milestones.date, range)),
      );
      const includedRecords = records.filter((milestone) => isIncluded(milestone, today));
      return buildRows(sortMilestones(includedRecords), ({ title, date, projectId }) => ({
        title,
        details: [getProjectLabel(context, projectId), formats.formatDate(date)],
        path: `/projects/${projectId}?tab=timeline`,
      }));
    },
  };
}

export const projectReports = {
  progress,
  milestones: createMilestoneReport('future', ({ done }) => !done),
  overdueMilestones: createMilestoneReport(
    'current',
    ({ done, date }, today) => !done && date < today,
  ),
  doneMilestones: createMilestoneReport('past', ({ done }) => done),
};
