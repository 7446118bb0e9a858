import type { StoredFile } from '@traklin/domain/files/records';

import { useAction } from '@/hooks/use-action';
import { useDevice } from '@/hooks/use-device';
import type { LocalPath } from '@/lib/device/local-files';
import type { ShareSheet } from '@/lib/device/sharing';
import { sanitizeFileName } from '@/lib/files/file-name';

import { useFileCache } from './use-file-cache';

export function useShareFile(file: StoredFile) {
  const { files, shareSheet } = useDevice();
  const cache = useFileCache();
  const copyAction = useAction();
  // The sheet may never report that it closed, so it has an action of its own, without a spinner.
  const sheetAction = useAction();
  // Other apps take the file's name from its path.
  const path: LocalPath = `cache/files/${file.id}/${sanitizeFileName(file.name)}`;

  async function copyToNamedPath(): Promise<void> {
    const uri = await files.getUri(await cache.loadFile(file.id, 'full'));
    if (!uri) throw new Error(`The local copy of file ${file.id} is missing`);
    await files.copyFromUri(uri, path);
  }

  async function sendFile(send: ShareSheet['shareFile']): Promise<void> {
    if (!(await copyAction.runAction(copyToNamedPath))) return;
    await sheetAction.runAction(() => send({ path, mimeType: file.mime, title: file.name }));
  }

  return {
    shareFile: () => sendFile(shareSheet.shareFile),
    openFile: () => sendFile(shareSheet.openFile),
    isPreparing: copyAction.isPending,
  };
}
