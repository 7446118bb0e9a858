import { randomUUID } from 'node:crypto';

import { addDays } from '@traklin/domain/core/dates';
import { z } from 'zod';

export const FUTURE_DATE = addDays(new Date().toISOString().slice(0, 10), 14);

/** Returns a small value that `schema` accepts: optional fields are absent and nullable ones null. */
export function generateValue(schema: z.ZodType) {
  if (schema.safeParse(undefined).success) return undefined;
  if (schema instanceof z.ZodObject) return generateObject(schema);
  if (schema instanceof z.ZodEnum) return schema.options[0];
  if (schema instanceof z.ZodLiteral) return schema.value;
  if (schema instanceof z.ZodArray)
    return schema.safeParse([]).success ? [] : [generateValue(schema.element)];

  const id = randomUUID();
  const candidates = [
    null,
    false,
    1,
    30,
    'Some text',
    'USD',
    'UTC',
    id,
    FUTURE_DATE,
    `${FUTURE_DATE}T10:00:00.000Z`,
    `${id}@example.com`,
  ];
  const value = candidates.find((candidate) => schema.safeParse(candidate).success);
  if (value === undefined)
    throw new Error(`No candidate value satisfies this ${schema.type} schema`);
  return value;
}

/** Returns `fields` together with generated values for the other required fields of `schema`. */
export function generateObject(schema: z.ZodObject, fields: object = {}) {
  const generatedEntries = Object.entries(schema.shape)
    .filter(([field]) => !(field in fields))
    .map(([field, fieldSchema]) => [field, generateValue(fieldSchema)])
    .filter(([, value]) => value !== undefined);
  return { ...Object.fromEntries(generatedEntries), ...fields };
}
