import type { ItemStatus } from '@traklin/domain/items/records';

import { useAppStore } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { selectUploadPath } from '@/store/outbox/selectors';
import { selectRecord } from '@/store/records/selectors';
import { getServerNow } from '@/store/sync/server-clock';

/** Returns a function that moves an item to a status, dated at the time of the call. */
export function useSubmitStatus() {
  const store = useAppStore();
  const submitWrite = useWrite();

  return function submitStatus(id: string, status: ItemStatus) {
    const state = store.getState();
    const imageFileId = selectRecord(state, 'items', id)?.imageFileId;
    const hasQueuedImage = Boolean(imageFileId && selectUploadPath(state, imageFileId));
    return submitWrite('setItemStage', { id, status, at: getServerNow(state), hasQueuedImage });
  };
}
