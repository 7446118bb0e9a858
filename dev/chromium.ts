import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Chromium resolves no host name and uses a generated camera and microphone. */
const ARGUMENTS = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--no-proxy-server',
  '--disable-quic',
  '--disable-gpu',
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
  '--deny-permission-prompts',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found: add it to PATH or set CHROMIUM_PATH.');
  return executablePath;
}

export function getChromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ARGUMENTS };
}
