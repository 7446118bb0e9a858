import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createAccessTokens } from './account/access-tokens';
import { deleteRestoredCredentials } from './account/restored-credentials';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { features } from './features';
import { createApp } from './http/create-app';
import { startWorker } from './jobs/start-worker';
import type { ServerAdapters, Services } from './services';
import type { Settings } from './settings';
import { acceptSockets } from './sockets/accept-sockets';
import { startSessionSweep } from './sockets/session-sweep';
import { createSocketServer } from './sockets/socket-server';
import { createSyncEmitter } from './sync/sync-emitter';
import { createStudioQueue } from './writes/studio-queue';

/** One connection to LISTEN on and one for queries. */
const LISTENER_POOL_SIZE = 2;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than the idle timeout of common proxies, so that the proxy is the one to close. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Node's default of five minutes would abort a 25 MB upload that is slower than 700 kbit/s. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;

export interface RunningServer {
  /** The address that the server listens on. */
  url: string;
  services: Services;
  /** Lets running requests and jobs finish, then closes every connection. */
  stop(): Promise<void>;
}

function formatUrl({ address, family, port }: AddressInfo): string {
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Migrates the database, then serves the API, the sockets and the job queue. */
export async function startServer(
  settings: Settings,
  adapters: ServerAdapters,
): Promise<RunningServer> {
  const { logger } = adapters;
  await migrateDatabase(settings.databaseUrl, logger);
  const requestPool = createPool(settings.databaseUrl, settings.databasePoolSize, logger);
  const db = createDatabase(requestPool);
  await deleteRestoredCredentials({ db, logger });
  const accessTokens = await createAccessTokens(settings.authSecret);

  const httpServer = createServer({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  await once(httpServer.listen(settings.port, settings.host), 'listening').catch(async (error) => {
    await requestPool.end();
    throw error;
  });
  const url = formatUrl(httpServer.address() as AddressInfo);

  const socketPool = createPool(settings.databaseUrl, LISTENER_POOL_SIZE, logger);
  const workerPool = createPool(settings.databaseUrl, LISTENER_POOL_SIZE, logger);
  const io = createSocketServer(socketPool, logger);
  const services: Services = {
    ...adapters,
    settings: { ...settings, publicUrl: settings.publicUrl ?? url },
    db,
    io,
    emitSync: createSyncEmitter(io),
    runInStudioQueue: createStudioQueue(),
    accessTokens,
    features,
  };

  httpServer.on('request', createApp(services));
  io.attach(httpServer);
  acceptSockets(services);
  const sessionSweep = startSessionSweep(services);
  const worker = await startWorker(services, workerPool);

  async function stop(): Promise<void> {
    clearInterval(sessionSweep);
    const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([io.close(), worker.stop()]);
    clearInterval(idleCheck);
    clearTimeout(deadline);
    await Promise.all([requestPool.end(), socketPool.end(), workerPool.end()]);
  }

  return { url, services, stop };
}
