import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Studio } from '@traklin/domain/account/records';
import { createLogger } from '@traklin/server/logger';
import type { ServerAdapters } from '@traklin/server/services';
import type { Settings } from '@traklin/server/settings';
import { startServer } from '@traklin/server/start-server';
import { createTransport } from 'nodemailer';

import { createTestDatabase } from '../../dev/database';
import { createTestClient } from './api-client';
import { startMailbox } from './mailbox';
import { createTestStudio } from './studio';
import { waitUntil } from './wait-until';

interface TestServerOptions {
  settings?: Partial<Settings>;
  adapters?: Partial<ServerAdapters>;
  /** Fills the empty database and FILES_DIR before the server starts. */
  restoreData?: (settings: Settings) => Promise<void>;
}

/** Starts the real server on a free port, with a database, SMTP server and FILES_DIR of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'traklin-files-'));
  const mailer = createTransport(`${mailbox.url}?pool=true`);
  const adapters = { logger: createLogger('error'), mailer, ...options.adapters };

  async function releaseResources() {
    mailer.close();
    await Promise.all([
      mailbox.stop(),
      database.drop(),
      rm(filesDirectory, { recursive: true, force: true }),
    ]);
  }

  const settings = {
    databaseUrl: database.url,
    databasePoolSize: 4,
    host: '127.0.0.1',
    port: 0,
    authSecret: randomBytes(32).toString('hex'),
    mailFrom: 'Traklin <traklin@example.com>',
    filesDirectory,
    // Lets a test choose its network address with X-Forwarded-For.
    trustProxy: 'loopback',
    ...options.settings,
  };
  async function restoreAndStart() {
    await options.restoreData?.(settings);
    return startServer(settings, adapters);
  }
  const server = await restoreAndStart().catch(async (error) => {
    await releaseResources();
    throw error;
  });

  /** Runs SQL on the server's database and returns the rows. */
  async function query(text: string, values?: unknown[]) {
    return (await server.services.db.$client.query(text, values)).rows;
  }

  /** Waits until no job is running or due. Delayed jobs and retries stay queued. */
  async function waitForJobs() {
    await waitUntil(async () => {
      const dueJobs = await query(`select from graphile_worker.jobs
        where locked_at is not null or (run_at <= now() and attempts < max_attempts)`);
      return dueJobs.length === 0;
    });
  }

  /** Runs every delayed job and retry now, and waits for them. */
  async function runDelayedJobs() {
    await query(
      `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
    );
    await query(`select pg_notify('jobs:insert', '{"count":2}')`);
    await waitForJobs();
  }

  return {
    url: server.url,
    services: server.services,
    settings: server.services.settings,
    adapters,
    database,
    mailbox,
    signedOut: createTestClient(server.url),
    createStudio: (fields?: Partial<Studio>) => createTestStudio(server, fields),
    query,
    waitForJobs,
    runDelayedJobs,
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}
