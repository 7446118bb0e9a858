import { useEffect, useState } from 'react';

import { useFileCache } from '@/hooks/files/use-file-cache';
import { useAreRecordsLoaded, useRecords } from '@/hooks/use-records';
import { useAppStore } from '@/hooks/use-store-selector';
import { useIsOnline } from '@/hooks/use-sync';
import { createCacheUpdater } from '@/store/files/cache-maintenance';

/** Keeps the file cache in step with the records. Renders nothing. */
export function FileCacheUpdater() {
  const store = useAppStore();
  const cache = useFileCache();
  const [updateCache] = useState(() => createCacheUpdater(store, cache));
  const files = useRecords('files');
  const projects = useRecords('projects');
  const areRecordsLoaded = useAreRecordsLoaded();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (areRecordsLoaded) void updateCache();
  }, [updateCache, areRecordsLoaded, files, projects, isOnline]);

  return null;
}
