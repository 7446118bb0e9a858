import { randomUUID } from 'node:crypto';

import { deriveId } from '@traklin/domain/core/derived-id';
import { DomainError } from '@traklin/domain/core/domain-error';
import { idSchema } from '@traklin/domain/core/fields';
import type { IdsByKind, WriteReply } from '@traklin/domain/records';

import { loadSession, loadStudio } from '../account/load-session';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import type { CallerContext } from '../feature';
import { loadChangedRecords } from '../records/load-changed';
import type { ReadScope } from '../records/record-source';
import type { Services } from '../services';
import { createWrite, type Write, type WriteOutcome } from './write';
import { findLoggedWrite, logWrite, raiseStudioVersion } from './write-log';

/** Rolls back the transaction of a write whose idempotency key has been seen before. */
class RepeatedWriteError extends Error {
  constructor(readonly reply: WriteReply) {
    super('The idempotency key has been used');
  }
}

/** Record ids derive from the write key, so a key that another user might also choose is salted. */
function getWriteKey({ actor, idempotencyKey }: CallerContext): string {
  if (idempotencyKey === undefined) return randomUUID();
  return idSchema.safeParse(idempotencyKey).success
    ? idempotencyKey
    : deriveId(actor.id, idempotencyKey);
}

function runStudioTransaction<Result>(
  services: Services,
  studioId: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  return services.runInStudioQueue(studioId, () => runTransaction(services.db, work));
}

function createOutcome(): WriteOutcome {
  return { changedIds: {}, deletedIds: {}, syncRooms: new Set(), effects: [] };
}

/** A client is not told the ids of hidden records that their write changed. */
async function loadReply(
  scope: ReadScope,
  changedIds: IdsByKind,
  deletedIds: IdsByKind,
): Promise<WriteReply> {
  const { records, removed } = await loadChangedRecords(scope, changedIds);
  return { records, removed: scope.actor?.role === 'client' ? deletedIds : removed };
}

async function publishOutcome(
  { emitSync, logger }: Services,
  outcome: WriteOutcome,
): Promise<void> {
  emitSync([...outcome.syncRooms]);
  for (const effect of outcome.effects) {
    try {
      await effect();
    } catch (error) {
      logger.error({ error }, 'An afterCommit effect failed');
    }
  }
}

/**
 * Runs `work` for a signed-in caller under the studio's lock, at most once per idempotency key.
 * Hashing, image work and network calls belong before or after it.
 */
export async function runWrite(
  context: CallerContext,
  work: (write: Write) => Promise<unknown>,
): Promise<WriteReply> {
  const { services, sessionId, idempotencyKey = null } = context;
  const outcome = createOutcome();
  try {
    const reply = await runStudioTransaction(services, context.studio.id, async (db) => {
      // These run in order, so both reads see whatever committed during the wait for the lock.
      const [version, { actor, studio }, loggedIds] = await Promise.all([
        raiseStudioVersion(db, context.studio.id),
        loadSession(db, sessionId),
        idempotencyKey && findLoggedWrite(db, context.actor.id, idempotencyKey),
      ]);
      if (actor.role !== context.actor.role) {
        throw new DomainError(
          'server_unavailable',
          "The caller's role changed; send the request again",
        );
      }
      if (loggedIds)
        throw new RepeatedWriteError(await loadReply({ db, studio, actor }, loggedIds, {}));

      await work(
        createWrite({ services, db, studio, actor, writeKey: getWriteKey(context) }, outcome),
      );
      const { changedIds } = outcome;
      const [, writeReply] = await Promise.all([
        logWrite(db, {
          studioId: studio.id,
          version,
          userId: actor.id,
          idempotencyKey,
          changedIds,
        }),
        loadReply({ db, studio, actor }, changedIds, outcome.deletedIds),
      ]);
      return writeReply;
    });
    await publishOutcome(services, outcome);
    return reply;
  } catch (error) {
    if (error instanceof RepeatedWriteError) return error.reply;
    throw error;
  }
}

/** Runs `work` under the studio's lock on the server's own behalf, as in a job. */
export async function runSystemWrite<Result>(
  services: Services,
  studioId: string,
  work: (write: Write<null>) => Promise<Result>,
): Promise<Result> {
  const outcome = createOutcome();
  const result = await runStudioTransaction(services, studioId, async (db) => {
    const version = await raiseStudioVersion(db, studioId);
    await logWrite(db, { studioId, version, userId: null, idempotencyKey: null, changedIds: {} });
    const studio = await loadStudio(db, studioId);
    return work(
      createWrite({ services, db, studio, actor: null, writeKey: randomUUID() }, outcome),
    );
  });
  await publishOutcome(services, outcome);
  return result;
}
