import { DomainError } from '@traklin/domain/core/domain-error';
import pLimit, { type LimitFunction } from 'p-limit';

import { LOCK_TIMEOUT_MS } from '../database/connection';

/** One write holds the studio's lock while the next waits for it. */
const MAX_CONNECTIONS_PER_STUDIO = 2;

export type RunInStudioQueue = <Result>(
  studioId: string,
  work: () => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that queues a studio's further writes in memory. Waiting for the lock in
 * PostgreSQL, they would take every connection of the pool from the other studios.
 */
export function createStudioQueue(): RunInStudioQueue {
  const limitsByStudioId = new Map<string, LimitFunction>();

  return (studioId, work) => {
    const limit = limitsByStudioId.get(studioId) ?? pLimit(MAX_CONNECTIONS_PER_STUDIO);
    limitsByStudioId.set(studioId, limit);
    const deadline = performance.now() + LOCK_TIMEOUT_MS;
    return limit(() => {
      if (performance.now() < deadline) return work();
      throw new DomainError(
        'server_unavailable',
        `The write waited over ${LOCK_TIMEOUT_MS} ms for the studio's lock; retry`,
      );
    });
  };
}
