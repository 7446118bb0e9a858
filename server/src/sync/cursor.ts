import { idSchema } from '@traklin/domain/core/fields';
import { RECORD_KINDS } from '@traklin/domain/records';
import { z } from 'zod';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
/** A cursor is a list of fields and not JSON, because it travels twice in every idle pull. */
const FIELD_SEPARATOR = '.';

const versionSchema = z.int().min(0);

const staffCursorObjectSchema = z.object({
  /** The studio's latest write when the page was read. A restore that loses it voids the cursor. */
  version: versionSchema,
  nonce: idSchema,
  accessCounter: z.int(),
  /** During a full replacement: the last record sent. */
  snapshot: z.object({ kind: z.enum(RECORD_KINDS), id: idSchema }).optional(),
  /** Where changes resume, when some up to `version` have not been sent yet. */
  change: z
    .object({ version: versionSchema, id: idSchema, kind: z.string().regex(/^\w*$/) })
    .optional(),
});
export type StaffCursor = z.infer<typeof staffCursorObjectSchema>;

function listStaffFields({ version, nonce, accessCounter, snapshot, change }: StaffCursor) {
  const snapshotFields = [snapshot?.kind, snapshot?.id];
  const changeFields = [change?.version, change?.id, change?.kind];
  return [version, nonce, accessCounter, ...snapshotFields, ...changeFields];
}

function parseStaffFields(fields: string[]): unknown {
  const [version, nonce, accessCounter, snapshotKind, snapshotId, ...changeFields] = fields;
  const [changeVersion, changeId, changeKind] = changeFields;
  return {
    version: Number(version),
    nonce,
    accessCounter: Number(accessCounter),
    snapshot: snapshotId ? { kind: snapshotKind, id: snapshotId } : undefined,
    change: changeId
      ? { version: Number(changeVersion), id: changeId, kind: changeKind }
      : undefined,
  };
}

export const staffCursorSchema = z.preprocess(parseStaffFields, staffCursorObjectSchema);

/** Returns the position in the order of changes after which the cursor's next changes lie. */
export function getChangePosition({ change, version }: StaffCursor) {
  return change ?? { version: version + 1, id: NIL_UUID, kind: '' };
}

/** The hash of a client's view of each kind, in the order of RECORD_KINDS. */
export const clientCursorSchema = z.array(z.string()).length(RECORD_KINDS.length);

export function encodeCursor(cursor: StaffCursor | string[]): string {
  return (Array.isArray(cursor) ? cursor : listStaffFields(cursor)).join(FIELD_SEPARATOR);
}

/** Returns undefined for an absent or unreadable cursor, which starts a full replacement. */
export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  encoded = '',
): z.output<Schema> | undefined {
  return schema.safeParse(encoded.split(FIELD_SEPARATOR)).data;
}
