// Only the legacy API reports upload progress and a download's HTTP status.
import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system/legacy';

import { runWithIdleTimeout } from '../idle-timeout';
import type { DownloadRequest, UploadRequest } from '../local-files';
import { getFileUri, prepareFileUri } from './file-uris';

/** iOS's default, a background session, waits for a network instead of failing. */
const sessionType = FileSystem.FileSystemSessionType.FOREGROUND;

export async function downloadFile(request: DownloadRequest) {
  // The library writes error bodies and partial content to its target, so `path` is written last.
  const temporaryUri = await prepareFileUri(`cache/downloads/${randomUUID()}`);

  try {
    const response = await runWithIdleTimeout(request, (resetTimeout) => {
      const task = FileSystem.createDownloadResumable(
        request.url,
        temporaryUri,
        { headers: request.headers, sessionType },
        resetTimeout,
      );
      const cancelTask = () => task.cancelAsync();
      // A finished download keeps its progress listener until it is cancelled.
      return { result: task.downloadAsync().finally(cancelTask), cancel: cancelTask };
    });
    if (!response) throw new Error(`No response from ${request.url}`);

    if (response.status === 200) {
      await FileSystem.moveAsync({ from: temporaryUri, to: await prepareFileUri(request.path) });
    }
    const contentType = new Headers(response.headers).get('Content-Type');
    return { status: response.status, contentType };
  } finally {
    await FileSystem.deleteAsync(temporaryUri, { idempotent: true });
  }
}

export async function uploadFile(request: UploadRequest) {
  const options = {
    uploadType: FileSystem.FileSystemUploadType.MULTIPART,
    fieldName: 'file',
    mimeType: request.mimeType,
    parameters: request.fields,
    headers: request.headers,
    sessionType,
  };

  try {
    const response = await runWithIdleTimeout(request, (resetTimeout) => {
      const fileUri = getFileUri(request.path);
      const task = FileSystem.createUploadTask(request.url, fileUri, options, (progress) => {
        resetTimeout();
        request.onProgress?.(progress.totalBytesSent / progress.totalBytesExpectedToSend);
      });
      const cancelTask = () => task.cancelAsync();
      // A failed upload keeps its progress listener until it is cancelled.
      return { result: task.uploadAsync().finally(cancelTask), cancel: cancelTask };
    });
    if (!response) throw new Error(`No response from ${request.url}`);
    return { status: response.status, body: response.body };
  } finally {
    // On iOS the library copies the multipart body to this path and never deletes it.
    const bodyUri = getFileUri(`cache/uploads/${request.path.split('/').pop()}`);
    await FileSystem.deleteAsync(bodyUri, { idempotent: true });
  }
}
