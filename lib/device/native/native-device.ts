import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '../device';
import { callMedia } from './call-media';
import { createCrashReporter } from './crash-reporter';
import { dateTimePicker } from './date-time-picker';
import { DocumentPreview } from './document-preview';
import { localFiles } from './local-files';
import { printer } from './printer';
import { screenLock } from './screen-lock';
import { incomingShares, shareSheet } from './sharing';
import { createSystem } from './system';
import { tokenStorage } from './token-storage';

interface NativeSettings {
  apiUrl: string | undefined;
  sentryDsn?: string;
}

export function createNativeDevice(settings: NativeSettings): Device {
  if (!settings.apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  const apiUrl = settings.apiUrl.replace(/\/+$/, '');

  return {
    apiUrl,
    crashReporter: createCrashReporter(settings.sentryDsn),
    system: createSystem(apiUrl),
    tokenStorage,
    keyValueStorage: AsyncStorage,
    files: localFiles,
    printer,
    DocumentPreview,
    shareSheet,
    incomingShares,
    screenLock,
    dateTimePicker,
    callMedia,
  };
}
