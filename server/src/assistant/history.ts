import type { User } from '@traklin/domain/account/records';
import { desc, eq } from 'drizzle-orm';

import { isAnyOf } from '../database/conditions';
import type { SavedChanges, Write } from '../writes/write';
import { assistantTurns } from './tables';

const MAX_TURN_COUNT = 100;

/** Lists the turns to delete so that the actor's history has room for one more. */
export async function listExcessTurnIds({ db, actor }: Write): Promise<string[]> {
  const rows = await db
    .select({ id: assistantTurns.id })
    .from(assistantTurns)
    .where(eq(assistantTurns.userId, actor.id))
    .orderBy(desc(assistantTurns.at))
    .offset(MAX_TURN_COUNT - 1);
  return rows.map((row) => row.id);
}

export async function deleteHistory(write: Write<User | null>, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await write.db
    .select({ id: assistantTurns.id })
    .from(assistantTurns)
    .where(isAnyOf(assistantTurns.userId, userIds));
  if (rows.length > 0) await write.save({ removed: { assistantTurns: rows.map((row) => row.id) } });
}

/** Lists the users whose earlier answers may quote records that they can no longer see. */
export function listUserIdsLosingAccess({ updated, previous }: SavedChanges): string[] {
  const demotedUserIds = (updated.users ?? []).flatMap(({ id, role }) => {
    const previousRole = previous.users?.find((user) => user.id === id)?.role;
    return role !== previousRole && role !== 'admin' ? id : [];
  });
  const removedUserIds = (updated.projects ?? []).flatMap((project) => {
    const previousProject = previous.projects?.find(({ id }) => id === project.id) ?? project;
    const userIds = [...project.memberIds, ...project.clientUserIds];
    const previousUserIds = [...previousProject.memberIds, ...previousProject.clientUserIds];
    return previousUserIds.filter((userId) => !userIds.includes(userId));
  });
  return [...demotedUserIds, ...removedUserIds];
}
