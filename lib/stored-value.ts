import { DomainError } from '@traklin/domain/core/domain-error';
import type { z } from 'zod';

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredValue<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null,
): z.output<Schema> | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The platforms share no error code for a full disk, so every failed write is reported as one. */
export function throwStorageFull(cause: unknown): never {
  throw new DomainError('storage_full', `A storage write failed: ${String(cause)}`);
}
