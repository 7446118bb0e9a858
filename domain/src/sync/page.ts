import { z } from 'zod';

import { idSchema } from '../core/fields';
import {
  RECORD_KINDS,
  recordSchemas,
  type IdsByKind,
  type RecordsByKind,
  type WriteReply,
} from '../records';

const kindSchema = z.enum(RECORD_KINDS);

const recordsByKindSchema = z.object(
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, z.array(recordSchemas[kind]).optional()])),
) as z.ZodType<RecordsByKind>;

const idsByKindSchema: z.ZodType<IdsByKind> = z.partialRecord(kindSchema, z.array(idSchema));

export const writeReplySchema: z.ZodType<WriteReply> = z.object({
  records: recordsByKindSchema,
  removed: idsByKindSchema,
});

export const syncPageSchema = z.object({
  /** Opaque. The next pull sends it back. */
  cursor: z.string(),
  more: z.boolean(),
  /** Kinds whose stored records give way to those of this page and the pages that follow it. */
  replace: z.array(kindSchema),
  records: recordsByKindSchema,
  removed: idsByKindSchema,
  /** On the first page of a staff user's full replacement: the number of records in all pages. */
  totalCount: z.int().optional(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

/**
 * Repeats the page's cursor when `more` is true, so that the next page can be requested before
 * the body of this one has been read.
 */
export const NEXT_CURSOR_HEADER = 'Sync-Next-Cursor';
