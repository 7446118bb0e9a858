import type { EndpointInput } from '@traklin/domain/endpoints';
import { v4 as createUuid } from 'uuid';

import { createApiClient } from '@/lib/api/api-client';
import { hasErrorCode } from '@/lib/api/errors';
import { createRequestSender, type SendRequest } from '@/lib/api/http';
import { createEventEmitter, createSocket } from '@/lib/api/socket';
import { createTokenManager } from '@/lib/api/token-manager';
import type { LocalFile } from '@/lib/files/local-file';

import { createEndpointCaller, createWriteSubmitter } from './endpoint-calls';
import type { Outbox } from './outbox/outbox';
import { queueUpload, type UploadTarget } from './outbox/queue-upload';
import { createPersistedStore } from './persisted-store';
import type { Services, StoreDevice } from './services';
import { trackCrashIdentity } from './session/crash-identity';
import { createSessionManager } from './session/session-manager';
import { addClockTracking } from './sync/server-clock';
import { updateSyncStatus } from './sync/slice';

const UUID_BYTE_COUNT = 16;

export type AppClient = ReturnType<typeof createAppClient>;

/** Assembles the store, the API client and the sync loop. Nothing runs until `start`. */
export function createAppClient(device: StoreDevice, fetchResponse: typeof fetch = fetch) {
  const { apiUrl, files, system, tokenStorage } = device;
  const persistedStore = createPersistedStore(device.keyValueStorage);
  const { store } = persistedStore;
  const sendHttpRequest = addClockTracking(createRequestSender(apiUrl, fetchResponse), store);

  function setOnline(isOnline: boolean): void {
    const { sync } = store.getState();
    if (isOnline === sync.isOnline) return;
    store.dispatch(updateSyncStatus({ isOnline }));
    // Offline, this starts the retries that detect the network's return.
    if (!sync.isSyncing) void sessionManager.getSession()?.syncLoop.syncNow();
  }

  const sendRequest: SendRequest = async (endpoint, input, options) => {
    try {
      const body = await sendHttpRequest(endpoint, input, options);
      setOnline(true);
      return body;
    } catch (error) {
      const isUnreachable = hasErrorCode(error, 'no_connection');
      if (!hasErrorCode(error, 'request_timeout')) setOnline(!isUnreachable);
      throw error;
    }
  };

  const tokenManager = createTokenManager({
    tokenStorage,
    sendRequest,
    onSessionRevoked: () => void sessionManager.closeRevokedSession(),
  });
  const socket = createSocket(apiUrl, () => tokenManager.getTokens()?.accessToken);
  const services: Services = {
    ...persistedStore,
    device,
    tokenManager,
    socket,
    api: createApiClient({ apiUrl, files, sendRequest, tokenManager }),
    emitEvent: createEventEmitter(socket),
    createId: () => createUuid({ random: system.getRandomBytes(UUID_BYTE_COUNT) }),
  };
  const sessionManager = createSessionManager(services);
  const { getSession, requireSession } = sessionManager;
  const callEndpoint = createEndpointCaller(services);
  trackCrashIdentity(services);

  async function changeOutbox(applyChange: (outbox: Outbox) => Promise<void>): Promise<void> {
    const { outbox, syncLoop, recordsLoaded } = requireSession();
    await recordsLoaded;
    await applyChange(outbox);
    void syncLoop.syncNow();
  }

  return {
    store,
    socket,
    api: services.api,
    emitEvent: services.emitEvent,
    createId: services.createId,
    callEndpoint,
    submitWrite: createWriteSubmitter(services, requireSession),

    /** Loads the stored session. Call it once. */
    start: sessionManager.restoreSession,
    /** Closes the socket and cancels the timers, and leaves storage as it is. */
    stop: () => getSession()?.stopSession(),

    async signIn(credentials: EndpointInput<'login'>): Promise<void> {
      const grant = await callEndpoint('login', { deviceName: system.deviceName, ...credentials });
      await sessionManager.acceptGrant(grant);
    },
    signOut: sessionManager.signOut,

    /** Sends the waiting writes, then pulls. A failure is reported in `state.sync`. */
    syncNow: async () => getSession()?.syncLoop.syncNow(),
    sendUploads: async () => getSession()?.syncLoop.sendUploads(),
    queueUpload: async (source: LocalFile, target: UploadTarget) =>
      queueUpload(requireSession(), source, target),

    retryEntry: (key: string) => changeOutbox((outbox) => outbox.retryEntry(key)),
    editEntry: (key: string, input: unknown) =>
      changeOutbox((outbox) => outbox.editEntry(key, input)),
    discardEntry: (key: string) => changeOutbox((outbox) => outbox.deleteEntries([key])),
  };
}
