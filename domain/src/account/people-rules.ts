import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import type { idInputSchema } from '../core/fields';
import { requireRecord, type RecordReader } from '../core/record-reader';
import { isStaff, type Actor, type Role } from '../core/roles';
import type { RecordChanges, Rule, RuleContext } from '../core/rule';
import { buildProjectThreads } from '../messages/threads';
import type { RecordsByKind } from '../records';
import type { inviteUserSchema, updateUserSchema } from './inputs';
import { buildUser } from './new-user';
import type { User } from './records';

export function assertMayInvite(actor: Actor, role: Role): void {
  if (actor.role === 'admin' || role === 'client') return;
  throw new DomainError('forbidden', `The role ${actor.role} may not invite the role ${role}`);
}

export function requireUndeletedUser(records: RecordReader, id: string): User {
  const user = requireRecord(records, 'users', id);
  if (user.status === 'deleted')
    throw new DomainError('account_deleted', `User ${id} has deleted their account`);
  return user;
}

/** An invited admin does not count, because they may never accept. */
function assertNotLastAdmin(records: RecordReader, user: User): void {
  if (user.role !== 'admin') return;
  const admins = records.list('users', { role: 'admin', status: 'active' });
  if (admins.some((admin) => admin.id !== user.id)) return;
  throw new DomainError('last_admin', `User ${user.id} is the studio's only active admin`);
}

/** Returns the projects, threads and open tasks that name the user, with the user taken off. */
function detachUser(records: RecordReader, userId: string): RecordsByKind {
  const omitUser = (ids: string[]) => ids.filter((id) => id !== userId);
  const projects = records
    .list('projects')
    .filter((project) => [...project.memberIds, ...project.clientUserIds].includes(userId))
    .map((project) => ({
      ...project,
      memberIds: omitUser(project.memberIds),
      clientUserIds: omitUser(project.clientUserIds),
    }));
  const tasks = records
    .list('tasks', { assigneeId: userId, done: false })
    .map((task) => ({ ...task, assigneeId: null }));
  return { projects, threads: projects.flatMap(buildProjectThreads), tasks };
}

export const inviteUser: Rule<typeof inviteUserSchema> = (input, { actor, studio }) => {
  const { id, email, displayName, role, phone = '', timeZone = studio.timeZone } = input;
  assertMayInvite(actor, role);
  const user = buildUser({
    id,
    email,
    displayName,
    role,
    phone,
    studioId: studio.id,
    timeZone,
  });
  return { created: { users: [user] } };
};

export const updateUser: Rule<typeof updateUserSchema> = (edit, { records }) => {
  const storedUser = requireUndeletedUser(records, edit.id);
  const user = applyEdit(storedUser, edit);
  if (user.role !== storedUser.role) assertNotLastAdmin(records, storedUser);
  // A team holds only staff and a project's clients only clients.
  const detachedRecords = isStaff(user) === isStaff(storedUser) ? {} : detachUser(records, user.id);
  return { updated: { users: [user], ...detachedRecords } };
};

/** The user stays on their projects, so that reactivation restores their access. */
export const deactivateUser: Rule<typeof idInputSchema> = ({ id }, { records }) => {
  const user = requireUndeletedUser(records, id);
  assertNotLastAdmin(records, user);
  return { updated: { users: [{ ...user, status: 'deactivated' }] } };
};

/** Only the name stays, because the studio's messages, decisions and hours are signed with it. */
export function deleteAccount(
  _input: unknown,
  { records, actor, studio }: RuleContext,
): RecordChanges {
  const storedUser = requireRecord(records, 'users', actor.id);
  assertNotLastAdmin(records, storedUser);
  const { id, studioId, role, displayName } = storedUser;
  const user = buildUser({
    id,
    studioId,
    role,
    displayName,
    status: 'deleted',
    email: null,
    timeZone: studio.timeZone,
  });
  return { updated: { users: [user], ...detachUser(records, id) } };
}
