import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/browser/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumOptions(), screenshot: 'only-on-failure' },
});
