import type { RecordKind } from '@traklin/domain/records';

import type { KeyValueStorage } from '@/lib/device/storage';
import { NO_RECORDS, type Shard, type Table } from '@/store/records/table';

import { EMPTY_SHARD_REVISION, getShardKey, type TableManifest } from './manifest';

/** Bounds the JSON work done between two storage calls, during which nothing can render. */
const SHARDS_PER_BATCH = 64;

function splitIntoBatches<Element>(elements: Element[]): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / SHARDS_PER_BATCH) }, (_, batchIndex) =>
    elements.slice(batchIndex * SHARDS_PER_BATCH, (batchIndex + 1) * SHARDS_PER_BATCH),
  );
}

function countRecords(table: Table): number {
  return table.reduce((recordCount, shard) => recordCount + shard.length, 0);
}

/** Returns no records for a missing or damaged shard, which then fails the table's count. */
function parseShard(text: string | null): Shard {
  try {
    const shard: Shard = JSON.parse(text ?? '');
    return shard.every((record) => typeof record.id === 'string') ? shard : NO_RECORDS;
  } catch {
    return NO_RECORDS;
  }
}

/** Rejects when a shard is missing or damaged. */
export async function readTable(
  storage: KeyValueStorage,
  kind: RecordKind,
  { shardRevisions, recordCount }: TableManifest,
): Promise<Table> {
  const keys = shardRevisions.map((revision, index) => getShardKey(kind, index, revision));
  const storedKeys = keys.filter((_, index) => shardRevisions[index] !== EMPTY_SHARD_REVISION);
  const shardsByKey = new Map<string, Shard>();
  for (const batch of splitIntoBatches(storedKeys)) {
    for (const [key, text] of await storage.multiGet(batch)) shardsByKey.set(key, parseShard(text));
  }

  const table = keys.map((key) => shardsByKey.get(key) ?? NO_RECORDS);
  if (countRecords(table) === recordCount) return table;
  throw new Error(
    `Stored table ${kind} has ${countRecords(table)} records, expected ${recordCount}`,
  );
}

interface TableWrite {
  kind: RecordKind;
  table: Table;
  revision: number;
  savedTable: Table;
  savedManifest: TableManifest | undefined;
}

/** Writes the shards that differ from `savedTable` under new keys, and deletes nothing. */
export async function writeTable(
  storage: KeyValueStorage,
  { kind, table, revision, savedTable, savedManifest }: TableWrite,
): Promise<{ tableManifest: TableManifest; obsoleteKeys: string[] }> {
  const changedShards: { key: string; shard: Shard }[] = [];
  const obsoleteKeys: string[] = [];

  const shardRevisions = table.map((shard, shardIndex) => {
    const savedRevision = savedManifest?.shardRevisions[shardIndex] ?? EMPTY_SHARD_REVISION;
    if (shard === savedTable[shardIndex]) return savedRevision;
    if (savedRevision !== EMPTY_SHARD_REVISION) {
      obsoleteKeys.push(getShardKey(kind, shardIndex, savedRevision));
    }
    if (shard.length === 0) return EMPTY_SHARD_REVISION;
    changedShards.push({ key: getShardKey(kind, shardIndex, revision), shard });
    return revision;
  });

  for (const batch of splitIntoBatches(changedShards)) {
    await storage.multiSet(batch.map(({ key, shard }) => [key, JSON.stringify(shard)]));
  }
  return { tableManifest: { recordCount: countRecords(table), shardRevisions }, obsoleteKeys };
}
