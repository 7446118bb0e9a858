import { idSchema } from '@traklin/domain/core/fields';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { RecordChanges } from '@traklin/domain/core/rule';
import { RECORD_KINDS } from '@traklin/domain/records';

import { runRule } from '@/store/records/run-rule';
import type { Account } from '@/store/session/slice';

import type { OutboxEntry, Write } from './entry';

const LABEL_FIELDS = ['name', 'title', 'body', 'displayName'];
const PARENT_FIELDS = ['itemId', 'roomId', 'threadId', 'projectId', 'userId'];

type Fields = Record<string, unknown>;

function listIds(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) return Object.values(value).flatMap(listIds);
  return typeof value === 'string' && idSchema.safeParse(value).success ? [value] : [];
}

function listChangedIds({ created = {}, updated = {}, removed = {} }: RecordChanges): string[] {
  const records = [...Object.values(created), ...Object.values(updated)].flat();
  return [...records.map(({ id }) => id), ...Object.values(removed).flat()];
}

function findText(values: Fields, fieldNames: string[]): string | undefined {
  return fieldNames
    .map((fieldName) => values[fieldName])
    .find((value): value is string => typeof value === 'string' && value !== '');
}

function findRecordOfAnyKind(records: RecordReader, id: unknown): Fields | undefined {
  if (typeof id !== 'string') return undefined;
  return RECORD_KINDS.map((kind) => records.get(kind, id)).find(Boolean);
}

/** A record without a name, such as a time entry, takes the name of its parent. */
function getLabel(records: RecordReader, values: Fields | undefined): string {
  if (!values) return '';
  return findText(values, LABEL_FIELDS) ?? getRecordLabel(records, findText(values, PARENT_FIELDS));
}

/** Returns the name of the record with `id`, or an empty string when there is none. */
export function getRecordLabel(records: RecordReader, id: unknown): string {
  return getLabel(records, findRecordOfAnyKind(records, id));
}

/** Runs the rule of `write` on `records`, and throws its DomainError when it refuses. */
export function buildEntry(
  write: Write,
  sequence: number,
  records: RecordReader,
  account: Account,
): OutboxEntry {
  const { input, uploadPath } = write;
  const changes = runRule(write, records, account);
  return {
    ...write,
    sequence,
    subject: getLabel(records, { ...findRecordOfAnyKind(records, input.id), ...input }),
    // An upload must not delay edits of the item or message that it attaches itself to.
    changedIds: listChangedIds(uploadPath ? { created: changes.created } : changes),
    referencedIds: listIds(input),
  };
}
