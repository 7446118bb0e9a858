import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';
import { z } from 'zod';

/** Raise this when a record's schema changes: a replica of another version is fetched again. */
export const REPLICA_FORMAT_VERSION = 1;

export const REPLICA_KEY_PREFIX = 'replica/';
export const MANIFEST_KEY = `${REPLICA_KEY_PREFIX}manifest`;
export const SYNCED_AT_KEY = `${REPLICA_KEY_PREFIX}synced-at`;

/** A range of a table's shards, `endIndex` excluded, that the save `revision` stored as one value. */
export type Segment = [startIndex: number, endIndex: number, revision: number];

const tableManifestSchema = z.object({
  recordCount: z.number(),
  /** In ascending order, covering every shard. */
  segments: z.array(z.tuple([z.number(), z.number(), z.number()])),
});
export type TableManifest = z.infer<typeof tableManifestSchema>;

export const manifestSchema = z.object({
  formatVersion: z.literal(REPLICA_FORMAT_VERSION),
  revision: z.number(),
  userId: z.string(),
  cursor: z.string(),
  tables: z.partialRecord(z.enum(RECORD_KINDS), tableManifestSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getSegmentKey(kind: RecordKind, [startIndex, , revision]: Segment): string {
  return `${REPLICA_KEY_PREFIX}${kind}/${startIndex}/${revision}`;
}

/** Lists every key that belongs to the replica that `manifest` describes. */
export function listManifestKeys(manifest: Manifest): string[] {
  const segmentKeys = RECORD_KINDS.flatMap((kind) =>
    (manifest.tables[kind]?.segments ?? []).map((segment) => getSegmentKey(kind, segment)),
  );
  return [MANIFEST_KEY, SYNCED_AT_KEY, ...segmentKeys];
}
