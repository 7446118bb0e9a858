import type { z } from 'zod';

import { DomainError } from './domain-error';
import { collectFieldErrors } from './field-errors';

/** Returns `value` parsed by `schema`, or throws `invalid_input` with a code per field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields = collectFieldErrors(result.error);
  throw new DomainError('invalid_input', `Invalid fields: ${JSON.stringify(fields)}`, { fields });
}
