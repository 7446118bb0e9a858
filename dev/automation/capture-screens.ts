import path from 'node:path';

import type { Browser } from '@playwright/test';

import { getSampleCredentials } from '../sample/people';
import type { Screen } from '../screens/screen';
import { findAccessibilityViolations } from './accessibility';
import {
  getPhoneContextOptions,
  MEDIA_PERMISSIONS,
  openBrowserDevice,
  type BrowserDevice,
} from './browser-device';

export const VARIANTS = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'en-dark': { language: 'en', colorScheme: 'dark' },
  'he-light': { language: 'he', colorScheme: 'light' },
  'he-dark': { language: 'he', colorScheme: 'dark' },
} as const;

const LOAD_TIMEOUT_MS = 120_000;
const STEP_TIMEOUT_MS = 10_000;

export interface CaptureOptions {
  appUrl: string;
  apiUrl: string;
  outputDirectory: string;
  variant: keyof typeof VARIANTS;
  viewport: { width: number; height: number };
  deviceScaleFactor: number;
  checksAccessibility: boolean;
}

/** Orders screens so that neighbours can share a device. One with steps ends its device's use. */
function compareScreens(first: Screen, second: Screen): number {
  return first.role.localeCompare(second.role) || Number(!second.steps) - Number(!first.steps);
}

/** Writes one PNG for each screen, prints its path and problems, and returns the problem count. */
export async function captureScreens(
  browser: Browser,
  screens: Screen[],
  options: CaptureOptions,
): Promise<number> {
  const { appUrl, apiUrl, variant, viewport, deviceScaleFactor } = options;
  const { language, colorScheme } = VARIANTS[variant];

  async function createContext() {
    const context = await browser.newContext({
      ...getPhoneContextOptions(language),
      colorScheme,
      viewport,
      deviceScaleFactor,
    });
    context.setDefaultTimeout(LOAD_TIMEOUT_MS);
    return context;
  }

  // Pages of one context share the compiled bundle.
  const mainContext = await createContext();
  // The fake clock's script is injected into every frame, and a document preview blocks it.
  const fakeClockContext = await createContext();

  async function openDevice({ name, role, setsClock }: Screen): Promise<BrowserDevice> {
    const context = setsClock ? fakeClockContext : mainContext;
    await context.grantPermissions(MEDIA_PERMISSIONS);
    const device = await openBrowserDevice(context, { appUrl, apiUrl, language, name });
    if (role !== 'signedOut') await device.signIn(getSampleCredentials(role));
    await device.waitUntilIdle();
    device.page.setDefaultTimeout(STEP_TIMEOUT_MS);
    return device;
  }

  async function captureScreen(device: BrowserDevice, screen: Screen): Promise<number> {
    const problems: string[] = [];
    await device.openRoute(screen.route);
    await device.waitUntilIdle();
    if (screen.steps) {
      await screen.steps(device).catch((error) => problems.push(`Steps failed: ${error}`));
      await device.page.mouse.move(0, 0);
      await device.waitUntilIdle();
    }

    const imagePath = path.join(options.outputDirectory, `${screen.name}.${variant}.png`);
    await device.page.screenshot({ path: imagePath });
    if (options.checksAccessibility)
      problems.push(...(await findAccessibilityViolations(device.page)));
    problems.push(...device.consoleErrors.splice(0));
    console.log([imagePath, ...problems].join('\n  '));
    return problems.length;
  }

  const sortedScreens = screens.toSorted(compareScreens);
  let problemCount = 0;
  let device: BrowserDevice | undefined;
  for (const [index, screen] of sortedScreens.entries()) {
    device ??= await openDevice(screen);
    problemCount += await captureScreen(device, screen);
    if (screen.steps || screen.role !== sortedScreens[index + 1]?.role) {
      await device.page.close();
      device = undefined;
    }
  }
  await Promise.all([mainContext.close(), fakeClockContext.close()]);
  return problemCount;
}
