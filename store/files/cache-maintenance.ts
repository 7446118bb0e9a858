import { isImage } from '@traklin/domain/files/images';
import { shallowEqual } from 'react-redux';

import { hasErrorCode } from '@/lib/api/errors';
import { coalesceCalls } from '@/lib/async/coalesce-calls';
import { selectUploadCount, selectUploadPath } from '@/store/outbox/selectors';
import type { AppStore } from '@/store/persisted-store';
import { selectAreRecordsLoaded, selectRecord, selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

import type { FileCache } from './file-cache';

function isNeededOffline(state: RootState, fileId: string): boolean {
  const file = selectRecord(state, 'files', fileId);
  if (!file || !isImage(file) || file.messageId || selectUploadPath(state, fileId)) return false;
  const isLogo = file.projectId === null;
  return isLogo || selectRecord(state, 'projects', file.projectId)?.status === 'active';
}

/** The cache is updated whenever one of these values changes. */
function selectCacheInputs(state: RootState): unknown[] {
  if (!selectAreRecordsLoaded(state)) return [];
  return [
    selectRecords(state, 'files'),
    selectRecords(state, 'projects'),
    selectUploadCount(state),
    state.sync.isOnline,
  ];
}

/**
 * Deletes the copies of files whose records are gone, and downloads the logo and the thumbnails of
 * active projects, as the store changes. Returns the function that unsubscribes.
 */
export function startCacheMaintenance(store: AppStore, cache: FileCache): () => void {
  const knownIds = new Set<string>();
  const prefetchedIds = new Set<string>();
  let cacheInputs: unknown[] = [];

  function removeOrphanedCopies(state: RootState): void {
    for (const { id } of selectRecords(state, 'files')) knownIds.add(id);
    for (const fileId of knownIds) {
      if (selectRecord(state, 'files', fileId)) continue;
      knownIds.delete(fileId);
      prefetchedIds.delete(fileId);
      void cache.removeFile(fileId);
    }
  }

  const prefetchImages = coalesceCalls(async () => {
    for (const { id, projectId } of selectRecords(store.getState(), 'files')) {
      if (prefetchedIds.has(id) || !isNeededOffline(store.getState(), id)) continue;
      try {
        await cache.loadFile(id, projectId ? 'thumbnail' : 'print');
        prefetchedIds.add(id);
      } catch (error) {
        // The next update repeats a failed download. Without a network, the rest would fail too.
        if (hasErrorCode(error, 'requires_connection')) return;
      }
    }
  });

  function updateCache(): void {
    const state = store.getState();
    const previousInputs = cacheInputs;
    cacheInputs = selectCacheInputs(state);
    if (shallowEqual(cacheInputs, previousInputs)) return;
    removeOrphanedCopies(state);
    void prefetchImages();
  }

  updateCache();
  return store.subscribe(updateCache);
}
