import type { Task } from '../tasks/records';
import type { Project } from './records';

export type ProjectProgress = NonNullable<Project['progress']>;

/** A client receives no tasks, so a client's project carries the counts itself. */
export function getProjectProgress(project: Project, tasks: readonly Task[]): ProjectProgress {
  return (
    project.progress ?? {
      doneTaskCount: tasks.filter((task) => task.done).length,
      taskCount: tasks.length,
    }
  );
}

/** Returns a whole percentage, or null without tasks. It is 100 only when every task is done. */
export function getProgressPercent({ doneTaskCount, taskCount }: ProjectProgress): number | null {
  if (taskCount === 0) return null;
  const percent = Math.round((doneTaskCount / taskCount) * 100);
  return doneTaskCount < taskCount ? Math.min(percent, 99) : percent;
}
