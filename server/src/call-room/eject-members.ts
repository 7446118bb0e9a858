import type { User } from '@traklin/domain/account/records';
import { getRoomRefusal } from '@traklin/domain/call-room/access';
import type { RoomRefusal } from '@traklin/domain/call-room/errors';
import { eq } from 'drizzle-orm';

import { loadRecords } from '../records/load-records';
import type { SavedChanges, Write } from '../writes/write';
import { isLiveMember } from './leases';
import { emitEjection, publishRoster } from './roster';
import { callMembers, type MemberRow } from './tables';

/** The kinds of record that decide who may be in a call. */
const ACCESS_KINDS = ['calls', 'projects', 'users'] as const;

async function findRefusal(
  write: Write<User | null>,
  member: MemberRow,
): Promise<RoomRefusal | null> {
  const user = await write.readAll((records) => records.get('users', member.userId));
  if (user?.status !== 'active') return 'not_found';
  const [call] = await loadRecords({ ...write, actor: user }, 'calls', [member.callId]);
  const refusal = getRoomRefusal(call, user.id, write.now);
  // A call that overruns is closed to newcomers only.
  return refusal === 'call_ended' ? null : refusal;
}

/** Removes members in the same transaction as the change that takes their access away. */
export async function ejectMembersWithoutAccess(
  write: Write<User | null>,
  { previous }: SavedChanges,
): Promise<void> {
  if (!ACCESS_KINDS.some((kind) => previous[kind])) return;
  const { db, studio, services } = write;
  const members = await db
    .select()
    .from(callMembers)
    .where(isLiveMember(eq(callMembers.studioId, studio.id)));

  for (const member of members) {
    const refusal = await findRefusal(write, member);
    if (!refusal) continue;
    await db.delete(callMembers).where(eq(callMembers.peerId, member.peerId));
    write.afterCommit(() => {
      emitEjection(services, member, refusal);
      return publishRoster(write, member);
    });
  }
}
