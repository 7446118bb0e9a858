import { createAction, type Action } from '@reduxjs/toolkit';
import type { RecordKind } from '@traklin/domain/records';

import type { Tables } from '@/store/records/table';

/** The server's records as of `cursor`. Its fields change, and are stored, together. */
export interface ReplicaSnapshot {
  userId: string | null;
  /** Null until the first sync has finished. */
  cursor: string | null;
  syncedAt: string | null;
  tables: Tables;
  /** Kinds that are in storage but not yet in `tables`. */
  unloadedKinds: readonly RecordKind[];
}

export interface ReplicaState {
  snapshot: ReplicaSnapshot;
}

const initialState: ReplicaState = {
  snapshot: { userId: null, cursor: null, syncedAt: null, tables: {}, unloadedKinds: [] },
};

export const commitPull =
  createAction<Omit<ReplicaSnapshot, 'unloadedKinds'>>('replica/commitPull');
export const addDeferredTables = createAction<Tables>('replica/addDeferredTables');
export const clearReplica = createAction('replica/clear');

/** Written without createSlice, whose Immer would traverse and freeze every record. */
export function reduceReplica(state = initialState, action: Action): ReplicaState {
  if (commitPull.match(action)) return { snapshot: { ...state.snapshot, ...action.payload } };
  if (clearReplica.match(action)) return initialState;
  if (addDeferredTables.match(action)) {
    const tables = { ...state.snapshot.tables, ...action.payload };
    return { snapshot: { ...state.snapshot, tables, unloadedKinds: [] } };
  }
  return state;
}
