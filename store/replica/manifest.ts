import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';
import { z } from 'zod';

import { SHARD_COUNT } from '@/store/records/table';

/** Raise this when a record's schema changes: a replica of another version is fetched again. */
export const REPLICA_FORMAT_VERSION = 1;

export const REPLICA_KEY_PREFIX = 'replica/';
export const MANIFEST_KEY = `${REPLICA_KEY_PREFIX}manifest`;
export const SYNCED_AT_KEY = `${REPLICA_KEY_PREFIX}synced-at`;

/** The revision of a shard that holds no records and has no key. */
export const EMPTY_SHARD_REVISION = 0;

const tableManifestSchema = z.object({
  recordCount: z.number(),
  /** For each shard, the revision of the save that wrote it. */
  shardRevisions: z.array(z.number()).length(SHARD_COUNT),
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

export function getShardKey(kind: RecordKind, shardIndex: number, revision: number): string {
  return `${REPLICA_KEY_PREFIX}${kind}/${shardIndex}/${revision}`;
}

/** Lists every key that belongs to the replica that `manifest` describes. */
export function listManifestKeys(manifest: Manifest): string[] {
  const shardKeys = RECORD_KINDS.flatMap((kind) =>
    (manifest.tables[kind]?.shardRevisions ?? []).map((revision, shardIndex) =>
      getShardKey(kind, shardIndex, revision),
    ),
  );
  return [MANIFEST_KEY, SYNCED_AT_KEY, ...shardKeys];
}
