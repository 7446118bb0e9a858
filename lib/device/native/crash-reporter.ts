import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crash-reporter';
import { scrubCrashEvent } from '../scrub-crash-event';

/** Without a `dsn` Sentry is not initialised, and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: scrubCrashEvent,
      // Native crashes bypass `beforeSend`, so the native SDKs must not collect these at all.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableCaptureFailedRequests: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
    });
  }

  return {
    setUser: (user) => Sentry.setUser(user && { id: user.id, role: user.role }),
    captureError: (error) => void Sentry.captureException(error),
  };
}
