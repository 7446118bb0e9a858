import { createNativeDevice } from '@/lib/device/native/native-device';
import { startApp } from '@/start';

import { consoleCrashReporter } from '../console-crash-reporter';
import { createLocalPush } from './push';

startApp({
  ...createNativeDevice({ apiUrl: process.env.EXPO_PUBLIC_API_URL }),
  push: createLocalPush(),
  crashReporter: consoleCrashReporter,
});
