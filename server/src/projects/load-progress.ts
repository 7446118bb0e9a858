import type { ProjectProgress } from '@traklin/domain/projects/progress';
import type { Project } from '@traklin/domain/projects/records';
import { count, sql } from 'drizzle-orm';

import { isAnyOf } from '../database/conditions';
import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import { tasks } from '../tasks/tables';

/** Counts the tasks of `projects` without loading them, and returns a lookup of the counts. */
export async function loadProjectProgress(
  db: Database,
  projects: readonly Project[],
): Promise<(project: Project) => ProjectProgress> {
  const projectIds = projects.map((project) => project.id);
  const rows = await prepareQuery(db, 'project_progress', () =>
    db
      .select({
        projectId: tasks.projectId,
        doneTaskCount: sql`count(*) filter (where ${tasks.done})`.mapWith(Number),
        taskCount: count(),
      })
      .from(tasks)
      .where(isAnyOf(tasks.projectId, sql.placeholder('projectIds')))
      .groupBy(tasks.projectId),
  ).execute({ projectIds });
  const progressByProjectId = new Map(
    rows.map(({ projectId, ...progress }) => [projectId, progress]),
  );
  return (project) => progressByProjectId.get(project.id) ?? { doneTaskCount: 0, taskCount: 0 };
}
