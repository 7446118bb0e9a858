import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as FileSystem from 'expo-file-system/legacy';

import type { LocalFiles, LocalPath } from '../local-files';
import { getFileUri, prepareFileUri } from './file-uris';
import { downloadFile, uploadFile } from './transfers';

async function getSize(path: LocalPath): Promise<number | null> {
  const info = await FileSystem.getInfoAsync(getFileUri(path));
  return info.exists ? info.size : null;
}

export const localFiles: LocalFiles = {
  async copyFromUri(sourceUri, path) {
    await FileSystem.copyAsync({ from: sourceUri, to: await prepareFileUri(path) });
  },
  async writeBytes(path, bytes) {
    const file = new File(await prepareFileUri(path));
    file.create({ overwrite: true });
    file.write(bytes);
  },
  readBase64: (path) => FileSystem.readAsStringAsync(getFileUri(path), { encoding: 'base64' }),
  async readAssetBase64(assetModule) {
    // In an Android release an asset is a resource, which `downloadAsync` copies to a file.
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`Asset ${name} has no local file`);
    return FileSystem.readAsStringAsync(localUri, { encoding: 'base64' });
  },
  getSize,
  getUri: async (path) => ((await getSize(path)) === null ? null : getFileUri(path)),
  remove: (path) => FileSystem.deleteAsync(getFileUri(path), { idempotent: true }),
  download: downloadFile,
  upload: uploadFile,
};
