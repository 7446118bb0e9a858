import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Behind an untrusted proxy all callers share one address, and so one limit on failed logins. */
export function createProxyWarning(logger: Logger): RequestHandler {
  let hasWarned = false;
  return (request, _response, next) => {
    if (!hasWarned && request.get('X-Forwarded-For')) {
      hasWarned = true;
      logger.warn(
        'A request has X-Forwarded-For, but TRUST_PROXY is not set: all users share one rate limit',
      );
    }
    next();
  };
}
