import { userInfo } from 'node:os';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or the connection of one transaction. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & { $client: pg.Pool };

const CONNECT_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;

// As in psql, an address without a user name means the system user, also where USER is not set.
pg.defaults.user ??= userInfo().username;

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Frees a studio's lock when the process that holds it has frozen or lost its network.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // JIT compilation takes longer than any of the server's queries.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // Without a listener on both, a lost connection is an uncaught exception.
  pool.on('error', () => logger.debug('Removed a lost connection from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  return pool;
}

export function createDatabase<Client extends pg.Pool | pg.PoolClient | pg.Client>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
}
