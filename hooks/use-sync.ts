import { useState } from 'react';

import {
  selectRecordSyncState,
  selectUnsentEntries,
  type RecordSyncState,
} from '@/store/outbox/selectors';

import { useAppClient } from './use-app-client';
import { useStoreSelector } from './use-store-selector';

/** False when the latest request did not reach the server. */
export function useIsOnline(): boolean {
  return useStoreSelector((state) => state.sync.isOnline);
}

/** Returns the props of a RefreshControl that syncs. */
export function usePullToRefresh() {
  const { syncNow } = useAppClient();
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh(): void {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh: handleRefresh };
}

/** The number of writes and uploads that a sign-out would discard. */
export function useUnsentCount(): number {
  return useStoreSelector((state) => selectUnsentEntries(state).length);
}

export function useRecordSyncState(recordId: string): RecordSyncState | undefined {
  return useStoreSelector((state) => selectRecordSyncState(state, recordId));
}
