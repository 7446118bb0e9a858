import { DrizzleQueryError, sql } from 'drizzle-orm';
import type pg from 'pg';

import { createDatabase, type Database, type PooledDatabase } from './connection';

type TransactionMode = 'read committed' | 'repeatable read, read only';

const databasesByConnection = new WeakMap<pg.PoolClient, Database>();

function getConnectionDatabase(connection: pg.PoolClient): Database {
  const db = databasesByConnection.get(connection) ?? createDatabase(connection);
  databasesByConnection.set(connection, db);
  return db;
}

/**
 * Runs `work` in a transaction. Unlike Drizzle's `transaction`, it gives each connection one
 * lasting Database, so that `prepareQuery` can reuse statements, and it releases the connection
 * when BEGIN fails.
 */
export async function runTransaction<Result>(
  pool: PooledDatabase,
  work: (db: Database) => Promise<Result>,
  mode: TransactionMode = 'read committed',
): Promise<Result> {
  const connection = await pool.$client.connect().catch((cause: Error) => {
    throw new DrizzleQueryError('begin', [], cause);
  });
  const db = getConnectionDatabase(connection);
  try {
    await db.execute(sql.raw(`begin isolation level ${mode}`));
    const result = await work(db);
    await db.execute(sql`commit`);
    connection.release();
    return result;
  } catch (error) {
    await connection.query('rollback').then(
      () => connection.release(),
      (rollbackError: Error) => connection.release(rollbackError),
    );
    throw error;
  }
}
