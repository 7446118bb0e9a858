import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import type { KeyValueStorage } from '@/lib/device/storage';

import { createReplicaStorage, type ReplicaStorage } from './replica/replica-storage';
import { createRootReducer, type RootState } from './root-reducer';
import { updateSyncStatus } from './sync/slice';

export type AppStore = Store<RootState>;

export interface PersistedStore {
  store: AppStore;
  loadTable: ReplicaStorage['loadTable'];
  /** Loads the preferences and the replica's small kinds. */
  rehydrateStore(): Promise<void>;
  /** Writes the latest changes now. Resolves with false when a write failed. */
  flushStore(): Promise<boolean>;
}

export function createPersistedStore(keyValueStorage: KeyValueStorage): PersistedStore {
  const replicaStorage = createReplicaStorage(keyValueStorage);
  let persistor: Persistor | undefined;
  let failedWriteCount = 0;

  const store: AppStore = configureStore({
    reducer: createRootReducer({
      keyValueStorage,
      replicaStorage,
      onWriteFailure() {
        failedWriteCount += 1;
        store.dispatch(updateSyncStatus({ isStorageFull: true }));
      },
    }),
    // The development checks and tools traverse every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  return {
    store,
    loadTable: replicaStorage.loadTable,
    rehydrateStore: () =>
      new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      }),
    async flushStore() {
      // redux-persist resolves `flush` even when the write failed.
      const previousFailedCount = failedWriteCount;
      await persistor?.flush();
      const isSaved = failedWriteCount === previousFailedCount;
      if (isSaved) store.dispatch(updateSyncStatus({ isStorageFull: false }));
      return isSaved;
    },
  };
}
