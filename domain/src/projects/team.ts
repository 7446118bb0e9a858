import { DomainError } from '../core/domain-error';
import { requireRecord, type RecordReader } from '../core/record-reader';
import { isStaff, type Actor } from '../core/roles';
import type { Project } from './records';

type ProjectTeam = Pick<Project, 'memberIds' | 'clientUserIds'>;

/** True for an admin or a member of the team, who may edit the team and manage the invoices. */
export function canManageProject(actor: Pick<Actor, 'id' | 'role'>, project: ProjectTeam): boolean {
  return actor.role === 'admin' || project.memberIds.includes(actor.id);
}

function listAddedUsers(records: RecordReader, userIds: string[], previousUserIds: string[] = []) {
  return userIds
    .filter((userId) => !previousUserIds.includes(userId))
    .map((userId) => requireRecord(records, 'users', userId));
}

/** Checks only added users, so that a later change of role cannot block unrelated edits. */
export function assertTeamRoles(
  records: RecordReader,
  team: ProjectTeam,
  previousTeam?: ProjectTeam,
): void {
  if (!listAddedUsers(records, team.memberIds, previousTeam?.memberIds).every(isStaff)) {
    throw new DomainError('team_member_not_staff', 'memberIds contains a client', {
      fields: { memberIds: 'team_member_not_staff' },
    });
  }
  if (listAddedUsers(records, team.clientUserIds, previousTeam?.clientUserIds).some(isStaff)) {
    throw new DomainError('project_client_not_client', 'clientUserIds contains a staff user', {
      fields: { clientUserIds: 'project_client_not_client' },
    });
  }
}
