import type { Call } from '../calls/records';
import { getJoinRefusal } from '../calls/timing';
import type { RoomRefusal } from './errors';

const REFUSAL_CODES = {
  not_participant: 'not_found',
  cancelled: 'call_cancelled',
  phone_call: 'call_by_phone',
  ended: 'call_ended',
} as const;

/** Returns why `userId` cannot enter, or null. `call` is undefined when it is hidden from them. */
export function getRoomRefusal(
  call: Call | undefined,
  userId: string,
  now: string,
): RoomRefusal | null {
  if (!call) return 'not_found';
  const refusal = getJoinRefusal(call, userId, now);
  return refusal && REFUSAL_CODES[refusal];
}
