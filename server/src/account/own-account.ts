import * as peopleRules from '@traklin/domain/account/people-rules';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { eq, ne } from 'drizzle-orm';

import type { CallerContext } from '../feature';
import { listIds } from '../records/by-kind';
import { runWrite } from '../writes/run-write';
import { applyRule } from '../writes/write';
import { findLoggedWrite } from '../writes/write-log';
import { deletePasswordLinks } from './password-links';
import { confirmPassword, hashPassword, saveAccount } from './passwords';
import { endUserSessions } from './sessions';
import { accounts, sessions } from './tables';

export async function changePassword(
  { currentPassword, newPassword }: ParsedInput<'changePassword'>,
  context: CallerContext,
) {
  const { db, actor, sessionId, idempotencyKey } = context;
  // A repeat carries a `currentPassword` that its first attempt has replaced.
  const isRepeat = idempotencyKey && (await findLoggedWrite(db, actor.id, idempotencyKey));
  if (isRepeat) return { records: {}, removed: {} };

  await confirmPassword(context, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);
  return runWrite(context, async (write) => {
    await saveAccount(write.db, { userId: actor.id, passwordHash });
    await endUserSessions(write, actor.id, ne(sessions.id, sessionId));
    await deletePasswordLinks(write.db, actor.id);
  });
}

export async function deleteAccount(input: ParsedInput<'deleteAccount'>, context: CallerContext) {
  await confirmPassword(context, input.password, 'password');
  const userId = context.actor.id;
  return runWrite(context, async (write) => {
    await applyRule(write, peopleRules.deleteAccount, input);
    const privateIds = await write.readAll((records) => ({
      assistantTurns: listIds(records.list('assistantTurns', { userId })),
      timeBlocks: listIds(records.list('timeBlocks', { userId })),
    }));
    await write.save({ removed: privateIds });
    await write.db.delete(accounts).where(eq(accounts.userId, userId));
    await endUserSessions(write, userId);
    await deletePasswordLinks(write.db, userId);
  });
}
