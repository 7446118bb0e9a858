import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';

import { DEV_DIRECTORY, runExpo } from '../expo-cli';

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the browser app and serves it, unless WEB_APP_URL names a running bundler. */
export async function startWebApp(): Promise<{ url: string; close(): void }> {
  if (process.env.WEB_APP_URL) return { url: process.env.WEB_APP_URL, close() {} };

  await runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
