import { isStaff } from '@traklin/domain/core/roles';
import { groupTasks, isTaskOverdue, sortTasks } from '@traklin/domain/tasks/due-dates';
import type { Task } from '@traklin/domain/tasks/records';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';

import { loadRecords } from '../../records/load-records';
import { tasks } from '../../tasks/tables';
import {
  buildRows,
  getProjectLabel,
  getSingleProjectId,
  getWorkListPath,
  isDateInRange,
  isInstantInRange,
  listEntities,
  matchesAny,
  type Report,
  type ReportContext,
  type ReportRow,
} from './report';

interface TaskSelection {
  timeframe: Report['timeframe'];
  /** Limits the rows that are loaded. */
  buildCondition(context: ReportContext): SQL | undefined;
  selectTasks(loadedTasks: Task[], today: string): Task[];
  workListFilter?: string;
}

const getTasksPath = (projectId: string) => `/projects/${projectId}?tab=tasks`;

function getAssigneeFilter(context: ReportContext): { condition?: SQL; label?: string } {
  const { query, scope, texts } = context;
  const userIds = listEntities(context, 'staff').flatMap((entity) => entity.userId ?? []);
  if (userIds.length > 0) return { condition: matchesAny(tasks.assigneeId, userIds) };
  if (query.has('unassigned'))
    return { condition: isNull(tasks.assigneeId), label: texts.unassigned };
  if (!query.isFirstPerson) return {};
  return { condition: eq(tasks.assigneeId, scope.actor.id), label: texts.assignedToYou };
}

function buildTaskRow(task: Task, context: ReportContext): ReportRow {
  const { users, texts, formats } = context;
  const assignee = users.find((user) => user.id === task.assigneeId);
  return {
    title: task.title,
    details: [
      getProjectLabel(context, task.projectId),
      !task.done && task.dueDate && texts.formatDue(formats.formatDate(task.dueDate)),
      assignee && formats.formatUserText(assignee.displayName),
    ],
    path: getTasksPath(task.projectId),
  };
}

function createTaskReport(selection: TaskSelection): Report {
  return {
    timeframe: selection.timeframe,
    personKinds: ['staff'],
    async build(context) {
      const { scope, projectIds, today, texts } = context;
      if (!isStaff(scope.actor)) return { restriction: texts.restrictions.tasks };

      const assigneeFilter = getAssigneeFilter(context);
      const condition = and(
        matchesAny(tasks.projectId, projectIds),
        assigneeFilter.condition,
        selection.buildCondition(context),
      );
      const selectedTasks = selection.selectTasks(
        await loadRecords(scope, 'tasks', condition),
        today,
      );
      const projectId = getSingleProjectId(context);
      return {
        ...buildRows(selectedTasks, (task) => buildTaskRow(task, context)),
        filterLabels: assigneeFilter.label ? [assigneeFilter.label] : [],
        listPath: selection.workListFilter
          ? getWorkListPath(context, selection.workListFilter)
          : projectId && getTasksPath(projectId),
      };
    },
  };
}

export const taskReports = {
  overdueTasks: createTaskReport({
    timeframe: 'current',
    buildCondition: ({ today }) => and(eq(tasks.done, false), lt(tasks.dueDate, today)),
    selectTasks: (loadedTasks, today) =>
      sortTasks(loadedTasks.filter((task) => isTaskOverdue(task, today))),
    workListFilter: 'overdue',
  }),
  openTasks: createTaskReport({
    timeframe: 'future',
    buildCondition: ({ range }) => and(eq(tasks.done, false), isDateInRange(tasks.dueDate, range)),
    selectTasks: sortTasks,
  }),
  doneTasks: createTaskReport({
    timeframe: 'past',
    buildCondition: ({ range, scope }) =>
      and(eq(tasks.done, true), isInstantInRange(tasks.doneAt, range, scope.studio.timeZone)),
    selectTasks: (loadedTasks, today) => groupTasks(loadedTasks, today).done,
  }),
};
