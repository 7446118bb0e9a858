import { idSchema } from '@traklin/domain/core/fields';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { RecordChanges } from '@traklin/domain/core/rule';

import { getInputLabel } from '@/lib/sync/record-label';
import { runRule } from '@/store/records/run-rule';
import type { Account } from '@/store/session/slice';

import type { OutboxEntry, Write } from './entry';

function listIds(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) return Object.values(value).flatMap(listIds);
  return typeof value === 'string' && idSchema.safeParse(value).success ? [value] : [];
}

function listChangedIds({ created = {}, updated = {}, removed = {} }: RecordChanges): string[] {
  const records = [...Object.values(created), ...Object.values(updated)].flat();
  return [...records.map(({ id }) => id), ...Object.values(removed).flat()];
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
    subject: getInputLabel(records, input),
    // An upload must not delay edits of the item or message that it attaches itself to.
    changedIds: listChangedIds(uploadPath ? { created: changes.created } : changes),
    referencedIds: listIds(input),
  };
}
