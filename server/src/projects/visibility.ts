import { getClientProjectView } from '@traklin/domain/projects/client-view';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { includesId, refersTo } from '../database/conditions';
import { ALL_ROWS, type RecordSource, type Viewer } from '../records/record-source';
import { loadProjectProgress } from './load-progress';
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
    const getProgress = await loadProjectProgress(db, records);
    return records.map((project) => getClientProjectView(project, getProgress(project)));
  },
};
