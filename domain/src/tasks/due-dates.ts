import { compareOptionalDates, compareStrings } from '../core/compare';
import type { Task } from './records';

/** `today` is the studio's date. A task becomes overdue on the day after `dueDate`. */
export function isTaskOverdue(task: Task, today: string): boolean {
  return !task.done && task.dueDate !== null && task.dueDate < today;
}

/** Returns `tasks` by due date, undated ones last, then in order of creation. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (first, second) =>
      compareOptionalDates(first.dueDate, second.dueDate) ||
      compareStrings(first.createdAt, second.createdAt) ||
      compareStrings(first.id, second.id),
  );
}

/** Splits `tasks` into the sections of a task list. The most recently completed task is first. */
export function groupTasks(tasks: readonly Task[], today: string) {
  const sortedTasks = sortTasks(tasks);
  return {
    overdue: sortedTasks.filter((task) => isTaskOverdue(task, today)),
    open: sortedTasks.filter((task) => !task.done && !isTaskOverdue(task, today)),
    done: sortedTasks
      .filter((task) => task.done)
      .sort((first, second) => compareOptionalDates(second.doneAt, first.doneAt)),
  };
}
