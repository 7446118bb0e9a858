import {
  matchesFilter,
  type RecordFilter,
  type RecordReader,
} from '@traklin/domain/core/record-reader';
import type { RecordKind, RecordOf, RecordsByKind } from '@traklin/domain/records';

/** Creates a reader over arrays. It has no index: every read is a linear scan. */
export function createArrayReader(recordsByKind: RecordsByKind): RecordReader {
  function list<Kind extends RecordKind>(kind: Kind, filter: RecordFilter<Kind> = {}) {
    const records: RecordOf<Kind>[] = recordsByKind[kind] ?? [];
    return records.filter((record) => matchesFilter(record, filter));
  }
  return { list, get: (kind, id) => list(kind).find((record) => record.id === id) };
}
