import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/lib/device/native/crash-reporter';
import { scrubCrashEvent } from '@/lib/device/scrub-crash-event';

const DSN = 'http://key@127.0.0.1/1';

test('Sentry is not initialised without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry scrubs events and collects no breadcrumbs', () => {
  createCrashReporter(DSN);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    beforeSend: scrubCrashEvent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

test('only the id and role of a whole user record reach Sentry', () => {
  createCrashReporter(DSN).setUser({ id: 'user-1', role: 'admin', displayName: 'Name' });

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1', role: 'admin' });
});
