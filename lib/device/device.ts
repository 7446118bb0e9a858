import type { CallMedia } from './call-media';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePicker } from './date-time-picker';
import type { LocalFiles } from './local-files';
import type { DocumentPreview, Printer } from './printer';
import type { Push } from './push';
import type { ScreenLock } from './screen-lock';
import type { IncomingShares, ShareSheet } from './sharing';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { System } from './system';

/** Every platform capability that the app uses. An entry point passes one to `startApp`. */
export interface Device {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  system: System;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  files: LocalFiles;
  printer: Printer;
  DocumentPreview: DocumentPreview;
  shareSheet: ShareSheet;
  incomingShares: IncomingShares;
  screenLock: ScreenLock;
  dateTimePicker: DateTimePicker;
  callMedia: CallMedia;
  /** Absent in production, which has no push vendor. */
  push?: Push;
  crashReporter: CrashReporter;
}
