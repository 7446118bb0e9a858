import { errorStatuses, type ErrorCode } from '../error-codes';
import type { FieldErrors } from './field-errors';

interface DomainErrorOptions {
  fields?: FieldErrors;
  /** Values for the translated message or for the screen that handles `code`. */
  details?: Record<string, unknown>;
}

/** A coded failure. `message` is for developers; the app shows the translation of `code`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: FieldErrors;
  readonly details?: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, options: DomainErrorOptions = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.status = errorStatuses[code];
    this.fields = options.fields;
    this.details = options.details;
  }
}
