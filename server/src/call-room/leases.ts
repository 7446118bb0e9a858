import { sql, type SQL } from 'drizzle-orm';

import { callMembers } from './tables';

/** Renewed by each Socket.IO heartbeat, which comes every 25 seconds. */
export const CONNECTED_EXPIRY = sql`now() + interval '75 seconds'`;
export const DISCONNECTED_EXPIRY = sql`now() + interval '20 seconds'`;

/** Selects the members who meet `condition` and whose lease has not expired. */
export function isLiveMember(condition: SQL | undefined): SQL {
  return sql`${condition} and ${callMembers.expiresAt} > now()`;
}
