import { deriveId } from '../core/derived-id';
import type { Project } from '../projects/records';
import { THREAD_KINDS, type Thread } from './records';

export function getThreadId(projectId: string, kind: Thread['kind']): string {
  return deriveId(projectId, kind);
}

/** Returns the team thread and the client thread that `project` implies. */
export function buildProjectThreads(
  project: Pick<Project, 'id' | 'memberIds' | 'clientUserIds'>,
): Thread[] {
  return THREAD_KINDS.map((kind) => ({
    id: getThreadId(project.id, kind),
    projectId: project.id,
    kind,
    memberIds:
      kind === 'team' ? project.memberIds : [...project.memberIds, ...project.clientUserIds],
  }));
}
