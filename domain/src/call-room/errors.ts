export const callRoomErrors = {
  call_cancelled: 409,
  call_ended: 409,
  call_by_phone: 409,
  call_full: 409,
  call_joined_elsewhere: 409,
} as const;

/** The error codes that keep a user out of a room however often they try. */
export type RoomRefusal = keyof typeof callRoomErrors | 'not_found';

export function isRoomRefusal(code: string): code is RoomRefusal {
  return code === 'not_found' || code in callRoomErrors;
}
