import type { Project } from './records';

/** Hides what the studio recorded about the client, and adds `progress` in place of the tasks. */
export function getClientProjectView(
  project: Project,
  progress: NonNullable<Project['progress']>,
): Project {
  return { ...project, clientName: '', clientAddress: '', clientTaxNumber: '', progress };
}
