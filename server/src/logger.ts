import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** SQLSTATE classes whose messages quote the values of a query. */
const DATA_EXCEPTION = /^22/;

/** Returns an error's message without query parameters, which hold users' text and secrets. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `${describeError(error.cause)}, in query: ${error.query.slice(0, 300)}`;
  }
  if (error instanceof pg.DatabaseError) {
    const code = error.code ?? '';
    return `PostgreSQL ${code}: ${DATA_EXCEPTION.test(code) ? 'data exception' : error.message}`;
  }
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : `Thrown ${typeof error}`;
}

function serializeError(error: unknown) {
  // A stack starts with the unredacted message, so only what follows the message is kept.
  const stack = error instanceof Error ? error.stack?.replace(error.message, '') : undefined;
  return { message: describeError(error), stack };
}

/** Creates the JSON logger. Log a failure as `{ error }`, so that it is redacted. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}
