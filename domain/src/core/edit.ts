import { dequal } from 'dequal';
import { z } from 'zod';

import { DomainError } from './domain-error';
import { idSchema } from './fields';

/** The changed fields of a record, with their previous values in `was`. */
export type Edit<Fields> = Partial<Fields> & { id: string; was?: Partial<Fields> };

/**
 * Creates the input schema of a PATCH endpoint. `editableFields` must have no defaults. Any other
 * field is refused, because a success would report a change that was not made.
 */
export function createEditSchema<Shape extends z.ZodRawShape>(editableFields: z.ZodObject<Shape>) {
  const changes = editableFields.partial();
  return z.strictObject({ ...changes.shape, id: idSchema, was: changes.optional() });
}

function listDefinedFields<Fields extends object>(values: Fields): (keyof Fields)[] {
  return (Object.keys(values) as (keyof Fields)[]).filter((field) => values[field] !== undefined);
}

/**
 * Builds the edit from `original`, the record as the form first showed it, to `values`. Returns
 * null when nothing differs. If one of `linkedFields` changes, all of them are sent.
 */
export function buildEdit<Fields extends object>(
  original: NoInfer<{ [Field in keyof Fields]: unknown }> & { id: string },
  values: Fields,
  linkedFields: readonly NoInfer<keyof Fields>[] = [],
): Edit<Fields> | null {
  const changedFields = listDefinedFields(values).filter(
    (field) => !dequal(original[field], values[field]),
  );
  if (changedFields.length === 0) return null;
  if (linkedFields.some((field) => changedFields.includes(field)))
    changedFields.push(...linkedFields);

  const changes = Object.fromEntries(changedFields.map((field) => [field, values[field]]));
  const was = Object.fromEntries(changedFields.map((field) => [field, original[field]]));
  return { ...changes, id: original.id, was } as Edit<Fields>;
}

/** Like `buildEdit`, for PATCH /me and PATCH /studio, which take no id. */
export function buildSingletonEdit<Fields extends object>(
  original: NoInfer<{ [Field in keyof Fields]: unknown }> & { id: string },
  values: Fields,
): Omit<Edit<Fields>, 'id'> | null {
  const edit = buildEdit(original, values);
  if (!edit) return null;
  const { id: _id, ...changes } = edit;
  return changes;
}

/**
 * Returns `record` with `edit` applied. Throws `edit_conflict`, with the stored values in
 * `details.current`, when a field holds neither its `was` value nor its new value.
 */
export function applyEdit<Stored extends { id: string }>(
  record: Stored,
  edit: NoInfer<Partial<Stored> & { was?: Partial<Stored> }>,
): Stored {
  const { was, ...rest } = edit;
  const changes = rest as Partial<Stored>;
  const changedFields = listDefinedFields(changes).filter(
    (field) => !dequal(record[field], changes[field]),
  );
  const conflictingFields = changedFields.filter(
    (field) => was?.[field] !== undefined && !dequal(record[field], was[field]),
  );

  if (conflictingFields.length > 0) {
    throw new DomainError(
      'edit_conflict',
      `Fields of ${record.id} differ from "was": ${conflictingFields.join(', ')}`,
      {
        fields: Object.fromEntries(conflictingFields.map((field) => [field, 'edit_conflict'])),
        details: {
          current: Object.fromEntries(conflictingFields.map((field) => [field, record[field]])),
        },
      },
    );
  }
  return {
    ...record,
    ...Object.fromEntries(changedFields.map((field) => [field, changes[field]])),
  };
}

/**
 * Returns the part of `edit` that conflicts with `stored`, and the edit to send for each choice.
 * Both keep the changes that do not conflict. A conflict in one of `linkedFields` covers them all.
 */
export function buildConflictResolutions<Input extends { was?: object }>(
  edit: Input,
  stored: Record<string, unknown>,
  conflictingFields: readonly string[],
  linkedFields: readonly string[],
) {
  const hasLinkedConflict = linkedFields.some((field) => conflictingFields.includes(field));
  const fields = hasLinkedConflict ? [...conflictingFields, ...linkedFields] : conflictingFields;
  const was = { ...edit.was, ...Object.fromEntries(fields.map((field) => [field, stored[field]])) };
  const entries = Object.entries(edit);
  const conflictingChanges = Object.fromEntries(
    entries.filter(([field]) => fields.includes(field)),
  );
  const otherChanges = Object.fromEntries(entries.filter(([field]) => !fields.includes(field)));
  return {
    conflict: { ...conflictingChanges, was },
    edits: { mine: { ...edit, was }, theirs: otherChanges as Input },
  };
}
