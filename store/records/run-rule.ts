import { DomainError } from '@traklin/domain/core/domain-error';
import type { Endpoint } from '@traklin/domain/core/endpoint';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { RecordChanges } from '@traklin/domain/core/rule';
import { endpoints } from '@traklin/domain/endpoints';
import { RECORD_KINDS } from '@traklin/domain/records';

import type { Write } from '@/store/outbox/entry';
import type { Account } from '@/store/session/slice';

function assertIdsUnused(records: RecordReader, { created = {} }: RecordChanges): void {
  for (const kind of RECORD_KINDS) {
    const duplicate = created[kind]?.find(({ id }) => records.get(kind, id));
    if (duplicate) throw new DomainError('id_taken', `A record in ${kind} has id ${duplicate.id}`);
  }
}

/** Returns what the server would change for `write`, or throws the DomainError it would answer. */
export function runRule(write: Write, records: RecordReader, account: Account): RecordChanges {
  const endpoint: Endpoint = endpoints[write.endpointName];
  const actor = records.get('users', account.user.id) ?? account.user;
  const studio = records.get('studios', account.studio.id) ?? account.studio;
  if (endpoint.roles !== 'public' && !endpoint.roles.includes(actor.role)) {
    throw new DomainError('forbidden', `Role ${actor.role} may not call ${write.endpointName}`);
  }

  const context = { records, actor, studio, now: write.queuedAt, writeKey: write.key };
  const changes = endpoint.rule?.(write.input, context) ?? {};
  assertIdsUnused(records, changes);
  return changes;
}
