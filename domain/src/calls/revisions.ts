import { dequal } from 'dequal';

import type { CallFields } from './inputs';
import type { Call, CallReply } from './records';

export function createAcceptance(userId: string): CallReply {
  return { userId, status: 'accepted', proposedStartsAt: null };
}

export function isRescheduled(before: Call, after: Call): boolean {
  return before.startsAt !== after.startsAt || before.durationMin !== after.durationMin;
}

/** A new start time voids all replies; whoever chose or proposed that time has accepted it. */
function resetReplies(call: Call, startsAt: string, actorId: string | null): CallReply[] {
  const proposerIds = call.replies
    .filter((reply) => reply.proposedStartsAt === startsAt && reply.userId !== actorId)
    .map((reply) => reply.userId);
  return (actorId ? [actorId, ...proposerIds] : proposerIds).map(createAcceptance);
}

/**
 * Returns `call` with `fields` applied and its sequence raised, or `call` itself when nothing
 * differs. A removed organiser is succeeded by `actorId`, or else by the first participant.
 */
export function reviseCall(
  call: Call,
  fields: Partial<CallFields>,
  { actorId, now }: { actorId: string | null; now: string },
): Call {
  const revised = { ...call, ...fields };
  if (dequal(revised, call)) return call;

  const { participantIds, startsAt } = revised;
  const isMoved = startsAt !== call.startsAt;
  const replies = isMoved ? resetReplies(call, startsAt, actorId) : call.replies;
  const organizerId = [call.organizerId, actorId, ...participantIds].find(
    (userId) => userId !== null && participantIds.includes(userId),
  );
  return {
    ...revised,
    organizerId: organizerId ?? call.organizerId,
    replies: replies.filter((reply) => participantIds.includes(reply.userId)),
    sequence: call.sequence + 1,
    scheduledAt: isMoved ? now : call.scheduledAt,
  };
}

export function markCancelled(call: Call, cancelReason: string): Call {
  return { ...call, status: 'cancelled', cancelReason, sequence: call.sequence + 1 };
}

/**
 * Removes users who have lost access. The call is cancelled when fewer than two participants, or
 * none of `staffIds`, would remain.
 */
export function removeParticipants(
  call: Call,
  removedIds: string[],
  { staffIds, now }: { staffIds: string[]; now: string },
): Call {
  const participantIds = call.participantIds.filter((userId) => !removedIds.includes(userId));
  const successorId = participantIds.find((userId) => staffIds.includes(userId)) ?? null;
  const revised = reviseCall(call, { participantIds }, { actorId: successorId, now });
  const canProceed = successorId !== null && participantIds.length >= 2;
  return canProceed ? revised : { ...revised, status: 'cancelled' };
}
