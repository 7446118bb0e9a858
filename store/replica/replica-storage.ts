import { instantSchema } from '@traklin/domain/core/fields';
import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';

import { createSerialQueue } from '@/lib/async/serial-queue';
import type { KeyValueStorage } from '@/lib/device/storage';
import { parseStoredValue } from '@/lib/stored-value';
import { getTable, type Table, type Tables } from '@/store/records/table';

import {
  listManifestKeys,
  MANIFEST_KEY,
  manifestSchema,
  REPLICA_FORMAT_VERSION,
  REPLICA_KEY_PREFIX,
  SYNCED_AT_KEY,
  type Manifest,
} from './manifest';
import type { ReplicaSnapshot } from './reducer';
import { readTable, writeTable } from './table-storage';

/** Of a replica with more records, only ALWAYS_EAGER_KINDS are read before the first screen. */
const MAX_EAGER_RECORD_COUNT = 10_000;
const ALWAYS_EAGER_KINDS: readonly RecordKind[] = ['studios', 'users', 'projects'];

function listDeferredKinds({ tables }: Manifest): RecordKind[] {
  const recordCount = Object.values(tables).reduce((total, table) => total + table.recordCount, 0);
  if (recordCount <= MAX_EAGER_RECORD_COUNT) return [];
  return RECORD_KINDS.filter((kind) => tables[kind] && !ALWAYS_EAGER_KINDS.includes(kind));
}

export type ReplicaStorage = ReturnType<typeof createReplicaStorage>;

/**
 * Stores a replica as segments and a manifest. A save writes the changed segments under new keys,
 * then the manifest, and then deletes the old keys, so a kill leaves one whole version.
 */
export function createReplicaStorage(storage: KeyValueStorage) {
  const enqueueTask = createSerialQueue();
  let manifest: Manifest | null = null;
  let savedTables: Tables = {};
  let revision = 0;
  // A killed or failed save leaves keys that no manifest lists.
  let mayHaveOrphanKeys = true;

  async function loadTable(kind: RecordKind): Promise<Table> {
    const tableManifest = manifest?.tables[kind];
    if (tableManifest) {
      const table = await readTable(storage, kind, tableManifest);
      savedTables = { ...savedTables, [kind]: table };
    }
    return getTable(savedTables, kind);
  }

  async function loadSnapshot(): Promise<ReplicaSnapshot | null> {
    manifest = parseStoredValue(manifestSchema, await storage.getItem(MANIFEST_KEY));
    if (!manifest) return null;
    revision = manifest.revision;

    const { userId, cursor } = manifest;
    const unloadedKinds = listDeferredKinds(manifest);
    const eagerKinds = RECORD_KINDS.filter((kind) => !unloadedKinds.includes(kind));
    const [syncedAtText] = await Promise.all([
      storage.getItem(SYNCED_AT_KEY),
      ...eagerKinds.map(loadTable),
    ]);
    const syncedAt = parseStoredValue(instantSchema, syncedAtText);
    return { userId, cursor, syncedAt, tables: savedTables, unloadedKinds };
  }

  async function removeOrphanKeys(): Promise<void> {
    const usedKeys = new Set(manifest ? listManifestKeys(manifest) : []);
    const orphanKeys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(REPLICA_KEY_PREFIX) && !usedKeys.has(key),
    );
    if (orphanKeys.length > 0) await storage.multiRemove(orphanKeys);
    mayHaveOrphanKeys = false;
  }

  async function removeSnapshot(): Promise<void> {
    manifest = null;
    savedTables = {};
    mayHaveOrphanKeys = true;
    await storage.removeItem(MANIFEST_KEY);
    await removeOrphanKeys();
  }

  async function writeRevision(userId: string, cursor: string, tables: Tables): Promise<void> {
    revision += 1;
    mayHaveOrphanKeys = true;
    const tableManifests = { ...manifest?.tables };
    const obsoleteKeys: string[] = [];
    for (const kind of RECORD_KINDS) {
      const table = getTable(tables, kind);
      const savedTable = getTable(savedTables, kind);
      if (table === savedTable) continue;
      const savedManifest = tableManifests[kind];
      const result = await writeTable(storage, {
        kind,
        table,
        revision,
        savedTable,
        savedManifest,
      });
      tableManifests[kind] = result.tableManifest;
      obsoleteKeys.push(...result.obsoleteKeys);
    }

    const nextManifest: Manifest = {
      formatVersion: REPLICA_FORMAT_VERSION,
      revision,
      userId,
      cursor,
      tables: tableManifests,
    };
    await storage.setItem(MANIFEST_KEY, JSON.stringify(nextManifest));
    manifest = nextManifest;
    savedTables = tables;
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
    mayHaveOrphanKeys = false;
  }

  async function saveSnapshot(snapshot: ReplicaSnapshot): Promise<void> {
    const { userId, cursor, tables, syncedAt, unloadedKinds } = snapshot;
    if (userId === null || cursor === null) return removeSnapshot();
    // No pull runs until every kind is loaded, so such a snapshot holds nothing new.
    if (unloadedKinds.length > 0) return;

    if (mayHaveOrphanKeys) await removeOrphanKeys();
    const hasChanged =
      cursor !== manifest?.cursor ||
      RECORD_KINDS.some((kind) => tables[kind] !== savedTables[kind]);
    if (hasChanged) await writeRevision(userId, cursor, tables);
    await storage.setItem(SYNCED_AT_KEY, JSON.stringify(syncedAt));
  }

  return {
    /** Resolves with null when nothing usable is stored, and rejects when a segment is damaged. */
    loadSnapshot: () => enqueueTask(loadSnapshot),
    loadTable: (kind: RecordKind) => enqueueTask(() => loadTable(kind)),
    saveSnapshot: (snapshot: ReplicaSnapshot) => enqueueTask(() => saveSnapshot(snapshot)),
    removeSnapshot: () => enqueueTask(removeSnapshot),
  };
}
