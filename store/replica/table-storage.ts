import type { RecordKind } from '@traklin/domain/records';

import type { KeyValueStorage } from '@/lib/device/storage';
import { SHARD_COUNT, type Shard, type Table } from '@/store/records/table';

import { getSegmentKey, type Segment, type TableManifest } from './manifest';

/** A longer segment is halved. An edit rewrites one segment, and a launch reads one key for each. */
const MAX_SEGMENT_LENGTH = 48_000;
/** A segment with more records is halved without being serialised first. */
const MAX_SEGMENT_RECORD_COUNT = 128;
/** Bounds the JSON work done between two storage calls, during which nothing can render. */
const SEGMENTS_PER_BATCH = 32;

function countRecords(shards: readonly Shard[]): number {
  return shards.reduce((recordCount, shard) => recordCount + shard.length, 0);
}

/** Returns no shards for a missing or damaged segment, which then fails the table's counts. */
function parseSegment(text: string | null | undefined): Shard[] {
  try {
    const shards: Shard[] = JSON.parse(text ?? '');
    return shards.every((shard) => shard.every(({ id }) => typeof id === 'string')) ? shards : [];
  } catch {
    return [];
  }
}

/** Rejects when a segment is missing or damaged. */
export async function readTable(
  storage: KeyValueStorage,
  kind: RecordKind,
  { segments, recordCount }: TableManifest,
): Promise<Table> {
  const unreadKeys = segments.map((segment) => getSegmentKey(kind, segment));
  const table: Shard[] = [];
  while (unreadKeys.length > 0) {
    const keys = unreadKeys.splice(0, SEGMENTS_PER_BATCH);
    const textsByKey = new Map(await storage.multiGet(keys));
    for (const key of keys) table.push(...parseSegment(textsByKey.get(key)));
  }

  if (table.length === SHARD_COUNT && countRecords(table) === recordCount) return table;
  throw new Error(
    `Stored table ${kind} has ${countRecords(table)} of ${recordCount} records in ${table.length} shards`,
  );
}

/** Yields `segment` with its JSON, or its halves when it is too large. */
function* serializeSegment(table: Table, segment: Segment): Generator<[Segment, string]> {
  const [startIndex, endIndex, revision] = segment;
  const shards = table.slice(startIndex, endIndex);
  const isIndivisible = shards.length === 1;
  if (isIndivisible || countRecords(shards) <= MAX_SEGMENT_RECORD_COUNT) {
    const text = JSON.stringify(shards);
    if (isIndivisible || text.length <= MAX_SEGMENT_LENGTH) {
      yield [segment, text];
      return;
    }
  }
  const middleIndex = startIndex + shards.length / 2;
  yield* serializeSegment(table, [startIndex, middleIndex, revision]);
  yield* serializeSegment(table, [middleIndex, endIndex, revision]);
}

interface TableWrite {
  kind: RecordKind;
  table: Table;
  revision: number;
  savedTable: Table;
  savedManifest: TableManifest | undefined;
}

/** Writes the segments that differ from `savedTable` under new keys, and deletes nothing. */
export async function writeTable(
  storage: KeyValueStorage,
  { kind, table, revision, savedTable, savedManifest }: TableWrite,
): Promise<{ tableManifest: TableManifest; obsoleteKeys: string[] }> {
  const segments: Segment[] = [];
  const obsoleteKeys: string[] = [];
  const batch: [string, string][] = [];

  async function writeRange(startIndex: number, endIndex: number): Promise<void> {
    for (const [segment, text] of serializeSegment(table, [startIndex, endIndex, revision])) {
      segments.push(segment);
      batch.push([getSegmentKey(kind, segment), text]);
      if (batch.length === SEGMENTS_PER_BATCH) await storage.multiSet(batch.splice(0));
    }
  }

  if (!savedManifest) await writeRange(0, SHARD_COUNT);
  for (const segment of savedManifest?.segments ?? []) {
    const [startIndex, endIndex] = segment;
    const shards = table.slice(startIndex, endIndex);
    if (shards.every((shard, offset) => shard === savedTable[startIndex + offset])) {
      segments.push(segment);
    } else {
      obsoleteKeys.push(getSegmentKey(kind, segment));
      await writeRange(startIndex, endIndex);
    }
  }
  if (batch.length > 0) await storage.multiSet(batch);
  return { tableManifest: { recordCount: countRecords(table), segments }, obsoleteKeys };
}
