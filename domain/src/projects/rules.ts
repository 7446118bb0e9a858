import { getDateInZone } from '../core/dates';
import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import { requireRecord } from '../core/record-reader';
import type { Rule } from '../core/rule';
import { buildProjectThreads } from '../messages/threads';
import { hasReceivedPayment } from './contents';
import type { createProjectSchema, deleteProjectSchema, updateProjectSchema } from './inputs';
import type { Project } from './records';
import { assertTeamRoles, canManageProject } from './team';

export const createProject: Rule<typeof createProjectSchema> = (input, context) => {
  const { records, actor, studio, now } = context;
  const project: Project = {
    id: input.id,
    studioId: studio.id,
    name: input.name,
    clientName: input.clientName,
    clientAddress: input.clientAddress ?? '',
    clientTaxNumber: input.clientTaxNumber ?? '',
    clientUserIds: input.clientUserIds ?? [],
    memberIds: [...new Set([actor.id, ...(input.memberIds ?? [])])],
    status: input.status ?? 'active',
    startDate: input.startDate ?? getDateInZone(now, studio.timeZone),
    createdAt: now,
  };
  assertTeamRoles(records, project);
  return { created: { projects: [project], threads: buildProjectThreads(project) } };
};

export const updateProject: Rule<typeof updateProjectSchema> = (edit, { records, actor }) => {
  const storedProject = requireRecord(records, 'projects', edit.id);
  const isTeamEdit = edit.memberIds !== undefined || edit.clientUserIds !== undefined;
  if (!isTeamEdit) return { updated: { projects: [applyEdit(storedProject, edit)] } };

  if (!canManageProject(actor, storedProject)) {
    throw new DomainError('not_on_team', `User ${actor.id} is not in memberIds of ${edit.id}`);
  }
  const project = applyEdit(storedProject, edit);
  assertTeamRoles(records, project, storedProject);
  return { updated: { projects: [project], threads: buildProjectThreads(project) } };
};

export const deleteProject: Rule<typeof deleteProjectSchema> = ({ id, name }, { records }) => {
  const project = requireRecord(records, 'projects', id);
  if (name !== project.name) {
    throw new DomainError('project_name_mismatch', `name differs from that of project ${id}`, {
      fields: { name: 'project_name_mismatch' },
    });
  }
  if (hasReceivedPayment(records, id)) {
    throw new DomainError('project_has_payments', `An invoice of project ${id} has paidMinor > 0`);
  }
  return { removed: { projects: [id] } };
};
