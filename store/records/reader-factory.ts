import {
  matchesFilter,
  type RecordFilter,
  type RecordReader,
} from '@traklin/domain/core/record-reader';
import type { RecordKind, RecordOf } from '@traklin/domain/records';

import { findRecord, getTable, type StoredRecord, type Tables } from './table';
import { createTableIndex, type TableIndex } from './table-index';

export type ReaderFactory = (tables: Tables) => RecordReader;

interface FilteredBucket {
  bucket: readonly StoredRecord[];
  matches: readonly StoredRecord[];
}

function hasSameRecords(first: readonly StoredRecord[], second: readonly StoredRecord[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/**
 * Creates readers that share their indexes, each built on first use. `list` returns the same array
 * for successive versions of the tables until a record that matches the filter changes.
 */
export function createReaderFactory(): ReaderFactory {
  const indexes = new Map<string, TableIndex>();
  const filteredBuckets = new Map<string, FilteredBucket>();

  function getBucket(tables: Tables, kind: RecordKind, field?: string, value?: unknown) {
    const table = getTable(tables, kind);
    const indexKey = `${kind}/${field}`;
    const index = indexes.get(indexKey) ?? createTableIndex(field);
    indexes.set(indexKey, index);
    return index(table, value);
  }

  function listRecords<Kind extends RecordKind>(
    tables: Tables,
    kind: Kind,
    filter: RecordFilter<Kind>,
  ): readonly StoredRecord[] {
    const conditions = Object.entries(filter);
    const [field, value] = conditions[0] ?? [];
    const bucket = getBucket(tables, kind, field, value);
    if (conditions.length <= 1) return bucket;

    const filterKey = `${kind}/${JSON.stringify(conditions)}`;
    const previous = filteredBuckets.get(filterKey);
    if (previous?.bucket === bucket) return previous.matches;

    const records = bucket.filter((record) => matchesFilter(record as RecordOf<Kind>, filter));
    const matches =
      previous && hasSameRecords(previous.matches, records) ? previous.matches : records;
    filteredBuckets.set(filterKey, { bucket, matches });
    return matches;
  }

  return (tables) => ({
    get: <Kind extends RecordKind>(kind: Kind, id: string) =>
      findRecord(tables, kind, id) as RecordOf<Kind> | undefined,
    list: <Kind extends RecordKind>(kind: Kind, filter: RecordFilter<Kind> = {}) =>
      listRecords(tables, kind, filter) as readonly RecordOf<Kind>[],
  });
}
