import { DomainError } from '@traklin/domain/core/domain-error';
import type { ErrorBody } from '@traklin/domain/core/error-body';
import type { ClientToServerEvents, ServerToClientEvents } from '@traklin/domain/socket-events';
import { io, type Socket } from 'socket.io-client';

import { parseErrorBody } from './errors';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8_000;

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

type ClientEvent = keyof ClientToServerEvents;
type EventArguments<Event extends ClientEvent> = Parameters<ClientToServerEvents[Event]>;
type EventReply<Event extends ClientEvent> = Exclude<
  Parameters<NonNullable<EventArguments<Event>[1]>>[0],
  ErrorBody
>;

/** Resolves with the event's acknowledgement and rejects only with DomainError. */
export type EmitEvent = <Event extends ClientEvent>(
  event: Event,
  payload: EventArguments<Event>[0],
) => Promise<EventReply<Event>>;

/** Creates a disconnected socket. Each handshake reads the current access token. */
export function createSocket(apiUrl: string, getAccessToken: () => string | undefined): AppSocket {
  return io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (sendCredentials) => sendCredentials({ token: getAccessToken() }),
  });
}

export function createEventEmitter(socket: Socket): EmitEvent {
  return async (event: string, payload: unknown) => {
    // Socket.IO would buffer the event and send it on the next connection, as whoever signs in.
    if (!socket.connected) {
      throw new DomainError('requires_connection', `Cannot emit ${event}: the socket is closed`);
    }
    const reply = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch(() => {
        const code = socket.connected ? 'request_timeout' : 'requires_connection';
        throw new DomainError(code, `The event ${event} was not acknowledged`);
      });
    const error = parseErrorBody(reply);
    if (error) throw error;
    return reply;
  };
}
