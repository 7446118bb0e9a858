import { getClientProjectView } from '@traklin/domain/projects/client-view';
import { count, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { includesId, isAnyOf, refersTo } from '../database/conditions';
import { ALL_ROWS, type RecordSource, type Viewer } from '../records/record-source';
import { tasks } from '../tasks/tables';
import { projects } from './tables';

function listsViewer(userIds: PgColumn, viewer: Viewer): SQL {
  return sql`${projects.studioId} = ${viewer.studioId} and ${includesId(userIds, viewer.id)}`;
}

/** True when the viewer is on the team of the project that `projectId` refers to. */
export function isTeamProject(projectId: PgColumn, viewer: Viewer): SQL {
  return refersTo(projectId, projects, listsViewer(projects.memberIds, viewer));
}

/** True when the viewer is a client of the project that `projectId` refers to. */
export function isClientProject(projectId: PgColumn, viewer: Viewer): SQL {
  return refersTo(projectId, projects, listsViewer(projects.clientUserIds, viewer));
}

export const projectSource: RecordSource<'projects'> = {
  table: projects,
  visibility: {
    admin: ALL_ROWS,
    member: ALL_ROWS,
    client: (viewer) => includesId(projects.clientUserIds, viewer.id),
  },
  async buildClientViews(records, { db }) {
    const projectIds = records.map((project) => project.id);
    const rows = await db
      .select({
        projectId: tasks.projectId,
        doneTaskCount: sql`count(*) filter (where ${tasks.done})`.mapWith(Number),
        taskCount: count(),
      })
      .from(tasks)
      .where(isAnyOf(tasks.projectId, projectIds))
      .groupBy(tasks.projectId);
    const progressByProjectId = new Map(
      rows.map(({ projectId, ...progress }) => [projectId, progress]),
    );
    return records.map((project) =>
      getClientProjectView(
        project,
        progressByProjectId.get(project.id) ?? { doneTaskCount: 0, taskCount: 0 },
      ),
    );
  },
};
