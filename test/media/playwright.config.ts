import { defineConfig } from '@playwright/test';

import { getLoopbackChromiumOptions } from '../support/media/loopback-browser';

export default defineConfig({
  globalSetup: '../support/browser/global-setup.ts',
  outputDir: '../../test-results/media',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: { launchOptions: getLoopbackChromiumOptions(), screenshot: 'only-on-failure' },
});
