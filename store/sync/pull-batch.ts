import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';
import type { SyncPage } from '@traklin/domain/sync/page';

import {
  getOrCreatePatch,
  patchTables,
  type TablePatches,
  type Tables,
} from '@/store/records/table';

/** The pages of one pull, collected outside the store until the last one has arrived. */
export interface PullBatch {
  cursor: string | null;
  /** The outbox entries acknowledged before the first page was requested. */
  acknowledgedKeys: string[];
  replacedKinds: Set<RecordKind>;
  patches: TablePatches;
  /** The size of a full replacement, when the server has announced one. */
  totalCount?: number;
}

export function createPullBatch(cursor: string | null, acknowledgedKeys: string[]): PullBatch {
  return { cursor, acknowledgedKeys, replacedKinds: new Set(), patches: new Map() };
}

export function addPage(batch: PullBatch, page: SyncPage): void {
  for (const kind of page.replace) {
    batch.replacedKinds.add(kind);
    batch.patches.delete(kind);
  }
  for (const kind of RECORD_KINDS) {
    const patch = getOrCreatePatch(batch.patches, kind);
    for (const id of page.removed[kind] ?? []) patch.set(id, null);
    for (const record of page.records[kind] ?? []) patch.set(record.id, record);
  }
  batch.cursor = page.cursor;
  batch.totalCount = page.totalCount ?? batch.totalCount;
}

export function countBatchRecords(batch: PullBatch): number {
  return [...batch.patches.values()].reduce((recordCount, patch) => recordCount + patch.size, 0);
}

export function applyPullBatch(tables: Tables, batch: PullBatch): Tables {
  let keptTables = tables;
  for (const kind of batch.replacedKinds) keptTables = { ...keptTables, [kind]: undefined };
  return patchTables(keptTables, batch.patches);
}
