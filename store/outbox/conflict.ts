import { RECORD_KINDS } from '@traklin/domain/records';
import { dequal } from 'dequal';

import { findRecord } from '@/store/records/table';
import type { RootState } from '@/store/root-reducer';

import type { OutboxEntry } from './entry';

type Fields = Record<string, unknown>;

/** The replica's version of the record that `entry` edits, without any unsent change. */
export function selectServerRecord(state: RootState, entry: OutboxEntry): Fields | undefined {
  const { tables } = state.replica.snapshot;
  const id = String(entry.input.id ?? entry.changedIds[0]);
  const record = RECORD_KINDS.map((kind) => findRecord(tables, kind, id)).find(Boolean);
  return record as Fields | undefined;
}

function getPreviousValues(entry: OutboxEntry): Fields {
  return (entry.input.was ?? {}) as Fields;
}

/** Lists the edited fields that someone else has set to a third value. */
export function listConflictingFields(entry: OutboxEntry, serverRecord: Fields): string[] {
  if (entry.rejection?.code !== 'edit_conflict') return [];
  const previousValues = getPreviousValues(entry);
  return Object.keys(previousValues).filter(
    (field) =>
      !dequal(serverRecord[field], previousValues[field]) &&
      !dequal(serverRecord[field], entry.input[field]),
  );
}

/** Builds the input for "keep mine". A change made after `serverRecord` conflicts again. */
export function buildOverwritingInput(entry: OutboxEntry, serverRecord: Fields): Fields {
  const fields = Object.keys(getPreviousValues(entry));
  const was = Object.fromEntries(fields.map((field) => [field, serverRecord[field]]));
  return { ...entry.input, was };
}
