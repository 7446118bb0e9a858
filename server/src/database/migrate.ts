import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../jobs/worker-logger';
import { createDatabase, createPool } from './connection';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));
const NO_TIMEOUTS = { lock_timeout: 0, statement_timeout: 0, query_timeout: 0 };

/** Brings the schema up to date. Servers that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, 2, logger, NO_TIMEOUTS);
  const connection = await pool.connect();
  try {
    await connection.query("select pg_advisory_lock(hashtext('traklin_migrations'))");
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await migrate(createDatabase(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    connection.release();
    await pool.end();
  }
}
