import { DomainError } from '@traklin/domain/core/domain-error';
import type { ErrorBody } from '@traklin/domain/core/error-body';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION = /^22/;
/** Lost connections, deadlocks, exhausted resources, lock and statement timeouts, shutdowns. */
const TRANSIENT_FAILURE = /^(08|25P03|28|3D|40|53|55|57|58)/;

function createUnavailableError(): DomainError {
  return new DomainError('server_unavailable', 'The database is busy or unreachable; retry');
}

function translateDatabaseError({
  code = '',
  constraint = '',
  table,
}: pg.DatabaseError): DomainError | undefined {
  if (code === UNIQUE_VIOLATION && constraint === 'users_email_unique') {
    return new DomainError('email_taken', 'Another user has this email', {
      fields: { email: 'email_taken' },
    });
  }
  if (code === UNIQUE_VIOLATION && constraint.endsWith('_pkey')) {
    return new DomainError('id_taken', `A record in ${table} already has this id`);
  }
  if (code === FOREIGN_KEY_VIOLATION) {
    return new DomainError('not_found', `A record in ${table} refers to one that does not exist`);
  }
  if (DATA_EXCEPTION.test(code))
    return new DomainError('invalid_input', 'A value cannot be stored');
  return TRANSIENT_FAILURE.test(code) ? createUnavailableError() : undefined;
}

/** Express and its body parsers mark a malformed request with a 4xx `status`. */
function translateRequestError(error: Error): DomainError | undefined {
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new DomainError('payload_too_large', 'The request body is too large');
  if (status === 404) return new DomainError('not_found', 'The file does not exist');
  if (status >= 400 && status < 500)
    return new DomainError('invalid_input', 'The request path or body is malformed');
  return undefined;
}

function translateError(error: unknown): DomainError | undefined {
  if (error instanceof DomainError) return error;
  if (error instanceof pg.DatabaseError) return translateDatabaseError(error);
  if (error instanceof DrizzleQueryError) {
    return error.cause instanceof pg.DatabaseError
      ? translateDatabaseError(error.cause)
      : createUnavailableError();
  }
  return error instanceof Error ? translateRequestError(error) : undefined;
}

/** Returns the API's answer to anything thrown, and logs the failures that are the server's. */
export function toErrorReply(error: unknown, logger: Logger): { status: number; body: ErrorBody } {
  const { status, code, message, fields, details } =
    translateError(error) ?? new DomainError('server_error', 'The server failed; see its log');
  if (status >= 500) logger[status === 500 ? 'error' : 'warn']({ error }, 'Request failed');
  return { status, body: { error: { code, message, fields, details } } };
}
