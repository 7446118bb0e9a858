import { combineReducers, type Action, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/lib/device/storage';

import { outboxSlice } from './outbox/slice';
import { preferencesSlice } from './preferences/slice';
import { launchFiguresSlice } from './projects/launch-figures';
import { createEmptyOverlay, updateOverlay, type Overlay } from './records/overlay';
import { clearReplica, reduceReplica, type ReplicaState } from './replica/reducer';
import type { ReplicaStorage } from './replica/replica-storage';
import { sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';

const PREFERENCES_FORMAT_VERSION = 1;
/** When redux-persist's rehydration timeout expires, it overwrites storage with empty state. */
const NO_TIMEOUT = 0;

interface PersistenceOptions {
  keyValueStorage: KeyValueStorage;
  replicaStorage: ReplicaStorage;
  onWriteFailure(): void;
}

function createReplicaEngine(replicaStorage: ReplicaStorage): Storage {
  return {
    async getItem(): Promise<ReplicaState | null> {
      const snapshot = await replicaStorage.loadSnapshot();
      return snapshot && { snapshot };
    },
    setItem: (_key, state: ReplicaState) => replicaStorage.saveSnapshot(state.snapshot),
    removeItem: replicaStorage.removeSnapshot,
  };
}

function combineSlices({ keyValueStorage, replicaStorage, onWriteFailure }: PersistenceOptions) {
  const sharedConfig = { timeout: NO_TIMEOUT, writeFailHandler: onWriteFailure };
  const preferencesConfig = {
    ...sharedConfig,
    key: 'preferences',
    version: PREFERENCES_FORMAT_VERSION,
    storage: keyValueStorage,
  };
  const launchFiguresConfig = { ...sharedConfig, key: 'launch-figures', storage: keyValueStorage };
  const replicaConfig = {
    ...sharedConfig,
    key: 'replica',
    storage: createReplicaEngine(replicaStorage),
    serialize: false,
    deserialize: false,
  };
  return combineReducers({
    session: sessionSlice.reducer,
    preferences: persistReducer(preferencesConfig, preferencesSlice.reducer),
    replica: persistReducer(replicaConfig, reduceReplica),
    launchFigures: persistReducer(launchFiguresConfig, launchFiguresSlice.reducer),
    outbox: outboxSlice.reducer,
    sync: syncSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof combineSlices>> & { overlay: Overlay };

/** Runs the slices' reducers, then derives the overlay from their result. */
export function createRootReducer(options: PersistenceOptions): Reducer<RootState> {
  const reduceSlices = combineSlices(options);

  return (state: RootState | undefined, action: Action) => {
    if (!state) return { ...reduceSlices(undefined, action), overlay: createEmptyOverlay() };

    const { overlay: previousOverlay, ...previousSlices } = state;
    const slices = reduceSlices(previousSlices, action);
    if (slices === previousSlices) return state;

    // The indexes of the previous overlay would keep a cleared replica in memory.
    const baseOverlay = clearReplica.match(action) ? createEmptyOverlay() : previousOverlay;
    const overlay = updateOverlay(baseOverlay, {
      replicaTables: slices.replica.snapshot.tables,
      entries: slices.outbox.entries,
      account: slices.session.account,
    });
    return { ...slices, overlay };
  };
}
