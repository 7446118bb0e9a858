import { createOutbox, type Outbox } from '@/store/outbox/outbox';
import { appendEntries } from '@/store/outbox/slice';
import type { Tables } from '@/store/records/table';
import { addDeferredTables, clearReplica } from '@/store/replica/reducer';
import type { Services, SessionContext } from '@/store/services';
import { createSyncLoop, type SyncLoop } from '@/store/sync/sync-loop';
import { connectSocket, subscribeToDevice } from '@/store/sync/sync-triggers';

import type { Account } from './slice';

/** What exists from one sign-in or launch to the next sign-out. */
export interface ActiveSession {
  context: SessionContext;
  outbox: Outbox;
  syncLoop: SyncLoop;
  /** Resolves once the whole stored replica is in memory. Rules and pulls wait for it. */
  recordsLoaded: Promise<void>;
  stopSession(): void;
}

async function loadDeferredKinds({ store, device, loadTable, signal }: SessionContext) {
  const { unloadedKinds } = store.getState().replica.snapshot;
  if (unloadedKinds.length === 0) return;
  try {
    let tables: Tables = {};
    for (const kind of unloadedKinds) tables = { ...tables, [kind]: await loadTable(kind) };
    if (!signal.aborted) store.dispatch(addDeferredTables(tables));
  } catch (error) {
    // Without a cursor, the next pull fetches everything again.
    device.crashReporter.captureError(error);
    if (!signal.aborted) store.dispatch(clearReplica());
  }
}

export async function openSession(services: Services, account: Account): Promise<ActiveSession> {
  const { store } = services;
  const controller = new AbortController();
  const context = { ...services, account, signal: controller.signal };
  const outbox = createOutbox(context);

  if (store.getState().replica.snapshot.userId !== account.user.id) store.dispatch(clearReplica());
  store.dispatch(appendEntries(await outbox.loadEntries()));

  const recordsLoaded = loadDeferredKinds(context);
  const syncLoop = createSyncLoop(context, outbox, recordsLoaded);
  connectSocket(context, syncLoop);
  subscribeToDevice(context, syncLoop);
  void syncLoop.syncNow();
  return { context, outbox, syncLoop, recordsLoaded, stopSession: () => controller.abort() };
}
