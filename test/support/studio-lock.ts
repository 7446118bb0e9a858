import { waitUntil } from './wait-until';

/** Holds the studio's lock in a transaction of its own, as a slow write would. */
export async function lockStudio(server, studioId: string) {
  const connection = await server.services.db.$client.connect();
  await connection.query('begin');
  await connection.query('select from studio_versions where studio_id = $1 for update', [studioId]);
  return async function unlockStudio() {
    await connection.query('commit');
    connection.release();
  };
}

export async function waitForBlockedWrite(server) {
  await waitUntil(async () => {
    const blockedQueries = await server.query(`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return blockedQueries.length > 0;
  });
}
