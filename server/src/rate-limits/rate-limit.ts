import { hash } from 'node:crypto';

import { DomainError } from '@traklin/domain/core/domain-error';
import { DrizzleQueryError, getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Services } from '../services';
import { rateLimits } from './tables';

/** At most `maxCount` uses per key in each window, counted across all server processes. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter({ db }: Services, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Keys hold email and network addresses, which the table has no need to keep. */
const hashKey = (key: string) => hash('sha256', key, 'base64url');

function createLimitError(limit: RateLimit, usage: RateLimiterRes): DomainError {
  const retryAfterSeconds = Math.max(1, Math.ceil(usage.msBeforeNext / 1_000));
  return new DomainError(
    'rate_limited',
    `The limit ${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} seconds`,
    { details: { retryAfterSeconds } },
  );
}

/** Counts one use, and throws `rate_limited` past the limit. Call it outside a write. */
export async function consumeRateLimit(
  services: Services,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(services, limit).consume(hashKey(key));
  } catch (reason) {
    if (reason instanceof RateLimiterRes) throw createLimitError(limit, reason);
    throw new DrizzleQueryError(limit.name, [], reason as Error);
  }
}

/** Throws `rate_limited` when no use is left, without counting one. */
export async function assertWithinRateLimit(
  services: Services,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const usage = await createLimiter(services, limit)
    .get(hashKey(key))
    .catch((cause: Error) => {
      throw new DrizzleQueryError(limit.name, [], cause);
    });
  if (usage?.remainingPoints === 0) throw createLimitError(limit, usage);
}
