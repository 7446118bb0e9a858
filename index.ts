import { createNativeDevice } from '@/lib/device/native/native-device';
import { startApp } from '@/start';

startApp(
  createNativeDevice({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
);
