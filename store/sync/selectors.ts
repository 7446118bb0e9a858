import { selectPendingEntries, selectRejectedEntries } from '@/store/outbox/selectors';
import type { RootState } from '@/store/root-reducer';

export type SyncSummary =
  'storageFull' | 'rejected' | 'offline' | 'failed' | 'pending' | 'syncing' | 'synced';

/** The most urgent fact about sync. */
export function selectSyncSummary(state: RootState): SyncSummary {
  const { isStorageFull, isOnline, errorCode, isSyncing } = state.sync;
  if (isStorageFull) return 'storageFull';
  if (selectRejectedEntries(state).length > 0) return 'rejected';
  if (!isOnline) return 'offline';
  // `no_connection` while online is left from the previous sync, and the next one is under way.
  if (errorCode && errorCode !== 'no_connection') return 'failed';
  if (selectPendingEntries(state).length > 0) return 'pending';
  return isSyncing ? 'syncing' : 'synced';
}
