import type { z } from 'zod';

/**
 * Maps a dotted field path to an error code. A code that refers to a limit carries it after a
 * colon, as in `too_long:120`.
 */
export type FieldErrors = Record<string, string>;

export function getFieldErrorCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'unrecognized_keys') return 'not_editable';
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return `too_short:${issue.minimum}`;
    if (issue.origin === 'array') return `too_few:${issue.minimum}`;
    return `too_small:${issue.minimum}`;
  }
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return `too_long:${issue.maximum}`;
    if (issue.origin === 'array') return `too_many:${issue.maximum}`;
    return `too_big:${issue.maximum}`;
  }
  return 'invalid_value';
}

/** Returns the first error code of each field. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    const paths =
      issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => [...issue.path, key])
        : [issue.path];
    for (const path of paths) fieldErrors[path.join('.')] ??= issue.message;
  }
  return fieldErrors;
}
