import { Asset } from 'expo-asset';
import * as idb from 'idb-keyval';

import type { LocalFiles, LocalPath } from '@/lib/device/local-files';

import { sendTransfer } from './transfer';

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in IndexedDB, so that queued uploads survive a reload. */
export function createLocalFiles(deviceName: string): LocalFiles {
  const store = idb.createStore(`${deviceName}:files`, 'files');
  const objectUrls = new Map<string, string>();

  async function readBlob(path: LocalPath): Promise<Blob> {
    const blob = await idb.get<Blob>(path, store);
    if (!blob) throw new Error(`File ${path} does not exist`);
    return blob;
  }

  async function writeBlob(path: LocalPath, blob: Blob): Promise<void> {
    await idb.set(path, blob, store);
    objectUrls.delete(path);
  }

  return {
    copyFromUri: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    readBase64: async (path) => encodeBase64(await readBlob(path)),
    readAssetBase64: async (assetModule) =>
      encodeBase64(await fetchBlob(Asset.fromModule(assetModule).uri)),
    getSize: async (path) => (await idb.get<Blob>(path, store))?.size ?? null,

    async getUri(path) {
      const blob = await idb.get<Blob>(path, store);
      if (!blob) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },

    async remove(path) {
      const storedPaths = await idb.keys<string>(store);
      const matchingPaths = storedPaths.filter((stored) => `${stored}/`.startsWith(`${path}/`));
      await idb.delMany(matchingPaths, store);
    },

    async download(request) {
      const { status, body } = await sendTransfer(request);
      if (status === 200) await writeBlob(request.path, body);
      return { status, contentType: body.type || null };
    },

    async upload(request) {
      const formData = new FormData();
      for (const [name, value] of Object.entries(request.fields)) formData.append(name, value);
      formData.append('file', new Blob([await readBlob(request.path)], { type: request.mimeType }));
      const { status, body } = await sendTransfer(request, formData);
      return { status, body: await body.text() };
    },
  };
}
