import {
  getOrCreatePatch,
  NO_RECORDS,
  patchRecords,
  type RecordPatch,
  type StoredRecord,
  type Table,
} from './table';

/** Returns the records of `table` whose indexed field equals `value`. */
export type TableIndex = (table: Table, value: unknown) => readonly StoredRecord[];

/**
 * Creates an index on `field`; without a field, all records are listed under `undefined`. A lookup
 * in another version of the table first updates the index from the shards that differ, so a bucket
 * keeps its reference until one of its own records changes.
 */
export function createTableIndex(field: string | undefined): TableIndex {
  const getValue = (record: StoredRecord) => field && record[field as keyof StoredRecord];
  const buckets = new Map<unknown, StoredRecord[]>();
  let indexedTable: Table = [];

  function fillBuckets(table: Table): void {
    for (const shard of table) {
      for (const record of shard) {
        const bucket = buckets.get(getValue(record));
        if (bucket) bucket.push(record);
        else buckets.set(getValue(record), [record]);
      }
    }
  }

  function updateBuckets(table: Table): void {
    const bucketPatches = new Map<unknown, RecordPatch>();
    table.forEach((shard, shardIndex) => {
      if (shard === indexedTable[shardIndex]) return;
      const staleRecords = new Set(indexedTable[shardIndex]);
      const newRecords = shard.filter((record) => !staleRecords.has(record));
      for (const record of shard) staleRecords.delete(record);

      for (const record of staleRecords) {
        getOrCreatePatch(bucketPatches, getValue(record)).set(record.id, null);
      }
      for (const record of newRecords) {
        getOrCreatePatch(bucketPatches, getValue(record)).set(record.id, record);
      }
    });

    bucketPatches.forEach((patch, value) => {
      const bucket = patchRecords(buckets.get(value) ?? NO_RECORDS, patch);
      if (bucket.length > 0) buckets.set(value, bucket);
      else buckets.delete(value);
    });
  }

  return (table, value) => {
    if (table !== indexedTable) {
      if (buckets.size === 0) fillBuckets(table);
      else updateBuckets(table);
      indexedTable = table;
    }
    return buckets.get(value) ?? NO_RECORDS;
  };
}
