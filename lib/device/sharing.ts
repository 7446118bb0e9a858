import type { LocalPath } from './local-files';
import type { Unsubscribe } from './system';

export interface ShareRequest {
  /** The last segment is the file name that the recipient sees. */
  path: LocalPath;
  mimeType: string;
  /** The heading of Android's chooser. */
  title: string;
}

export interface ShareSheet {
  /**
   * Rejects when the sheet cannot open. On iOS it may never resolve, and no platform reports
   * whether the file was sent, so no busy state may wait for it.
   */
  shareFile(request: ShareRequest): Promise<void>;
  /** Opens the file in a viewer on Android. Without one, and on iOS, it is `shareFile`. */
  openFile(request: ShareRequest): Promise<void>;
}

export interface IncomingShares {
  /** The link or text that another app shared, which stays until `clearSharedText`. */
  getSharedText(): string | null;
  clearSharedText(): void;
  /** Fires when the result of `getSharedText` may have changed. */
  onChange(listener: () => void): Unsubscribe;
}
