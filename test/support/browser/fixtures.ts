import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import type { Studio } from '@traklin/domain/account/records';
import type { Language } from '@traklin/domain/account/session';

import {
  getPhoneContextOptions,
  openBrowserDevice,
  type BrowserDevice,
} from '../../../dev/automation/browser-device';
import type { Credentials } from '../../../dev/sample/api-user';
import { createBrowserMiddleware } from '../../../dev/server/browser-middleware';
import { createPdfPrinter } from '../../../dev/server/pdf-printer';
import { startTestServer } from '../server';

export { expect };

const LOAD_TIMEOUT_MS = 60_000;
const ACTION_TIMEOUT_MS = 15_000;

type TestServer = Awaited<ReturnType<typeof startTestServer>>;
type DeviceOptions = BrowserContextOptions & { language?: Language; name?: string };

interface WorkerFixtures {
  serverOptions: Parameters<typeof startTestServer>[0];
  server: TestServer;
}

interface TestFixtures {
  studioFields: Partial<Studio>;
  studio: Awaited<ReturnType<TestServer['createStudio']>>;
  /** Opens the app in a new browser context, signed in as `user` unless it is null. */
  openDevice(user: Credentials | null, options?: DeviceOptions): Promise<BrowserDevice>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, provide) => {
      const printer = createPdfPrinter();
      const server = await startTestServer({
        ...serverOptions,
        adapters: { middleware: createBrowserMiddleware(printer), ...serverOptions.adapters },
      });
      await provide(server);
      await Promise.all([server.stop(), printer.close()]);
    },
    { scope: 'worker' },
  ],

  studioFields: [{}, { option: true }],
  studio: async ({ server, studioFields }, provide) =>
    provide(await server.createStudio(studioFields)),

  async openDevice({ browser, server, studio }, provide) {
    const contexts = [];
    const devices = [];

    await provide(
      async (user, { language = 'en', name = 'Test phone', ...contextOptions } = {}) => {
        const context = await browser.newContext({
          ...getPhoneContextOptions(language),
          timezoneId: studio.studio.timeZone,
          ...contextOptions,
        });
        contexts.push(context);
        context.setDefaultTimeout(LOAD_TIMEOUT_MS);
        const appUrl = process.env.TEST_APP_URL;
        const device = await openBrowserDevice(context, {
          appUrl,
          apiUrl: server.url,
          name,
          language,
        });
        devices.push(device);
        context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
        context.setDefaultTimeout(ACTION_TIMEOUT_MS);
        if (user) await device.signIn(user);
        return device;
      },
    );

    const consoleErrors = devices.flatMap((device) => device.consoleErrors);
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
