import type { User } from '@traklin/domain/account/records';
import { hasAccess } from '@traklin/domain/account/status';
import { isEligibleForProjectCall } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { removeParticipants } from '@traklin/domain/calls/revisions';
import { isUpcomingCall } from '@traklin/domain/calls/timing';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import { isStaff } from '@traklin/domain/core/roles';
import { and, arrayOverlaps, eq } from 'drizzle-orm';

import { listIds } from '../records/by-kind';
import { loadUnredactedRecords } from '../records/load-records';
import type { SavedChanges, Write } from '../writes/write';
import { requireUsers } from './check-booking';
import { calls } from './tables';

/** Returns the users whose status or role has changed, or whom a project no longer lists as clients. */
function listAffectedUserIds({ updated, previous }: SavedChanges): string[] {
  const changedUsers = (previous.users ?? []).filter((before) => {
    const after = updated.users?.find(({ id }) => id === before.id);
    return after?.status !== before.status || after.role !== before.role;
  });
  const removedClientIds = (updated.projects ?? []).flatMap((after) => {
    const before = previous.projects?.find(({ id }) => id === after.id);
    return before?.clientUserIds.filter((userId) => !after.clientUserIds.includes(userId)) ?? [];
  });
  return [...listIds(changedUsers), ...removedClientIds];
}

/** Returns the staff users who have become clients. */
function listFormerStaffIds({ updated, previous }: SavedChanges): string[] {
  const clientIds = listIds(updated.users?.filter((user) => !isStaff(user)));
  return listIds(previous.users?.filter((user) => isStaff(user) && clientIds.includes(user.id)));
}

function removeIneligibleParticipants(
  records: RecordReader,
  call: Call,
  { formerStaffIds, now }: { formerStaffIds: string[]; now: string },
): Call[] {
  const project = call.projectId ? records.get('projects', call.projectId) : undefined;
  const participants = requireUsers(records, call.participantIds);
  const isEligible = (user: User) =>
    hasAccess(user) && isEligibleForProjectCall(user, project) && !formerStaffIds.includes(user.id);

  const removedIds = listIds(participants.filter((user) => !isEligible(user)));
  if (removedIds.length === 0) return [];
  const staffIds = listIds(participants.filter(isStaff));
  return [removeParticipants(call, removedIds, { staffIds, now })];
}

/** Removes deactivated users, former staff and a project's former clients from upcoming calls. */
export async function removeUsersWithoutAccess(
  write: Write<User | null>,
  changes: SavedChanges,
): Promise<void> {
  const userIds = listAffectedUserIds(changes);
  if (userIds.length === 0) return;

  const isAffected = and(
    eq(calls.status, 'scheduled'),
    arrayOverlaps(calls.participantIds, userIds),
  );
  const affectedCalls = await loadUnredactedRecords({ ...write, actor: null }, 'calls', isAffected);
  const context = { formerStaffIds: listFormerStaffIds(changes), now: write.now };
  const revisedCalls = await write.readAll((records) =>
    affectedCalls
      .filter((call) => isUpcomingCall(call, write.now))
      .flatMap((call) => removeIneligibleParticipants(records, call, context)),
  );
  if (revisedCalls.length > 0) await write.save({ updated: { calls: revisedCalls } });
}
