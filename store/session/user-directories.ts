import type { LocalPath } from '@/lib/device/local-files';

export const CACHED_FILES_DIRECTORY = 'documents/files';

/** Directories that hold copies of the studio's data. Every sign-out removes them. */
export const USER_DATA_DIRECTORIES: readonly LocalPath[] = [
  CACHED_FILES_DIRECTORY,
  'cache/files',
  'cache/exports',
  'cache/downloads',
  'cache/uploads',
];
