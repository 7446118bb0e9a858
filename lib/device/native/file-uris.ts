import * as FileSystem from 'expo-file-system/legacy';

import type { LocalPath } from '../local-files';

export function getFileUri(path: LocalPath): string {
  const [root, ...segments] = path.split('/');
  const rootUri = root === 'documents' ? FileSystem.documentDirectory : FileSystem.cacheDirectory;
  return rootUri + segments.map(encodeURIComponent).join('/');
}

/** Creates the parent directories of `path` and returns its URI. */
export async function prepareFileUri(path: LocalPath): Promise<string> {
  const uri = getFileUri(path);
  await FileSystem.makeDirectoryAsync(uri.slice(0, uri.lastIndexOf('/')), { intermediates: true });
  return uri;
}
