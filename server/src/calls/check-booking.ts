import type { User } from '@traklin/domain/account/records';
import { requireRecord, type RecordReader } from '@traklin/domain/core/record-reader';

import type { Write } from '../writes/write';
import { assertBookable, getBookingRange, type Booking } from './scheduling/booking';
import { loadScheduleSource } from './scheduling/load-source';

export function requireUsers(records: RecordReader, userIds: string[]): User[] {
  // Requesting every id before the first check makes the reader load them in one query.
  for (const userId of userIds) records.get('users', userId);
  return userIds.map((userId) => requireRecord(records, 'users', userId));
}

interface BookingCheck {
  participants: User[];
  ignoredCallIds: string[];
  allowClash: boolean;
}

/** `write` holds the studio's lock, so no other booking can take the time after this check. */
export async function checkBooking(write: Write, booking: Booking, check: BookingCheck) {
  const source = await loadScheduleSource(write, { ...check, range: getBookingRange(booking) });
  assertBookable(source, booking, check.allowClash);
}
