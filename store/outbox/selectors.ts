import { createSelector } from '@reduxjs/toolkit';

import type { LocalPath } from '@/lib/device/local-files';
import type { RootState } from '@/store/root-reducer';

import { isBackgroundWrite } from './entry';
import { listSendableEntries } from './send-order';

export type RecordSyncState = 'pending' | 'rejected';

const selectEntries = (state: RootState) => state.outbox.entries;
const selectAcknowledgedKeys = (state: RootState) => state.outbox.acknowledgedKeys;

const selectUnacknowledgedEntries = createSelector(
  [selectEntries, selectAcknowledgedKeys],
  (entries, acknowledgedKeys) => entries.filter((entry) => !acknowledgedKeys[entry.key]),
);

export const selectSendableEntries = createSelector(
  [selectUnacknowledgedEntries],
  listSendableEntries,
);

/** The user's writes and uploads that the server does not have, rejected ones included. */
export const selectUnsentEntries = createSelector([selectUnacknowledgedEntries], (entries) =>
  entries.filter((entry) => !isBackgroundWrite(entry)),
);

export const selectPendingEntries = createSelector([selectUnsentEntries], (entries) =>
  entries.filter((entry) => !entry.rejection),
);

export const selectRejectedEntries = createSelector([selectUnsentEntries], (entries) =>
  entries.filter((entry) => entry.rejection),
);

const selectSyncStatesById = createSelector([selectUnsentEntries], (entries) => {
  const syncStates = new Map<string, RecordSyncState>();
  for (const { changedIds, rejection } of entries) {
    for (const id of changedIds) {
      if (syncStates.get(id) !== 'rejected') syncStates.set(id, rejection ? 'rejected' : 'pending');
    }
  }
  return syncStates;
});

export function selectRecordSyncState(state: RootState, id: string): RecordSyncState | undefined {
  return selectSyncStatesById(state).get(id);
}

const selectUploadsByFileId = createSelector(
  [selectEntries],
  (entries) =>
    new Map(entries.filter((entry) => entry.uploadPath).map((entry) => [entry.input.id, entry])),
);

export function selectUploadCount(state: RootState): number {
  return selectUploadsByFileId(state).size;
}

/** The local copy of a queued file. It is deleted once the replica holds the file's record. */
export function selectUploadPath(state: RootState, fileId: string): LocalPath | undefined {
  return selectUploadsByFileId(state).get(fileId)?.uploadPath;
}

/** The fraction sent, from 0 to 1, or undefined when the file is not queued. */
export function selectUploadProgress(state: RootState, fileId: string): number | undefined {
  const entry = selectUploadsByFileId(state).get(fileId);
  if (!entry) return undefined;
  const { acknowledgedKeys, activeUpload } = state.outbox;
  if (acknowledgedKeys[entry.key]) return 1;
  return activeUpload?.key === entry.key ? activeUpload.fraction : 0;
}
