import * as peopleRules from '@traklin/domain/account/people-rules';
import { DomainError } from '@traklin/domain/core/domain-error';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { eq } from 'drizzle-orm';

import type { CallerContext } from '../feature';
import { enqueueJob } from '../jobs/job';
import { loadRecipients } from '../mail/recipients';
import { consumeRateLimit } from '../rate-limits/rate-limit';
import { runWrite } from '../writes/run-write';
import { applyRule } from '../writes/write';
import { getClientsRoom, getRoleRoom, getStaffRoom, getUserRoom } from '../sockets/rooms';
import { INVITATION_RESENDS, INVITATIONS } from './limits';
import { sendPasswordLinkJob } from './link-mail';
import { deletePasswordLinks } from './password-links';
import { saveAccount } from './passwords';
import { endUserSessions } from './sessions';
import { accounts, users } from './tables';

export async function inviteUser(input: ParsedInput<'inviteUser'>, context: CallerContext) {
  await consumeRateLimit(context.services, INVITATIONS, context.actor.id);
  return runWrite(context, async (write) => {
    await applyRule(write, peopleRules.inviteUser, input);
    const [inviter] = await loadRecipients(write.db, eq(users.id, write.actor.id));
    await saveAccount(write.db, {
      userId: input.id,
      language: input.language ?? inviter?.language,
    });
    await enqueueJob(write.db, sendPasswordLinkJob, {
      email: input.email,
      inviterName: write.actor.displayName,
    });
  });
}

export async function resendInvitation(
  { id }: ParsedInput<'resendInvitation'>,
  context: CallerContext,
) {
  await consumeRateLimit(context.services, INVITATION_RESENDS, `${context.actor.id}/${id}`);
  return runWrite(context, async ({ db, actor, read }) => {
    const { role, status, email } = await read((records) =>
      peopleRules.requireUndeletedUser(records, id),
    );
    peopleRules.assertMayInvite(actor, role);
    if (status !== 'invited' || !email)
      throw new DomainError('not_invited', `User ${id} has the status ${status}`);
    await enqueueJob(db, sendPasswordLinkJob, { email, inviterName: actor.displayName });
  });
}

export function updateUser(edit: ParsedInput<'updateUser'>, context: CallerContext) {
  return runWrite(context, async (write) => {
    await applyRule(write, peopleRules.updateUser, edit);
    const { role } = edit;
    if (!role) return;
    const studioId = write.studio.id;
    write.afterCommit(() => {
      const sockets = write.services.io.in(getUserRoom(edit.id));
      const roleRoom = getRoleRoom({ role, studioId });
      sockets.socketsJoin(roleRoom);
      sockets.socketsLeave(
        [getStaffRoom(studioId), getClientsRoom(studioId)].filter((room) => room !== roleRoom),
      );
    });
  });
}

export function deactivateUser(input: ParsedInput<'deactivateUser'>, context: CallerContext) {
  return runWrite(context, async (write) => {
    await applyRule(write, peopleRules.deactivateUser, input);
    await endUserSessions(write, input.id);
    await deletePasswordLinks(write.db, input.id);
  });
}

/** A person who never accepted their invitation becomes invited again, and gets a new one. */
export function reactivateUser({ id }: ParsedInput<'reactivateUser'>, context: CallerContext) {
  return runWrite(context, async (write) => {
    const user = await write.read((records) => peopleRules.requireUndeletedUser(records, id));
    if (user.status !== 'deactivated') return;
    // A login that raced the deactivation can have left a session behind.
    await endUserSessions(write, id);
    const [account] = await write.db.select().from(accounts).where(eq(accounts.userId, id));
    const status = account?.passwordHash ? 'active' : 'invited';
    await write.save({ updated: { users: [{ ...user, status }] } });
    if (status === 'invited' && user.email) {
      await enqueueJob(write.db, sendPasswordLinkJob, {
        email: user.email,
        inviterName: write.actor.displayName,
      });
    }
  });
}
