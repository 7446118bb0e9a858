import { isDeepStrictEqual } from 'node:util';

import { getReply, hasDeclined } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import * as callRules from '@traklin/domain/calls/rules';
import { requireScheduledCalls } from '@traklin/domain/calls/series';
import type { ParsedInput } from '@traklin/domain/endpoints';

import { applyRule, type Write } from '../writes/write';
import { announceReply } from './notices/announce-reply';
import { assertNoClash, listCallConflicts } from './scheduling/booking';
import { getBoundingInterval, getCallInterval } from './scheduling/intervals';
import { loadScheduleSource } from './scheduling/load-source';

/** Declining released the actor's time, which another call or a time block may have taken. */
async function assertActorIsFree(write: Write, declinedCalls: Call[]): Promise<void> {
  if (declinedCalls.length === 0) return;
  const source = await loadScheduleSource(write, {
    participants: [write.actor],
    range: getBoundingInterval(declinedCalls.map(getCallInterval)),
    ignoredCallIds: [],
  });
  const conflicts = declinedCalls.flatMap((call) => listCallConflicts(source, call));
  assertNoClash(source, { conflicts, nearestSlots: [] });
}

export async function replyToCall(write: Write, input: ParsedInput<'replyToCall'>): Promise<void> {
  const { actor, now } = write;
  const calls = await write.read((records) => requireScheduledCalls(records, input, now));
  const declinedCalls = calls.filter((call) => hasDeclined(call, actor.id));
  if (input.status === 'accepted' && !input.allowClash) {
    await assertActorIsFree(write, declinedCalls);
  }

  const previousReplies = new Map(calls.map((call) => [call.id, getReply(call, actor.id)]));
  const { updated } = await applyRule(write, callRules.replyToCall, input);
  const changedCalls = (updated?.calls ?? []).filter(
    (call) => !isDeepStrictEqual(getReply(call, actor.id), previousReplies.get(call.id)),
  );
  await announceReply(write, changedCalls);
}
