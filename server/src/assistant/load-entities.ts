import type { User } from '@traklin/domain/account/records';
import { isStaff } from '@traklin/domain/core/roles';
import type { Project } from '@traklin/domain/projects/records';
import type { RecordKind } from '@traklin/domain/records';
import { sql, type SQL } from 'drizzle-orm';

import type { CallerContext } from '../feature';
import { items } from '../items/tables';
import { loadRecords } from '../records/load-records';
import { buildRecordQuery } from '../records/record-query';
import type { Entity } from './matching/mentions';
import { splitTokens } from './matching/tokens';

/** The asker, as the ReadScope of every query that an answer makes. */
export type AskerScope = Pick<CallerContext, 'db' | 'studio' | 'actor'>;

/** Items are prefiltered by the start of each word, which leaves room for a typo in the rest. */
const ITEM_PREFIX_LENGTH = 3;
const MAX_ITEM_SEARCH_WORD_COUNT = 6;

/** Loads the distinct values of `field` among visible records. It must be a field that is never redacted. */
async function loadDistinctNames(
  { db, actor }: AskerScope,
  kind: RecordKind,
  field: 'name' | 'vendor',
  condition?: SQL,
): Promise<string[]> {
  const recordQuery = buildRecordQuery(kind, actor.role, actor, condition);
  const { rows } = await db.execute<{ name: string }>(
    sql`select distinct ${sql.identifier(field)} as name from (${recordQuery}) record`,
  );
  return rows.map((row) => row.name);
}

function buildUserEntity(user: User, projects: Project[]): Entity {
  const projectIds = projects
    .filter(({ memberIds, clientUserIds }) => [...memberIds, ...clientUserIds].includes(user.id))
    .map((project) => project.id);
  const kind = isStaff(user) ? 'staff' : 'client';
  return { kind, name: user.displayName, userId: user.id, projectIds };
}

/** Loads everything that the asker can name, except items. */
export async function loadEntities(scope: AskerScope) {
  const [projects, users, roomNames, vendorNames] = await Promise.all([
    loadRecords(scope, 'projects'),
    loadRecords(scope, 'users'),
    loadDistinctNames(scope, 'rooms', 'name'),
    loadDistinctNames(scope, 'items', 'vendor'),
  ]);
  const entities: Entity[] = [
    ...projects.flatMap(({ id, name, clientName }): Entity[] => [
      { kind: 'project', name, projectIds: [id] },
      { kind: 'client', name: clientName, projectIds: [id] },
    ]),
    ...users.map((user) => buildUserEntity(user, projects)),
    ...roomNames.map((name): Entity => ({ kind: 'room', name })),
    ...vendorNames.map((name): Entity => ({ kind: 'vendor', name })),
  ];
  return { projects, users, entities };
}

/** Loads the items whose names resemble one of `words`. A studio has too many to load them all. */
export async function loadItemEntities(scope: AskerScope, words: string[]): Promise<Entity[]> {
  if (words.length > MAX_ITEM_SEARCH_WORD_COUNT) return [];
  const patterns = splitTokens(words.join(' '))
    .flatMap((token) => token.forms)
    .map((form) => `%${[...form].slice(0, ITEM_PREFIX_LENGTH).join('')}%`);
  const condition = sql`${items.name} ilike any(${sql.param(patterns)})`;
  const names = await loadDistinctNames(scope, 'items', 'name', condition);
  return names.map((name) => ({ kind: 'item', name }));
}
