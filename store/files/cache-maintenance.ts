import { isImage } from '@traklin/domain/files/images';
import type { StoredFile } from '@traklin/domain/files/records';

import { coalesceCalls } from '@/lib/async/coalesce-calls';
import type { AppClient } from '@/store/app-client';
import { selectUploadPath } from '@/store/outbox/selectors';
import { selectRecord, selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

import type { FileCache } from './file-cache';

function isNeededOffline(state: RootState, file: StoredFile): boolean {
  if (!isImage(file) || file.messageId || selectUploadPath(state, file.id)) return false;
  const isLogo = file.projectId === null;
  return isLogo || selectRecord(state, 'projects', file.projectId)?.status === 'active';
}

/**
 * Returns a function that deletes the copies of files whose records are gone, and downloads the
 * logo and the thumbnails of active projects.
 */
export function createCacheUpdater(store: AppClient['store'], cache: FileCache) {
  const knownIds = new Set<string>();
  const prefetchedIds = new Set<string>();

  async function removeOrphanedCopies(): Promise<void> {
    const state = store.getState();
    for (const { id } of selectRecords(state, 'files')) knownIds.add(id);
    for (const fileId of knownIds) {
      if (selectRecord(state, 'files', fileId)) continue;
      await cache.removeFile(fileId);
      knownIds.delete(fileId);
      prefetchedIds.delete(fileId);
    }
  }

  async function prefetchImages(): Promise<void> {
    for (const file of selectRecords(store.getState(), 'files')) {
      if (!store.getState().sync.isOnline) return;
      if (prefetchedIds.has(file.id) || !isNeededOffline(store.getState(), file)) continue;
      const variant = file.projectId ? 'thumbnail' : 'print';
      // A failed download is repeated by the next update.
      const path = await cache.loadFile(file.id, variant).catch(() => null);
      if (path) prefetchedIds.add(file.id);
    }
  }

  return coalesceCalls(async () => {
    await removeOrphanedCopies();
    await prefetchImages();
  });
}
