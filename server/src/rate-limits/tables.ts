import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { safeInteger } from '../database/columns';

/** Read and written by rate-limiter-flexible, which relies on the order of the columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: safeInteger(),
});
