import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { RecordChanges } from '@traklin/domain/core/rule';
import { RECORD_KINDS } from '@traklin/domain/records';
import { dequal } from 'dequal';

import type { OutboxEntry } from '@/store/outbox/entry';
import type { Account } from '@/store/session/slice';

import { createReaderFactory, type ReaderFactory } from './reader-factory';
import { runRule } from './run-rule';
import { findRecord, getOrCreatePatch, patchTables, type TablePatches, type Tables } from './table';

interface OverlaySources {
  replicaTables: Tables;
  entries: readonly OutboxEntry[];
  account: Account | null;
}

/** What screens show: the replica with the outbox's entries replayed over it. */
export interface Overlay {
  sources: OverlaySources;
  tables: Tables;
  reader: RecordReader;
  createScreenReader: ReaderFactory;
  /** Replays read intermediate versions, which would invalidate the screens' index buckets. */
  createReplayReader: ReaderFactory;
}

export function createEmptyOverlay(): Overlay {
  const createScreenReader = createReaderFactory();
  return {
    sources: { replicaTables: {}, entries: [], account: null },
    tables: {},
    reader: createScreenReader({}),
    createScreenReader,
    createReplayReader: createReaderFactory(),
  };
}

function replayEntry(entry: OutboxEntry, records: RecordReader, account: Account): RecordChanges {
  try {
    const changes = runRule(entry, records, account);
    if (!entry.rejection) return changes;

    // A rejected new record stays in its list, marked. Other records show the server's values.
    const createdRecords = Object.values(changes.created ?? {}).flat();
    const isCreation = createdRecords.some(({ id }) => id === entry.input.id);
    return isCreation ? { created: changes.created } : {};
  } catch {
    // The replica already holds the write's result, or the server is going to reject it.
    return {};
  }
}

/** A record equal to the one in `previousTables` keeps its reference, so its row does not render. */
function buildPatches(changes: RecordChanges, previousTables: Tables): TablePatches {
  const { created = {}, updated = {}, removed = {} } = changes;
  const patches: TablePatches = new Map();
  for (const kind of RECORD_KINDS) {
    for (const record of [...(created[kind] ?? []), ...(updated[kind] ?? [])]) {
      const previous = findRecord(previousTables, kind, record.id);
      const isUnchanged = previous && dequal(previous, record);
      getOrCreatePatch(patches, kind).set(record.id, isUnchanged ? previous : record);
    }
    for (const id of removed[kind] ?? []) getOrCreatePatch(patches, kind).set(id, null);
  }
  return patches;
}

/** Replays only the appended entries when nothing else in `sources` has changed. */
export function updateOverlay(overlay: Overlay, sources: OverlaySources): Overlay {
  const { replicaTables, entries, account } = sources;
  const previous = overlay.sources;
  const isAppendOnly =
    replicaTables === previous.replicaTables &&
    account === previous.account &&
    (entries === previous.entries ||
      previous.entries.every((entry, index) => entry === entries[index]));
  if (isAppendOnly && entries.length === previous.entries.length) return overlay;

  let tables = isAppendOnly ? overlay.tables : replicaTables;
  if (account) {
    for (const entry of entries.slice(isAppendOnly ? previous.entries.length : 0)) {
      const changes = replayEntry(entry, overlay.createReplayReader(tables), account);
      tables = patchTables(tables, buildPatches(changes, overlay.tables));
    }
  }
  return { ...overlay, sources, tables, reader: overlay.createScreenReader(tables) };
}
