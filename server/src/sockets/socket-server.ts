import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import type { SocketServer } from './rooms';
import { socketAttachments } from './tables';

const MAX_EVENT_BYTES = 128 * 1024;

/**
 * The adapter takes a new LISTEN connection after losing one, but never releases the lost one,
 * which would exhaust `pool`.
 */
function releaseLostConnections(pool: pg.Pool): void {
  const acquiredConnections = new Set<pg.PoolClient>();
  pool.on('acquire', (connection) => acquiredConnections.add(connection));
  pool.on('release', (_error, connection) => acquiredConnections.delete(connection));
  pool.on('connect', (connection) => {
    connection.once('error', (error) => {
      setImmediate(() => {
        if (acquiredConnections.has(connection)) connection.release(error);
      });
    });
  });
}

/** Creates a Socket.IO server whose events reach every process on the same database. */
export function createSocketServer(pool: pg.Pool, logger: Logger): SocketServer {
  releaseLostConnections(pool);
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(pool, {
      tableName: getTableName(socketAttachments),
      errorHandler: (error) =>
        logger.warn({ error }, 'A socket event did not reach other processes'),
    }),
  });
}
