import type { User } from '@traklin/domain/account/records';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { RecordChanges, RuleContext } from '@traklin/domain/core/rule';
import {
  RECORD_KINDS,
  type IdsByKind,
  type RecordKind,
  type RecordsByKind,
} from '@traklin/domain/records';

import { listIds } from '../records/by-kind';
import { createRecordCache, type ReadRecords } from '../records/record-cache';
import type { ReadScope } from '../records/record-source';
import { saveChanges } from '../records/save-changes';
import type { Services } from '../services';
import { listSyncRooms } from '../sync/sync-rooms';

export interface SavedChanges extends Required<RecordChanges> {
  /** The records of `updated` and `removed` as they were before this save. */
  previous: RecordsByKind;
}

/** An open transaction that holds its studio's lock. A null `actor` is the server itself. */
export interface Write<WriteActor extends User | null = User> extends ReadScope {
  /** Query through `db`: `services.db` is another connection, outside the transaction. */
  services: Services;
  actor: WriteActor;
  now: string;
  writeKey: string;
  /** Reads the rows that `actor` may see. */
  read: ReadRecords;
  /** Reads every row of the studio. */
  readAll: ReadRecords;
  /** Stores `changes`, adds them to the reply, and runs the features' `onSave` hooks. */
  save(changes: RecordChanges): Promise<void>;
  /** `effect` runs only if the write commits. Its failure is logged and does not fail the write. */
  afterCommit(effect: () => unknown): void;
}

/** What a write has accumulated by the time it commits. */
export interface WriteOutcome {
  changedIds: IdsByKind;
  /** The part of `changedIds` that the write deleted. */
  deletedIds: IdsByKind;
  syncRooms: Set<string>;
  effects: (() => unknown)[];
}

function appendIds(idsByKind: IdsByKind, kind: RecordKind, ids: string[]): void {
  if (ids.length > 0) idsByKind[kind] = [...(idsByKind[kind] ?? []), ...ids];
}

function getPreviousRecords(
  records: RecordReader,
  { updated, removed }: RecordChanges,
): RecordsByKind {
  const entries = RECORD_KINDS.flatMap((kind) => {
    const ids = [...listIds(updated?.[kind]), ...(removed?.[kind] ?? [])];
    return ids.length > 0 ? [[kind, ids.flatMap((id) => records.get(kind, id) ?? [])]] : [];
  });
  return Object.fromEntries(entries);
}

export function createWrite<WriteActor extends User | null>(
  fields: Pick<Write<WriteActor>, 'services' | 'db' | 'studio' | 'actor' | 'writeKey'>,
  outcome: WriteOutcome,
): Write<WriteActor> {
  const studioCache = createRecordCache({ ...fields, actor: null });
  const actorCache = createRecordCache(fields, studioCache);

  async function save({ created = {}, updated = {}, removed = {} }: RecordChanges): Promise<void> {
    const previous = await studioCache.read((records) =>
      getPreviousRecords(records, { updated, removed }),
    );
    const rooms = await studioCache.read((records) =>
      [previous, created, updated].flatMap((changed) =>
        listSyncRooms(records, fields.studio.id, changed),
      ),
    );
    for (const room of rooms) outcome.syncRooms.add(room);
    for (const kind of RECORD_KINDS) {
      const deletedIds = removed[kind] ?? [];
      appendIds(outcome.deletedIds, kind, deletedIds);
      appendIds(outcome.changedIds, kind, [
        ...listIds(created[kind]),
        ...listIds(updated[kind]),
        ...deletedIds,
      ]);
    }

    await saveChanges(fields.db, fields.studio.id, { created, updated, removed });
    studioCache.clear();
    actorCache.clear();
    for (const feature of fields.services.features) {
      await feature.onSave?.(write, { created, updated, removed, previous });
    }
  }

  const write: Write<WriteActor> = {
    ...fields,
    now: new Date().toISOString(),
    read: actorCache.read,
    readAll: studioCache.read,
    save,
    afterCommit: (effect) => outcome.effects.push(effect),
  };
  return write;
}

/** Runs a domain rule as the write's actor, saves its changes and returns them. */
export async function applyRule<Input, Changes extends RecordChanges>(
  write: Write,
  rule: (input: Input, context: RuleContext) => Changes,
  input: Input,
): Promise<Changes> {
  const { actor, studio, now, writeKey } = write;
  const changes = await write.read((records) =>
    rule(input, { records, actor, studio, now, writeKey }),
  );
  await write.save(changes);
  return changes;
}
