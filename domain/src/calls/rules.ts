import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import type { idInputSchema } from '../core/fields';
import { requireRecord } from '../core/record-reader';
import type { Rule } from '../core/rule';
import type {
  cancelCallSchema,
  createClosureSchema,
  createTimeBlockSchema,
  replyToCallSchema,
  updateCallNotesSchema,
} from './inputs';
import type { Call, CallReply } from './records';
import { markCancelled } from './revisions';
import { assertCanManageCalls, requireScheduledCalls } from './series';

export const cancelCall: Rule<typeof cancelCallSchema> = (input, { records, actor, now }) => {
  const calls = requireScheduledCalls(records, input, now);
  assertCanManageCalls(calls, actor);
  return { updated: { calls: calls.map((call) => markCancelled(call, input.reason)) } };
};

function setReply(call: Call, reply: CallReply): Call {
  const otherReplies = call.replies.filter(({ userId }) => userId !== reply.userId);
  return { ...call, replies: [...otherReplies, reply] };
}

export const replyToCall: Rule<typeof replyToCallSchema> = (input, { records, actor, now }) => {
  const [call, ...followingCalls] = requireScheduledCalls(records, input, now);
  const proposedStartsAt = input.status === 'declined' ? input.proposedStartsAt : null;
  if (proposedStartsAt && proposedStartsAt < now) {
    throw new DomainError('call_in_past', `proposedStartsAt ${proposedStartsAt} has passed`, {
      fields: { proposedStartsAt: 'call_in_past' },
    });
  }

  const reply = { userId: actor.id, status: input.status, proposedStartsAt: null };
  const calls = [
    setReply(call, { ...reply, proposedStartsAt }),
    ...followingCalls.map((followingCall) => setReply(followingCall, reply)),
  ];
  return { updated: { calls } };
};

export const updateCallNotes: Rule<typeof updateCallNotesSchema> = (edit, { records }) => ({
  updated: { calls: [applyEdit(requireRecord(records, 'calls', edit.id), edit)] },
});

export const createTimeBlock: Rule<typeof createTimeBlockSchema> = (input, { actor }) => ({
  created: { timeBlocks: [{ ...input, userId: actor.id }] },
});

export const deleteTimeBlock: Rule<typeof idInputSchema> = ({ id }, { records }) => {
  requireRecord(records, 'timeBlocks', id);
  return { removed: { timeBlocks: [id] } };
};

export const createClosure: Rule<typeof createClosureSchema> = (input) => ({
  created: { closures: [input] },
});

export const deleteClosure: Rule<typeof idInputSchema> = ({ id }, { records }) => {
  requireRecord(records, 'closures', id);
  return { removed: { closures: [id] } };
};
