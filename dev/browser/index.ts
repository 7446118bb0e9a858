import { startApp } from '@/start';

import { consoleCrashReporter } from '../console-crash-reporter';
import { exposeAutomation } from './automation';
import { callMedia } from './call-media';
import { dateTimePicker } from './date-time-picker';
import { mountDevicePanel } from './device-panel';
import { DocumentPreview } from './document-preview';
import { createLocalFiles } from './local-files';
import { readPageSettings, takeQueryParameter } from './page-settings';
import { createPrinter } from './printer';
import { push } from './push';
import { screenLock } from './screen-lock';
import { createShareSheet, incomingShares, receiveSharedText } from './sharing';
import { createKeyValueStorage, createTokenStorage } from './storage';
import { createSystem } from './system';
import { mountSystemStyles } from './system-styles';

const { apiUrl, printServerUrl, deviceName } = readPageSettings();
const files = createLocalFiles(deviceName);
const keyValueStorage = createKeyValueStorage(deviceName);

const sharedText = takeQueryParameter('share');
if (sharedText) receiveSharedText(sharedText);

mountSystemStyles();
mountDevicePanel(deviceName);
exposeAutomation(keyValueStorage);

startApp({
  apiUrl,
  system: createSystem(deviceName),
  tokenStorage: createTokenStorage(deviceName),
  keyValueStorage,
  files,
  printer: createPrinter(printServerUrl, files),
  DocumentPreview,
  shareSheet: createShareSheet(files),
  incomingShares,
  screenLock,
  dateTimePicker,
  callMedia,
  push,
  crashReporter: consoleCrashReporter,
});
