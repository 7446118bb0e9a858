import { waitUntil } from './wait-until';

/** Runs `lockQuery` in a transaction of its own, and returns the function that ends it. */
async function acquireLock(server, lockQuery: string, values?: unknown[]) {
  const connection = await server.services.db.$client.connect();
  await connection.query('begin');
  await connection.query(lockQuery, values);
  return async function releaseLock() {
    await connection.query('commit');
    connection.release();
  };
}

/** Holds the studio's lock, as a slow write would. */
export function lockStudio(server, studioId: string) {
  return acquireLock(server, 'select from studio_versions where studio_id = $1 for update', [
    studioId,
  ]);
}

export function lockTable(server, tableName: string) {
  return acquireLock(server, `lock table ${tableName}`);
}

export async function waitForBlockedWrite(server, expectedCount = 1) {
  await waitUntil(async () => {
    const blockedQueries = await server.query(`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return blockedQueries.length >= expectedCount;
  });
}
