import { DomainError } from '@traklin/domain/core/domain-error';
import type { ReducedVariant } from '@traklin/domain/files/images';
import type { FileVariant } from '@traklin/domain/files/inputs';

import type { Device } from '@/lib/device/device';
import type { LocalPath } from '@/lib/device/local-files';
import type { reduceImage } from '@/lib/files/reduce-image';
import type { AppClient } from '@/store/app-client';
import { selectUploadPath } from '@/store/outbox/selectors';
import { selectRecord } from '@/store/records/selectors';
import { CACHED_FILES_DIRECTORY } from '@/store/session/user-directories';

const DOWNLOAD_IDLE_TIMEOUT_MS = 20_000;
const VARIANTS_BY_PREFERENCE: FileVariant[] = ['print', 'thumbnail', 'full'];

export type FileCache = ReturnType<typeof createFileCache>;

function getCachePath(fileId: string, variant: FileVariant): LocalPath {
  return `${CACHED_FILES_DIRECTORY}/${fileId}/${variant}`;
}

/** Local copies of the studio's files. A file's bytes never change, so a copy never goes stale. */
export function createFileCache(
  { store, api }: Pick<AppClient, 'store' | 'api'>,
  { apiUrl, files }: Pick<Device, 'apiUrl' | 'files'>,
) {
  const activeDownloads = new Map<LocalPath, Promise<void>>();

  function removeFile(fileId: string): Promise<void> {
    return files.remove(`${CACHED_FILES_DIRECTORY}/${fileId}`);
  }

  async function downloadFile(fileId: string, variant: FileVariant): Promise<void> {
    const path = getCachePath(fileId, variant);
    const url = `${apiUrl}/files/${fileId}?variant=${variant}`;
    const { status, contentType } = await api.sendAuthorized((headers) =>
      files.download({ url, path, headers, timeoutMs: DOWNLOAD_IDLE_TIMEOUT_MS }).catch(() => {
        throw new DomainError('requires_connection', `No response for file ${fileId}`);
      }),
    );
    // The server never answers with HTML; a captive portal does.
    if (contentType?.startsWith('text/html')) {
      await files.remove(path);
      throw new DomainError('requires_connection', `Received HTML for file ${fileId}`);
    }
    // The user may have signed out, or lost access, during the download.
    if (status === 404 || !selectRecord(store.getState(), 'files', fileId)) {
      await files.remove(path);
      throw new DomainError('not_found', `File ${fileId} is not visible`);
    }
    if (status !== 200)
      throw new DomainError('server_error', `Status ${status} for file ${fileId}`);
  }

  async function findLocalPath(fileId: string, variant: FileVariant): Promise<LocalPath | null> {
    const path = selectUploadPath(store.getState(), fileId) ?? getCachePath(fileId, variant);
    return (await files.getSize(path)) === null ? null : path;
  }

  /** Returns the queued upload or the cached copy, which it downloads first when necessary. */
  async function loadFile(fileId: string, variant: FileVariant): Promise<LocalPath> {
    const localPath = await findLocalPath(fileId, variant);
    if (localPath) return localPath;
    if (!store.getState().sync.isOnline) {
      throw new DomainError('requires_connection', `File ${fileId} is not cached`);
    }

    const path = getCachePath(fileId, variant);
    const download =
      activeDownloads.get(path) ??
      downloadFile(fileId, variant).finally(() => activeDownloads.delete(path));
    activeDownloads.set(path, download);
    await download;
    return path;
  }

  /** Falls back to any cached variant, and returns null when there is none. */
  async function loadImage(fileId: string, variant: FileVariant): Promise<LocalPath | null> {
    let path = await loadFile(fileId, variant).catch(() => null);
    for (const otherVariant of VARIANTS_BY_PREFERENCE)
      path ??= await findLocalPath(fileId, otherVariant);
    return path;
  }

  async function loadImageUri(fileId: string, variant: FileVariant): Promise<string | null> {
    const path = await loadImage(fileId, variant);
    return path && files.getUri(path);
  }

  async function readJpegDataUri(path: LocalPath): Promise<string> {
    return `data:image/jpeg;base64,${await files.readBase64(path)}`;
  }

  /** A larger copy, such as a queued upload, goes through `reduce` and is never read whole. */
  async function readImageDataUri(
    fileId: string,
    variant: ReducedVariant,
    reduce: typeof reduceImage,
  ): Promise<string | null> {
    const variantPath = getCachePath(fileId, variant);
    // The copy is usually cached, so reading it at once halves the calls to the file system.
    const cachedDataUri = await readJpegDataUri(variantPath).catch(() => null);
    if (cachedDataUri) return cachedDataUri;

    const path = await loadImage(fileId, variant);
    if (!path) return null;
    if (path === variantPath || path === getCachePath(fileId, 'thumbnail')) {
      return readJpegDataUri(path);
    }
    const uri = await files.getUri(path);
    const mime = selectRecord(store.getState(), 'files', fileId)?.mime;
    return uri && mime ? reduce({ uri, mime }, variant) : null;
  }

  return { loadFile, loadImageUri, readImageDataUri, removeFile };
}
