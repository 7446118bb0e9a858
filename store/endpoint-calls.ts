import { DomainError } from '@traklin/domain/core/domain-error';
import type { Endpoint } from '@traklin/domain/core/endpoint';
import { parseInput } from '@traklin/domain/core/parse-input';
import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
} from '@traklin/domain/endpoints';
import type { WriteReply } from '@traklin/domain/records';

import { hasErrorCode, isTransientError } from '@/lib/api/errors';

import { isOfflineEndpoint } from './outbox/entry';
import { selectPendingEntries, selectRecordSyncState } from './outbox/selectors';
import { assertSessionActive, type Services } from './services';
import type { ActiveSession } from './session/active-session';

/** Validates `input` against the endpoint's declaration, and rejects with DomainError. */
export type CallEndpoint = <Name extends EndpointName>(
  endpointName: Name,
  input: EndpointInput<Name>,
) => Promise<EndpointOutput<Name>>;

type Input = Record<string, unknown>;

/** The server has changed nothing yet. The queued result is read from the store. */
const QUEUED_REPLY: WriteReply = { records: {}, removed: {} };

/** The server parses `input` itself, and a schema with a transform would refuse `parsedInput`. */
function addValidation(
  call: (endpointName: EndpointName, input: Input, parsedInput: Input) => Promise<unknown>,
): CallEndpoint {
  return async <Name extends EndpointName>(endpointName: Name, input: EndpointInput<Name>) => {
    const endpoint: Endpoint = endpoints[endpointName];
    const parsedInput = parseInput(endpoint.input, input);
    return (await call(endpointName, input, parsedInput)) as EndpointOutput<Name>;
  };
}

async function requestOnline({ api }: Services, endpoint: Endpoint, input: Input, key?: string) {
  try {
    return await api.requestEndpoint(endpoint, input, key);
  } catch (error) {
    if (endpoint.roles === 'public' || !hasErrorCode(error, 'no_connection')) throw error;
    throw new DomainError('requires_connection', error.message);
  }
}

/** Creates a function that calls the server directly, with no outbox and no pull. */
export function createEndpointCaller(services: Services): CallEndpoint {
  return addValidation((endpointName, input) =>
    requestOnline(services, endpoints[endpointName], input),
  );
}

/**
 * Creates the function that makes every change. A `worksOffline` write resolves once it is on disk
 * and visible. Any other write resolves once the server has applied it and a pull has followed.
 */
export function createWriteSubmitter(
  services: Services,
  requireSession: () => ActiveSession,
): CallEndpoint {
  const { store, createId } = services;
  // The latest write, if it may have been applied without a reply. Repeating it reuses its key.
  let unansweredWrite: { signature: string; key: string } | null = null;

  /** Prevents, for example, sending an invoice whose last edit the server does not have. */
  async function sendEarlierWrites({ syncLoop }: ActiveSession, input: Input): Promise<void> {
    if (selectPendingEntries(store.getState()).length > 0) await syncLoop.syncNow();
    const state = store.getState();
    if (typeof input.id !== 'string' || !selectRecordSyncState(state, input.id)) return;
    const code = state.sync.isOnline ? 'unsent_changes' : 'requires_connection';
    throw new DomainError(code, `Record ${input.id} has unsent outbox entries`);
  }

  async function sendOnlineWrite(session: ActiveSession, endpointName: EndpointName, input: Input) {
    const signature = JSON.stringify([endpointName, input]);
    const key = unansweredWrite?.signature === signature ? unansweredWrite.key : createId();
    await sendEarlierWrites(session, input);
    assertSessionActive(session.context.signal);
    try {
      const reply = await requestOnline(services, endpoints[endpointName], input, key);
      unansweredWrite = null;
      await session.syncLoop.pullNow();
      return reply;
    } catch (error) {
      const isUnanswered = error instanceof DomainError && isTransientError(error);
      unansweredWrite = isUnanswered ? { signature, key } : null;
      // A refusal often means that the replica is out of date.
      void session.syncLoop.pullNow();
      throw error;
    }
  }

  return addValidation(async (endpointName, input, parsedInput) => {
    const session = requireSession();
    if (!isOfflineEndpoint(endpointName)) return sendOnlineWrite(session, endpointName, input);

    await session.recordsLoaded;
    await session.outbox.addWrite({ endpointName, input: parsedInput });
    void session.syncLoop.syncNow();
    return QUEUED_REPLY;
  });
}
