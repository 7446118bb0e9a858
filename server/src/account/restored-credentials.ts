import { ne, sql } from 'drizzle-orm';

import type { Services } from '../services';
import { passwordLinks, sessions } from './tables';

/**
 * Identifies this copy of the database. A restored dump has another value, because its tables are
 * created anew or in another cluster. A physical standby has the same value.
 */
export const CURRENT_DATABASE_ID = sql`(
  select system_identifier || '/' || 'sessions'::regclass::oid from pg_control_system())`;

/** A dump holds sessions that have ended, and links that have been used, since it was taken. */
export async function deleteRestoredCredentials({
  db,
  logger,
}: Pick<Services, 'db' | 'logger'>): Promise<void> {
  await db.delete(passwordLinks).where(ne(passwordLinks.databaseId, CURRENT_DATABASE_ID));
  const { rowCount } = await db
    .delete(sessions)
    .where(ne(sessions.databaseId, CURRENT_DATABASE_ID));
  if (rowCount) logger.warn(`Ended ${rowCount} sessions that came from a restored dump`);
}
