import { addDays, getWeekStartDate, type WeekStart } from '../core/dates';
import { isItemLate, isOpenOrder, sortOrders } from '../items/orders';
import type { Item } from '../items/records';
import { listAwaitingItems, sortItems } from '../items/schedule';
import { isTaskOverdue, sortTasks } from '../tasks/due-dates';
import type { Task } from '../tasks/records';

export interface ProjectOverview {
  /** Ordered and not yet delivered. */
  openOrders: Item[];
  lateOrders: Item[];
  awaitingItems: Item[];
  rejectedItems: Item[];
  /** Approved and not yet ordered. */
  approvedItems: Item[];
  overdueTasks: Task[];
  tasksDueThisWeek: Task[];
  ordersDueThisWeek: Item[];
}

/** `today` is the studio's date, and the week is the calendar week that contains it. */
export function buildProjectOverview(
  { tasks, items }: { tasks: readonly Task[]; items: readonly Item[] },
  today: string,
  weekStart: WeekStart,
): ProjectOverview {
  const firstDate = getWeekStartDate(today, weekStart);
  const lastDate = addDays(firstDate, 6);
  const isThisWeek = (date: string | null) =>
    date !== null && date >= firstDate && date <= lastDate;

  const openTasks = sortTasks(tasks.filter((task) => !task.done));
  const openOrders = sortOrders(items.filter(isOpenOrder));
  return {
    openOrders,
    lateOrders: openOrders.filter((item) => isItemLate(item, today)),
    awaitingItems: listAwaitingItems(items),
    rejectedItems: sortItems(items.filter((item) => item.status === 'rejected')),
    approvedItems: sortItems(items.filter((item) => item.status === 'approved')),
    overdueTasks: openTasks.filter((task) => isTaskOverdue(task, today)),
    tasksDueThisWeek: openTasks.filter((task) => isThisWeek(task.dueDate)),
    ordersDueThisWeek: openOrders.filter((item) => isThisWeek(item.expectedDate)),
  };
}
