import type { Item } from '@traklin/domain/items/records';
import type { ProjectOverview } from '@traklin/domain/projects/overview';
import type { Task } from '@traklin/domain/tasks/records';

export const WORK_LIST_ICONS = {
  ordered: 'cube-outline',
  dueThisWeek: 'calendar-outline',
  awaiting: 'hourglass-outline',
  overdue: 'checkbox-outline',
  late: 'cube-outline',
  followUp: 'checkmark-done-outline',
} as const;

export type WorkListFilter = keyof typeof WORK_LIST_ICONS;

export const WORK_LIST_FILTERS = Object.keys(WORK_LIST_ICONS) as WorkListFilter[];

/** Returns the records behind one count of the Overview or of the Projects screen. */
export function getWorkList(
  overview: ProjectOverview,
  filter: WorkListFilter,
): { tasks: Task[]; items: Item[] } {
  switch (filter) {
    case 'ordered':
      return { tasks: [], items: overview.openOrders };
    case 'dueThisWeek':
      return { tasks: overview.tasksDueThisWeek, items: overview.ordersDueThisWeek };
    case 'awaiting':
      return { tasks: [], items: overview.awaitingItems };
    case 'overdue':
      return { tasks: overview.overdueTasks, items: [] };
    case 'late':
      return { tasks: [], items: overview.lateOrders };
    case 'followUp':
      return {
        tasks: overview.overdueTasks,
        items: [...overview.rejectedItems, ...overview.lateOrders, ...overview.approvedItems],
      };
  }
}

export function countWorkList(overview: ProjectOverview, filter: WorkListFilter): number {
  const { tasks, items } = getWorkList(overview, filter);
  return tasks.length + items.length;
}
