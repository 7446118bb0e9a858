import type { RecordReader } from '@traklin/domain/core/record-reader';
import { RECORD_KINDS } from '@traklin/domain/records';

const LABEL_FIELDS = ['name', 'title', 'body', 'displayName'];
const PARENT_FIELDS = ['itemId', 'roomId', 'threadId', 'projectId', 'userId'];

type Fields = Record<string, unknown>;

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

/** Returns the name of the record that a write's `input` creates or changes. */
export function getInputLabel(records: RecordReader, input: Fields): string {
  return getLabel(records, { ...findRecordOfAnyKind(records, input.id), ...input });
}
