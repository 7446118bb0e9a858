import { createHmac } from 'node:crypto';

import { getRoomRefusal } from '@traklin/domain/call-room/access';
import type { IceServer } from '@traklin/domain/call-room/protocol';
import type { Call } from '@traklin/domain/calls/records';
import { DomainError } from '@traklin/domain/core/domain-error';

import type { CallerContext } from '../feature';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { loadRecords } from '../records/load-records';
import type { Settings } from '../settings';
import { loadRoster } from './roster';

const JOIN_LIMIT = { name: 'call_joins', maxCount: 60, windowSeconds: 60 };
const CREDENTIAL_LIFETIME_SECONDS = 3_600;

/** Builds credentials in the format of coturn's `use-auth-secret`. */
function buildIceServers({ turn }: Settings, userId: string): IceServer[] {
  if (!turn) return [];
  const username = `${Math.floor(Date.now() / 1_000) + CREDENTIAL_LIFETIME_SECONDS}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}

export function assertJoinable(call: Call | undefined, userId: string): asserts call is Call {
  const refusal = getRoomRefusal(call, userId, new Date().toISOString());
  if (refusal) throw new DomainError(refusal, `User ${userId} cannot join the call: ${refusal}`);
}

export async function joinCall({ id }: { id: string }, context: CallerContext) {
  const { services, db, actor } = context;
  await consumeRateLimit(services, JOIN_LIMIT, actor.id);
  const [call] = await loadRecords(context, 'calls', [id]);
  assertJoinable(call, actor.id);
  return {
    roomId: call.roomId,
    iceServers: buildIceServers(services.settings, actor.id),
    roster: await loadRoster(db, { callId: call.id, roomId: call.roomId }),
  };
}
