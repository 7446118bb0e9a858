import { runWithIdleTimeout } from '@/lib/device/idle-timeout';
import type { DownloadRequest, UploadRequest } from '@/lib/device/local-files';

type TransferOptions = DownloadRequest & Pick<UploadRequest, 'onProgress'>;

/** Sends a GET, or a POST of `formData`. `fetch` cannot report upload progress. */
export function sendTransfer(
  { url, headers, timeoutMs, signal, onProgress }: TransferOptions,
  formData?: FormData,
): Promise<{ status: number; body: Blob }> {
  return runWithIdleTimeout({ timeoutMs, signal }, (resetTimeout) => {
    const request = new XMLHttpRequest();
    request.open(formData ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.onprogress = resetTimeout;
    request.upload.onprogress = ({ loaded, total }) => {
      resetTimeout();
      onProgress?.(loaded / total);
    };

    const result = new Promise<{ status: number; body: Blob }>((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.response });
      request.onerror = () => reject(new Error(`No response from ${url}`));
    });
    request.send(formData);
    return { result, cancel: async () => request.abort() };
  });
}
