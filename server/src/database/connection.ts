import { userInfo } from 'node:os';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or the connection of one transaction. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & { $client: pg.Pool };

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60 * 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
export const LOCK_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;
const QUERY_TIMEOUT_MS = 35_000;

// As in psql, an address without a user name means the system user, also where USER is not set.
pg.defaults.user ??= userInfo().username;

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    // Queries that a transaction starts together share one round trip, and still run in order.
    pipeline: true,
    keepAlive: true,
    // The system's default takes two hours to notice that a LISTEN connection has gone silent.
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // A new connection must prepare and plan every statement again.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Closes a connection whose server has stopped answering, and so enforces no timeout itself.
    query_timeout: QUERY_TIMEOUT_MS,
    // Frees a studio's lock when the process that holds it has frozen or lost its network.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // JIT compilation takes longer than any of the server's queries.
    options: '-c TimeZone=UTC -c jit=off',
    ...overrides,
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
