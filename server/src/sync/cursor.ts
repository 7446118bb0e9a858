import { idSchema } from '@traklin/domain/core/fields';
import { RECORD_KINDS } from '@traklin/domain/records';
import { z } from 'zod';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const staffCursorSchema = z.object({
  /** The studio's latest write when the page was read. A restore that loses it voids the cursor. */
  version: z.int().min(0),
  nonce: idSchema,
  accessCounter: z.int(),
  /** During a full replacement: the last record sent. */
  snapshot: z.object({ kind: z.enum(RECORD_KINDS), id: idSchema }).optional(),
  /** Where changes resume, when some up to `version` have not been sent yet. */
  change: z
    .object({ version: z.int().min(0), id: idSchema, kind: z.string().regex(/^\w*$/) })
    .optional(),
});
export type StaffCursor = z.infer<typeof staffCursorSchema>;

/** Returns the position in the order of changes after which the cursor's next changes lie. */
export function getChangePosition({ change, version }: StaffCursor) {
  return change ?? { version: version + 1, id: NIL_UUID, kind: '' };
}

/** The hash of a client's view of each kind, in the order of RECORD_KINDS. */
export const clientCursorSchema = z.array(z.string()).length(RECORD_KINDS.length);

export function encodeCursor(cursor: StaffCursor | string[]): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns undefined for an absent or unreadable cursor, which starts a full replacement. */
export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  encoded = '',
): z.output<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(encoded, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
