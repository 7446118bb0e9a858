import { sessionGrantSchema, type SessionGrant } from '@traklin/domain/account/session';
import { DomainError } from '@traklin/domain/core/domain-error';
import { endpoints } from '@traklin/domain/endpoints';

import { createSerialQueue } from '@/lib/async/serial-queue';
import { parseStoredValue, throwStorageFull } from '@/lib/stored-value';
import { clearReplica } from '@/store/replica/reducer';
import type { Services } from '@/store/services';

import { openSession, type ActiveSession } from './active-session';
import { selectCurrentUser, selectStudio } from './selectors';
import { endSession, startSession, type Account } from './slice';
import { USER_DATA_DIRECTORIES } from './user-directories';

/** Kept apart from the tokens, because secure storage holds only 2 KB a value. */
const ACCOUNT_KEY = 'account';
const accountSchema = sessionGrantSchema.pick({ user: true, studio: true });

/** Moves between signed in and signed out, one transition at a time. */
export function createSessionManager(services: Services) {
  const { device, store, api, tokenManager } = services;
  const { keyValueStorage, crashReporter } = device;
  const enqueueTransition = createSerialQueue();
  const reportError = (error: unknown) => crashReporter.captureError(error);
  let session: ActiveSession | null = null;

  async function activateAccount(account: Account): Promise<void> {
    session = await openSession(services, account);
    store.dispatch(startSession(account));
  }

  /** Each step runs even when another fails. */
  async function removeUserData(): Promise<void> {
    await keyValueStorage.removeItem(ACCOUNT_KEY).catch(reportError);
    store.dispatch(clearReplica());
    await Promise.all([
      services.flushStore(),
      ...USER_DATA_DIRECTORIES.map((path) => device.files.remove(path).catch(reportError)),
    ]);
  }

  async function closeSession(wasRevoked: boolean): Promise<void> {
    if (!session) return;
    const { outbox, stopSession } = session;
    const state = store.getState();
    const account = { user: selectCurrentUser(state), studio: selectStudio(state) };
    session = null;
    stopSession();
    store.dispatch(endSession({ account, wasRevoked }));

    await tokenManager.clearTokens().catch(reportError);
    await removeUserData();
    if (!wasRevoked) await outbox.deleteOutbox().catch(reportError);
  }

  async function loadSession(): Promise<void> {
    // The preferences must be loaded before `starting` ends, also when a read below fails.
    const rehydration = services.rehydrateStore();
    const [tokens, accountText] = await Promise.all([
      tokenManager.loadTokens(),
      keyValueStorage.getItem(ACCOUNT_KEY),
    ]).finally(() => rehydration);
    const account = parseStoredValue(accountSchema, accountText);
    if (account && account.user.id === tokens?.userId) return activateAccount(account);

    // Finishes a sign-out that a kill interrupted. The iOS keychain also outlives an uninstall.
    if (tokens) await tokenManager.clearTokens();
    await removeUserData();
  }

  return {
    getSession: () => session,

    requireSession(): ActiveSession {
      if (!session) throw new DomainError('unauthenticated', 'No session is active');
      return session;
    },

    /** Leaves `starting` without waiting for the network. */
    restoreSession: () =>
      enqueueTransition(async () => {
        await loadSession().catch(reportError);
        if (!session) store.dispatch(endSession({ account: null, wasRevoked: false }));
      }),

    acceptGrant: ({ accessToken, refreshToken, user, studio }: SessionGrant) =>
      enqueueTransition(async () => {
        await closeSession(true);
        // A launch that could not read the tokens leaves the previous user's data in place.
        const replicaUserId = store.getState().replica.snapshot.userId;
        if (replicaUserId && replicaUserId !== user.id) await removeUserData();

        const account = { user, studio };
        await keyValueStorage.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(throwStorageFull);
        await tokenManager.saveTokens({ userId: user.id, accessToken, refreshToken });
        await activateAccount(account);
      }),

    /** Discards unsent work. Succeeds offline, where the server's session is left to expire. */
    signOut: () =>
      enqueueTransition(async () => {
        const refreshToken = tokenManager.getTokens()?.refreshToken;
        if (refreshToken) {
          api.requestEndpoint(endpoints.logout, { refreshToken }).catch(() => undefined);
        }
        await closeSession(false);
      }),

    /** Keeps the user's outbox on disk for their next sign-in. */
    closeRevokedSession: () => enqueueTransition(() => closeSession(true)),
  };
}
