import { DomainError } from '@traklin/domain/core/domain-error';
import { errorBodySchema } from '@traklin/domain/core/error-body';
import { errorStatuses, type ErrorCode } from '@traklin/domain/error-codes';

/** Statuses that a reverse proxy answers with a body of its own. */
const PROXY_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  429: 'rate_limited',
  500: 'server_error',
  502: 'server_unavailable',
  503: 'server_unavailable',
  504: 'server_unavailable',
};

/** A maintenance page may ask for hours, during which unsent writes would not be retried. */
const MAX_RETRY_AFTER_MS = 300_000;

function isErrorCode(code: string): code is ErrorCode {
  return code in errorStatuses;
}

/** Returns the error that `body` describes, or null when it is not one of the API's error bodies. */
export function parseErrorBody(body: unknown, status = 400): DomainError | null {
  const parsed = errorBodySchema.safeParse(body);
  if (!parsed.success) return null;
  const { code, message, fields, details } = parsed.data.error;
  const fallbackCode = PROXY_ERROR_CODES[status] ?? 'invalid_input';
  return new DomainError(isErrorCode(code) ? code : fallbackCode, message, { fields, details });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns the JSON of a successful response and throws DomainError for any other. A response that
 * came from neither the API nor its proxy, such as a captive portal's page, is `no_connection`.
 */
export function parseResponse(status: number, text: string, retryAfter?: string | null): unknown {
  const body = parseJson(text);
  if (status >= 200 && status < 300 && body !== undefined) return body;

  const { code, message, fields, details } =
    parseErrorBody(body, status) ??
    new DomainError(
      PROXY_ERROR_CODES[status] ?? 'no_connection',
      `The response with status ${status} did not come from the API`,
      { details: { intermediaryStatus: status } },
    );
  const retryAfterSeconds = Number(retryAfter);
  throw new DomainError(code, message, {
    fields,
    details: retryAfterSeconds > 0 ? { ...details, retryAfterSeconds } : details,
  });
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is DomainError {
  return error instanceof DomainError && error.code === code;
}

/** True when the same request may succeed later, and may already have been applied. */
export function isTransientError(error: DomainError): boolean {
  return error.status === 401 || error.status === 429 || error.status >= 500;
}

/**
 * True when the request's own content may be the cause: a 500, or a refusal by a firewall or proxy.
 * The latter differs from a captive portal's only in that other requests succeed.
 */
export function mayBeRequestSpecific({ status, details }: DomainError): boolean {
  const intermediaryStatus = Number(details?.intermediaryStatus);
  return (
    status === 500 || (status !== 429 && intermediaryStatus >= 400 && intermediaryStatus < 500)
  );
}

export function getRetryAfterMs(error: DomainError): number {
  return Math.min(Number(error.details?.retryAfterSeconds ?? 0) * 1_000, MAX_RETRY_AFTER_MS);
}
