/**
 * A path relative to the app's container, whose absolute location changes with each iOS update.
 * The system may delete anything under `cache/`; `documents/` is durable.
 */
export type LocalPath = `${'documents' | 'cache'}/${string}`;

interface TransferRequest {
  url: string;
  path: LocalPath;
  headers: Record<string, string>;
  /** The transfer rejects after this long without progress. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export type DownloadRequest = TransferRequest;

export interface UploadRequest extends TransferRequest {
  mimeType: string;
  /** Text parts, sent before the part named `file`, whose own file name is not meaningful. */
  fields: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface LocalFiles {
  /** `sourceUri` comes from the camera, a picker, the image manipulator or `getUri`. */
  copyFromUri(sourceUri: string, path: LocalPath): Promise<void>;
  writeBytes(path: LocalPath, bytes: Uint8Array): Promise<void>;
  /** Rejects when the file does not exist. */
  readBase64(path: LocalPath): Promise<string>;
  /** `assetModule` is an imported asset, such as a font from `@expo-google-fonts`. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** The size in bytes, or null when the file does not exist. */
  getSize(path: LocalPath): Promise<number | null>;
  /** A URI for expo-image, valid until the app restarts, or null when the file does not exist. */
  getUri(path: LocalPath): Promise<string | null>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: LocalPath): Promise<void>;
  /** GET. Writes `path` only for a complete 200 response; rejects only when there is no response. */
  download(request: DownloadRequest): Promise<{ status: number; contentType: string | null }>;
  /** Multipart POST. Resolves for any HTTP status; rejects only when there is no response. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}
