import type { z } from 'zod';

import type { Studio } from '../account/records';
import type { IdsByKind, RecordsByKind } from '../records';
import type { RecordReader } from './record-reader';
import type { Actor } from './roles';

export interface RuleContext {
  records: RecordReader;
  actor: Actor;
  studio: Studio;
  /** The instant of the write: when it was queued on the phone, when it arrived on the server. */
  now: string;
  /** The write's idempotency key. Ids of records that the rule adds are derived from it. */
  writeKey: string;
}

export interface RecordChanges {
  /** New records. An id that already exists fails the whole write with `id_taken`. */
  created?: RecordsByKind;
  /** Complete records that replace the stored ones. */
  updated?: RecordsByKind;
  removed?: IdsByKind;
}

/**
 * A pure function from input and records to changes; it throws DomainError to refuse. The phone
 * runs it for the immediate result and the server for the authoritative one, and either may run
 * it more than once for a single write.
 */
export type Rule<InputSchema extends z.ZodType> = (
  input: z.output<InputSchema>,
  context: RuleContext,
) => RecordChanges;
