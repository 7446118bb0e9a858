import {
  matchesFilter,
  type RecordFilter,
  type RecordReader,
} from '@traklin/domain/core/record-reader';
import type { RecordKind, RecordOf } from '@traklin/domain/records';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';

import { listEntriesByKind } from './by-kind';
import { loadUnredactedRecords } from './load-records';
import type { ReadScope } from './record-source';
import { getRecordColumns } from './sources';

type AnyRecord = RecordOf<RecordKind>;
type AnyFilter = RecordFilter<RecordKind>;

/** Runs a pure, synchronous `query` over the unredacted rows that one scope may see. */
export type ReadRecords = <Result>(query: (records: RecordReader) => Result) => Promise<Result>;

interface RecordCache {
  read: ReadRecords;
  add(kind: RecordKind, records: AnyRecord[]): void;
  clear(): void;
}

interface Misses {
  ids: Partial<Record<RecordKind, string[]>>;
  filters: Partial<Record<RecordKind, AnyFilter[]>>;
}

function addMiss<Miss>(
  missesByKind: Partial<Record<RecordKind, Miss[]>>,
  kind: RecordKind,
  miss: Miss,
): void {
  (missesByKind[kind] ??= []).push(miss);
}

function buildFilterCondition(kind: RecordKind, filter: AnyFilter): SQL {
  const columns = getRecordColumns(kind);
  const conditions = Object.entries(filter).map(([field, value]) => {
    const column = columns[field];
    if (!column || value === undefined) return sql`false`;
    return value === null ? isNull(column) : eq(column, value);
  });
  return and(...conditions) ?? sql`true`;
}

const getRecordKey = (kind: RecordKind, id: string) => `${kind}/${id}`;
const getListKey = (kind: RecordKind, filter: object) =>
  `${kind}/${JSON.stringify(Object.entries(filter))}`;

/**
 * Lets the domain's synchronous rules read from the database. A read that the cache cannot answer
 * returns nothing and is noted; the misses are then loaded, one query per kind, and the rule runs
 * again. Only the outcome of a run without misses counts. Loaded records are shared with
 * `widerCache`, the cache of a scope that sees at least as much.
 */
export function createRecordCache(scope: ReadScope, widerCache?: RecordCache): RecordCache {
  const records = new Map<string, AnyRecord | undefined>();
  const lists = new Map<string, AnyRecord[]>();

  function createReader(misses: Misses): RecordReader {
    return {
      get<Kind extends RecordKind>(kind: Kind, id: string) {
        const key = getRecordKey(kind, id);
        if (!records.has(key)) addMiss(misses.ids, kind, id);
        return records.get(key) as RecordOf<Kind> | undefined;
      },
      list<Kind extends RecordKind>(kind: Kind, filter: RecordFilter<Kind> = {}) {
        const list = lists.get(getListKey(kind, filter));
        if (!list) addMiss(misses.filters, kind, filter as AnyFilter);
        return (list ?? []) as RecordOf<Kind>[];
      },
    };
  }

  function add(kind: RecordKind, loaded: AnyRecord[]): void {
    for (const record of loaded) records.set(getRecordKey(kind, record.id), record);
    widerCache?.add(kind, loaded);
  }

  async function loadIntoCache(kind: RecordKind, selection: string[] | SQL | undefined) {
    const loaded = await loadUnredactedRecords(scope, kind, selection);
    add(kind, loaded);
    return loaded;
  }

  async function loadMisses(misses: Misses): Promise<void> {
    for (const [kind, ids] of listEntriesByKind(misses.ids)) {
      await loadIntoCache(kind, [...new Set(ids)]);
      for (const key of ids.map((id) => getRecordKey(kind, id))) {
        if (!records.has(key)) records.set(key, undefined);
      }
    }
    for (const [kind, filters] of listEntriesByKind(misses.filters)) {
      const filtersByKey = new Map(filters.map((filter) => [getListKey(kind, filter), filter]));
      const conditions = [...filtersByKey.values()].map((filter) =>
        buildFilterCondition(kind, filter),
      );
      const loaded = await loadIntoCache(kind, or(...conditions));
      for (const [key, filter] of filtersByKey) {
        lists.set(
          key,
          loaded.filter((record) => matchesFilter(record, filter)),
        );
      }
    }
  }

  const read: ReadRecords = async (query) => {
    for (;;) {
      const misses: Misses = { ids: {}, filters: {} };
      const hasMisses = () => Object.keys({ ...misses.ids, ...misses.filters }).length > 0;
      try {
        const result = query(createReader(misses));
        if (!hasMisses()) return result;
      } catch (error) {
        if (!hasMisses()) throw error;
      }
      await loadMisses(misses);
    }
  };

  function clear(): void {
    records.clear();
    lists.clear();
  }

  return { read, add, clear };
}
