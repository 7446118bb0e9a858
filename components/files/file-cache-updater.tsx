import { useEffect } from 'react';

import { useFileCache } from '@/hooks/files/use-file-cache';
import { useAppStore } from '@/hooks/use-store-selector';
import { startCacheMaintenance } from '@/store/files/cache-maintenance';

/** Keeps the file cache consistent with the records. Renders nothing. */
export function FileCacheUpdater() {
  const store = useAppStore();
  const cache = useFileCache();
  useEffect(() => startCacheMaintenance(store, cache), [store, cache]);
  return null;
}
