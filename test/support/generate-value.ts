import { randomUUID } from 'node:crypto';

import { addDays } from '@traklin/domain/core/dates';
import { z } from 'zod';

export const FUTURE_DATE = addDays(new Date().toISOString().slice(0, 10), 14);

const CANDIDATE_GENERATORS = [
  ...[undefined, null, false, 1, 30, 'Some text', 'USD', 'UTC'].map((value) => () => value),
  () => [],
  () => randomUUID(),
  () => FUTURE_DATE,
  () => `${FUTURE_DATE}T10:00:00.000Z`,
  () => `${randomUUID()}@example.com`,
];

// Trying the candidates is slow, and fixtures need thousands of values.
const generatorsBySchema = new Map();

function findGenerator(schema: z.ZodType) {
  const candidate = CANDIDATE_GENERATORS.find((generate) => schema.safeParse(generate()).success);
  if (candidate) return candidate;
  if (schema instanceof z.ZodObject) return () => generateObject(schema);
  if (schema instanceof z.ZodArray) return () => [generateValue(schema.element)];
  if (schema instanceof z.ZodEnum) return () => schema.options[0];
  throw new Error(`None of CANDIDATE_GENERATORS satisfies this ${schema.type} schema`);
}

/** Returns a small value that `schema` accepts: optional fields are absent and nullable ones null. */
function generateValue(schema: z.ZodType) {
  if (!generatorsBySchema.has(schema)) generatorsBySchema.set(schema, findGenerator(schema));
  return generatorsBySchema.get(schema)();
}

/** Returns `fields` together with generated values for the other required fields of `schema`. */
export function generateObject(schema: z.ZodObject, fields: object = {}) {
  const generatedEntries = Object.entries(schema.shape)
    .filter(([field]) => !(field in fields))
    .map(([field, fieldSchema]) => [field, generateValue(fieldSchema)])
    .filter(([, value]) => value !== undefined);
  return { ...Object.fromEntries(generatedEntries), ...fields };
}
