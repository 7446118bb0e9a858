import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import { z } from 'zod';

import { captureScreens, VARIANTS, type CaptureOptions } from '../automation/capture-screens';
import { startWebApp } from '../automation/web-app';
import { getChromiumOptions } from '../chromium';
import { screens } from '../screens/catalog';
import { runWithSampleServer } from '../server/sample-server';

const VARIANT_NAMES = Object.keys(VARIANTS) as CaptureOptions['variant'][];
const USAGE = `Usage: npm run screens -- DIRECTORY [--only REGEX] [--variants ${VARIANT_NAMES}]
  [--width 390] [--height 844] [--scale 1] [--axe]`;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: VARIANT_NAMES.join(',') },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    scale: { type: 'string', default: '1' },
    axe: { type: 'boolean', default: false },
  },
});
const outputDirectory = positionals[0] ?? exitWithMessage(USAGE);
const variants =
  z.array(z.enum(VARIANT_NAMES)).safeParse(values.variants.split(',')).data ??
  exitWithMessage(USAGE);
const selectedScreens = screens.filter(({ name }) => new RegExp(values.only).test(name));
if (selectedScreens.length === 0) exitWithMessage(`No screen name matches ${values.only}`);

const browser = await chromium.launch(getChromiumOptions());
const webApp = await startWebApp();
let problemCount = 0;
try {
  await runWithSampleServer(async (apiUrl) => {
    for (const variant of variants) {
      problemCount += await captureScreens(browser, selectedScreens, {
        appUrl: webApp.url,
        apiUrl,
        outputDirectory,
        variant,
        viewport: { width: Number(values.width), height: Number(values.height) },
        deviceScaleFactor: Number(values.scale),
        checksAccessibility: values.axe,
      });
    }
  });
} finally {
  await browser.close();
  webApp.close();
}
if (problemCount > 0) exitWithMessage(`Problems listed above: ${problemCount}`);
