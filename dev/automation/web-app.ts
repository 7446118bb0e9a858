import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { Router, type RequestHandler } from 'express';

import { DEV_DIRECTORY, METRO_WORKER_ARGUMENTS, runExpo } from '../expo-cli';

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

async function createExportHandler(): Promise<RequestHandler> {
  await runExpo(DEV_DIRECTORY, [
    'export',
    '--platform',
    'web',
    '--no-minify',
    ...METRO_WORKER_ARGUMENTS,
  ]);
  return Router()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
}

async function fetchResource(url: string) {
  const response = await fetch(url);
  const type = response.headers.get('Content-Type') ?? 'text/html';
  return { status: response.status, type, body: Buffer.from(await response.arrayBuffer()) };
}

/** A bundler rebuilds for every request. The cache gives all pages of a run one build. */
function createBundlerHandler(bundlerUrl: string): RequestHandler {
  const resources = new Map<string, ReturnType<typeof fetchResource>>();

  return async ({ url }, response) => {
    const resource = resources.get(url) ?? fetchResource(bundlerUrl + url);
    resources.set(url, resource);
    const { status, type, body } = await resource;
    response.status(status).type(type).set('Cache-Control', 'max-age=3600').end(body);
  };
}

/** Serves the browser app from a new export, or from the running bundler at WEB_APP_URL. */
export async function startWebApp(): Promise<{ url: string; close(): void }> {
  const bundlerUrl = process.env.WEB_APP_URL;
  const handler = bundlerUrl ? createBundlerHandler(bundlerUrl) : await createExportHandler();
  const server = express().use(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
