import type { RecordKind } from '@traklin/domain/records';

export const SHARD_COUNT = 256;

export interface StoredRecord {
  id: string;
}

export type Shard = readonly StoredRecord[];

/**
 * The records of one kind, in SHARD_COUNT immutable shards. A change copies only its own shard, so
 * indexes and storage find what changed by comparing shard references.
 */
export type Table = readonly Shard[];
export type Tables = { readonly [Kind in RecordKind]?: Table };

/** New values by record id. Null removes the record. */
export type RecordPatch = Map<string, StoredRecord | null>;
export type TablePatches = Map<RecordKind, RecordPatch>;

export const NO_RECORDS: readonly never[] = [];
const EMPTY_TABLE: Table = Array.from({ length: SHARD_COUNT }, () => NO_RECORDS);

/** Part of the stored format: a record's shard is the last two hex digits of its id. */
function getShardIndex(id: string): number {
  return parseInt(id.slice(-2), 16);
}

export function getTable(tables: Tables, kind: RecordKind): Table {
  return tables[kind] ?? EMPTY_TABLE;
}

export function findRecord(tables: Tables, kind: RecordKind, id: string): StoredRecord | undefined {
  return getTable(tables, kind)[getShardIndex(id)]?.find((record) => record.id === id);
}

export function getOrCreatePatch<Key>(patches: Map<Key, RecordPatch>, key: Key): RecordPatch {
  let patch = patches.get(key);
  if (!patch) {
    patch = new Map();
    patches.set(key, patch);
  }
  return patch;
}

/** Returns `records` with `patch` applied. A replaced record keeps its index. */
export function patchRecords(records: readonly StoredRecord[], patch: RecordPatch): StoredRecord[] {
  const patchedRecords: StoredRecord[] = [];
  const replacedIds = new Set<string>();
  for (const record of records) {
    const replacement = patch.get(record.id);
    if (replacement) replacedIds.add(record.id);
    if (replacement !== null) patchedRecords.push(replacement ?? record);
  }
  patch.forEach((record, id) => {
    if (record && !replacedIds.has(id)) patchedRecords.push(record);
  });
  return patchedRecords;
}

function patchTable(table: Table, patch: RecordPatch): Table {
  const shardPatches = new Map<number, RecordPatch>();
  patch.forEach((record, id) => getOrCreatePatch(shardPatches, getShardIndex(id)).set(id, record));
  return table.map((shard, shardIndex) => {
    const shardPatch = shardPatches.get(shardIndex);
    return shardPatch ? patchRecords(shard, shardPatch) : shard;
  });
}

/** Returns `tables` itself when `patches` is empty. */
export function patchTables(tables: Tables, patches: TablePatches): Tables {
  let patchedTables = tables;
  patches.forEach((patch, kind) => {
    if (patch.size === 0) return;
    patchedTables = { ...patchedTables, [kind]: patchTable(getTable(tables, kind), patch) };
  });
  return patchedTables;
}
