import { weakMapMemoize } from '@reduxjs/toolkit';

import { useAppClient } from '@/hooks/use-app-client';
import { useDevice } from '@/hooks/use-device';
import { createFileCache, type FileCache } from '@/store/files/file-cache';

const getFileCache = weakMapMemoize(createFileCache);

export function useFileCache(): FileCache {
  return getFileCache(useAppClient(), useDevice());
}
