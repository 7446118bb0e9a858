import { isStaff } from '@traklin/domain/core/roles';
import type { RecordKind } from '@traklin/domain/records';
import { and, desc, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { isAnyOf } from '../database/conditions';
import { prepareQuery } from '../database/prepared-query';
import { changes, writes } from '../sync/tables';
import { loadEntities, type AskerScope } from './load-entities';

/** The kinds that `loadEntities` reads. */
const SOURCE_KINDS: RecordKind[] = ['projects', 'users', 'rooms', 'items'];
const MAX_CACHED_ENTITY_COUNT = 10_000;

type LoadedEntities = Awaited<ReturnType<typeof loadEntities>>;

const entriesByUserId = new LRUCache<string, LoadedEntities & { changeKey: string }>({
  maxSize: MAX_CACHED_ENTITY_COUNT,
  sizeCalculation: ({ entities }) => entities.length,
});

/** Identifies the last write that created, changed or deleted a record of SOURCE_KINDS. */
async function loadChangeKey({ db, studio }: AskerScope): Promise<string> {
  const rows = await prepareQuery(db, 'last_entity_change', () =>
    db
      .select({ version: changes.version, nonce: writes.nonce })
      .from(changes)
      .leftJoin(
        writes,
        and(eq(writes.studioId, changes.studioId), eq(writes.version, changes.version)),
      )
      .where(
        and(eq(changes.studioId, sql.placeholder('studioId')), isAnyOf(changes.kind, SOURCE_KINDS)),
      )
      .orderBy(desc(changes.version))
      .limit(1),
  ).execute({ studioId: studio.id });
  return JSON.stringify(rows);
}

/** Like `loadEntities`, but reuses a staff user's result until one of its source records changes. */
export async function loadCachedEntities(scope: AskerScope): Promise<LoadedEntities> {
  // A client sees few records, and which ones depends on other kinds too.
  if (!isStaff(scope.actor)) return loadEntities(scope);

  // The key is read first, so a write that commits between the two reads invalidates the entry.
  const changeKey = await loadChangeKey(scope);
  const cachedEntry = entriesByUserId.get(scope.actor.id);
  if (cachedEntry?.changeKey === changeKey) return cachedEntry;

  const entry = { ...(await loadEntities(scope)), changeKey };
  entriesByUserId.set(scope.actor.id, entry);
  return entry;
}
