import { MINUTE_MS } from '../core/dates';
import type { Call } from './records';

/** Every current UTC offset is a multiple of this, so slots fall on local quarter hours. */
export const SLOT_STEP_MIN = 15;

const JOIN_LEAD_MIN = 15;
/** A call that overruns can be rejoined for this long after its scheduled end. */
const JOIN_GRACE_MIN = 120;

type CallTiming = Pick<Call, 'startsAt' | 'durationMin'>;

function getEndMs(call: CallTiming): number {
  return Date.parse(call.startsAt) + call.durationMin * MINUTE_MS;
}

export function getCallEnd(call: CallTiming): string {
  return new Date(getEndMs(call)).toISOString();
}

/** The status at `now`. The stored status becomes `done` up to a minute later. */
export function getCallStatus(call: Call, now: string): Call['status'] {
  const hasEnded = getEndMs(call) <= Date.parse(now);
  return call.status === 'scheduled' && hasEnded ? 'done' : call.status;
}

/** True from booking until the scheduled end, unless the call is cancelled. */
export function isUpcomingCall(call: Call, now: string): boolean {
  return getCallStatus(call, now) === 'scheduled';
}

type JoinRefusal = 'not_participant' | 'cancelled' | 'phone_call' | 'ended';

/** Returns why `userId` cannot enter the call's room, or null. Joining early is allowed. */
export function getJoinRefusal(call: Call, userId: string, now: string): JoinRefusal | null {
  if (!call.participantIds.includes(userId)) return 'not_participant';
  if (call.status === 'cancelled') return 'cancelled';
  if (call.medium === 'phone') return 'phone_call';
  if (Date.parse(now) > getEndMs(call) + JOIN_GRACE_MIN * MINUTE_MS) return 'ended';
  return null;
}

/** True from shortly before the start until the scheduled end: Join is then the main action. */
export function isCallImminent(call: Call, now: string): boolean {
  const untilStartMs = Date.parse(call.startsAt) - Date.parse(now);
  return isUpcomingCall(call, now) && untilStartMs <= JOIN_LEAD_MIN * MINUTE_MS;
}
