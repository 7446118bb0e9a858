import { and, eq, lt, notExists, sql } from 'drizzle-orm';

import type { Feature } from '../feature';
import type { Job } from '../jobs/job';
import { rateLimits } from '../rate-limits/tables';
import { requestPasswordReset, sendPasswordLinkJob } from './link-mail';
import { login } from './login';
import { changePassword, deleteAccount } from './own-account';
import { createPasswordPageRouter } from './pages/router';
import { setPassword } from './password-links';
import { deactivateUser, inviteUser, reactivateUser, resendInvitation, updateUser } from './people';
import { logout, refreshSession } from './refresh';
import { deleteRestoredCredentials } from './restored-credentials';
import { listSessions, revokeSession, SESSION_IDLE_CUTOFF } from './sessions';
import { passwordLinks, refreshTokens, sessions } from './tables';

const pruneCredentialsJob: Job<unknown> = {
  name: 'prune_credentials',
  cron: '7 2 * * *',
  async run(_payload, { db }) {
    await db.delete(sessions).where(lt(sessions.lastUsedAt, SESSION_IDLE_CUTOFF));
    const sessionUsingToken = db
      .select()
      .from(sessions)
      .where(eq(sessions.lastUsedTokenHash, refreshTokens.hash));
    await db
      .delete(refreshTokens)
      .where(and(lt(refreshTokens.createdAt, SESSION_IDLE_CUTOFF), notExists(sessionUsingToken)));
    // An expired link is kept for a while, so that its page can offer another.
    await db
      .delete(passwordLinks)
      .where(lt(passwordLinks.expiresAt, sql`now() - interval '90 days'`));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};

/** The server also does this at start. The job covers a restore under a running server. */
const deleteRestoredCredentialsJob: Job<unknown> = {
  name: 'delete_restored_credentials',
  cron: '* * * * *',
  run: (_payload, services) => deleteRestoredCredentials(services),
};

export const accountFeature: Feature = {
  publicHandlers: { login, refreshSession, logout, requestPasswordReset, setPassword },
  handlers: {
    changePassword,
    deleteAccount,
    listSessions,
    revokeSession,
    inviteUser,
    resendInvitation,
    updateUser,
    deactivateUser,
    reactivateUser,
  },
  jobs: [sendPasswordLinkJob, pruneCredentialsJob, deleteRestoredCredentialsJob],
  createPageRouter: createPasswordPageRouter,
};
