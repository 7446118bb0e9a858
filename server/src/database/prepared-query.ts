import type { Database } from './connection';

const queriesByDatabase = new WeakMap<Database, Map<string, unknown>>();

/**
 * Returns the prepared statement `name`, calling `buildQuery` only on its first use with `db`.
 * Building and planning a small query costs several times more than running it.
 */
export function prepareQuery<Prepared>(
  db: Database,
  name: string,
  buildQuery: () => { prepare(name: string): Prepared },
): Prepared {
  let queries = queriesByDatabase.get(db);
  if (!queries) {
    queries = new Map();
    queriesByDatabase.set(db, queries);
  }
  if (!queries.has(name)) queries.set(name, buildQuery().prepare(name));
  return queries.get(name) as Prepared;
}
