import {
  selectRecordSyncState,
  selectUnsentEntries,
  type RecordSyncState,
} from '@/store/outbox/selectors';

import { useStoreSelector } from './use-store-selector';

/** False when the latest request did not reach the server. */
export function useIsOnline(): boolean {
  return useStoreSelector((state) => state.sync.isOnline);
}

/** The number of writes and uploads that a sign-out would discard. */
export function useUnsentCount(): number {
  return useStoreSelector((state) => selectUnsentEntries(state).length);
}

export function useRecordSyncState(recordId: string): RecordSyncState | undefined {
  return useStoreSelector((state) => selectRecordSyncState(state, recordId));
}
