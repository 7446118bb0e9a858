import { expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import type { Language } from '@traklin/domain/account/session';

import { getTranslator } from '@/lib/i18n/instances';

import type { Credentials } from '../sample/api-user';
import { monitorPage } from './page-monitor';
import { createSystemControls } from './system-controls';
import { startTcpProxy } from './tcp-proxy';

const REPLICA_SAVE_TIMEOUT_MS = 30_000;

export const MEDIA_PERMISSIONS = ['camera', 'microphone'];

export function getPhoneContextOptions(language: Language): BrowserContextOptions {
  return {
    viewport: { width: 390, height: 844 },
    locale: language === 'he' ? 'he-IL' : 'en-US',
    timezoneId: 'Asia/Jerusalem',
    permissions: MEDIA_PERMISSIONS,
    reducedMotion: 'reduce',
  };
}

interface BrowserDeviceOptions {
  appUrl: string;
  apiUrl: string;
  /** Devices with different names have separate storage. */
  name: string;
  language: Language;
}

export type BrowserDevice = Awaited<ReturnType<typeof openBrowserDevice>>;

/** Opens the app, signed out, in a new page of `context`. */
export async function openBrowserDevice(context: BrowserContext, options: BrowserDeviceOptions) {
  const t = getTranslator(options.language);
  const proxy = await startTcpProxy(options.apiUrl);
  const page = await context.newPage();
  page.on('close', proxy.close);
  const monitor = monitorPage(page);

  const query = { device: options.name, api: proxy.url, printServer: options.apiUrl };
  const [bundleResponse] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script'),
    page.goto(`${options.appUrl}/sign-in?${new URLSearchParams(query)}`),
  ]);
  if (bundleResponse.status() >= 400) {
    throw new Error(`The app did not bundle: ${(await bundleResponse.json()).message}`);
  }

  return {
    page,
    t,
    apiUrl: options.apiUrl,
    ...monitor,
    ...createSystemControls(page),

    /** Submits the sign-in form and waits for the tab bar, which follows the first sync. */
    async signIn({ email, password }: Credentials) {
      const passwordInput = page.locator('input[type=password]');
      try {
        await page.getByLabel(t('account.email'), { exact: true }).fill(email);
        await passwordInput.fill(password);
        await passwordInput.press('Enter');
        await page.getByRole('tab').first().waitFor();
        // The first sync is on screen before it is on disk, and an offline reload needs the latter.
        await expect
          .poll(() => page.evaluate(() => window.automation.isReplicaStored()), {
            timeout: REPLICA_SAVE_TIMEOUT_MS,
          })
          .toBe(true);
      } catch (cause) {
        const consoleText = monitor.consoleErrors.join('\n');
        const pageText = await page.locator('#root').innerText();
        throw new Error(`Sign-in as ${email} failed.\n${consoleText}\n${pageText}`, { cause });
      }
    },

    /** Navigates without a page load, as a deep link does. */
    openRoute: (path: string) => page.evaluate((value) => window.automation.openRoute(value), path),

    /** Presses the topmost button whose accessible name is `name`. */
    pressButton: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).last().click(),

    /** Cuts only the API and the socket, so that the page can still reload and print. */
    async setOffline(isOffline: boolean) {
      proxy.setBlocked(isOffline);
      const eventType = isOffline ? 'offline' : 'online';
      await page.evaluate((type) => window.dispatchEvent(new Event(type)), eventType);
    },
  };
}
