import type { User } from '../account/records';
import { hasAccess } from '../account/status';
import { DomainError } from '../core/domain-error';
import { isStaff, type Actor } from '../core/roles';
import type { ErrorCode } from '../error-codes';
import type { Project } from '../projects/records';
import { MAX_VIDEO_PARTICIPANT_COUNT, type Call, type CallReply } from './records';

export function getReply(call: Call, userId: string): CallReply | undefined {
  return call.replies.find((reply) => reply.userId === userId);
}

export function hasDeclined(call: Pick<Call, 'replies'>, userId: string): boolean {
  return call.replies.some((reply) => reply.userId === userId && reply.status === 'declined');
}

/** False once the call is cancelled or done, or `userId` has been removed from it. */
export function isExpectedInCall(call: Call, userId: string): boolean {
  return call.status === 'scheduled' && call.participantIds.includes(userId);
}

/** Returns the proposed times that have not passed. */
export function listOpenProposals(call: Call, now: string) {
  return call.replies.flatMap(({ userId, proposedStartsAt }) =>
    proposedStartsAt && proposedStartsAt > now ? { userId, startsAt: proposedStartsAt } : [],
  );
}

/** Staff in the call and its organiser may edit, reschedule and cancel it. */
export function canManageCall(call: Call, user: Pick<Actor, 'id' | 'role'>): boolean {
  return call.participantIds.includes(user.id) && (isStaff(user) || call.organizerId === user.id);
}

/** A call about a project admits no client of another project. */
export function isEligibleForProjectCall(user: User, project: Project | undefined): boolean {
  return isStaff(user) || !project || project.clientUserIds.includes(user.id);
}

/** Staff invite any colleague and the project's clients; a client invites the project's team. */
function canInviteUser(
  inviter: Pick<Actor, 'id' | 'role'>,
  user: User,
  project: Project | undefined,
): boolean {
  if (user.id === inviter.id) return true;
  if (!isStaff(inviter)) return project?.memberIds.includes(user.id) ?? false;
  return isEligibleForProjectCall(user, project);
}

/** Returns the ids of the other users whom `inviter` may invite to a call about `project`. */
export function listInvitableUserIds(
  inviter: Pick<Actor, 'id' | 'role'>,
  users: readonly User[],
  project: Project | undefined,
): string[] {
  return users
    .filter((user) => user.id !== inviter.id && hasAccess(user))
    .filter((user) => canInviteUser(inviter, user, project))
    .map((user) => user.id);
}

function createParticipantsError(code: ErrorCode, message: string, user?: User): DomainError {
  return new DomainError(code, message, {
    fields: { participantIds: code },
    details: user && { userId: user.id },
  });
}

interface ParticipantsCheck {
  actor: Actor;
  medium: Call['medium'];
  project: Project | undefined;
  participants: User[];
  /** The participants whose invitation is new, or all of them when the project has changed. */
  invitees: User[];
}

export function assertParticipants(check: ParticipantsCheck): void {
  const { actor, medium, project, participants, invitees } = check;
  for (const user of invitees) {
    if (!canInviteUser(actor, user, project)) {
      const message = `User ${user.id} does not belong to project ${project?.id ?? null}`;
      throw createParticipantsError('participant_not_on_project', message, user);
    }
    if (!hasAccess(user)) {
      const message = `User ${user.id} has status ${user.status}`;
      throw createParticipantsError('participant_inactive', message, user);
    }
  }
  if (!participants.some(isStaff)) {
    const message = 'participantIds contains no admin or member';
    throw createParticipantsError('staff_participant_required', message);
  }
  if (medium === 'video' && participants.length > MAX_VIDEO_PARTICIPANT_COUNT) {
    const message = `A video call takes ${MAX_VIDEO_PARTICIPANT_COUNT} participants, got ${participants.length}`;
    throw createParticipantsError('too_many_video_participants', message);
  }
}
