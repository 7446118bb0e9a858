import { DomainError } from '@traklin/domain/core/domain-error';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { authenticateCaller, loadCallerContext, parseBearerToken } from '../account/authenticate';
import { toErrorReply } from '../http/error-reply';
import type { Services } from '../services';
import { getRoleRoom, getSessionRoom, getUserRoom, type UserSocket } from './rooms';

/** Per session. Joining a six-person call exchanges about a hundred signalling events. */
const EVENT_RATE_LIMIT = { points: 1_000, duration: 10 };

async function authenticateSocket(services: Services, socket: UserSocket): Promise<void> {
  const { auth, headers } = socket.handshake;
  const token =
    typeof auth.token === 'string' ? auth.token : parseBearerToken(headers.authorization);
  const { actor, studio, sessionId } = await authenticateCaller(services, token);
  socket.data = { userId: actor.id, studioId: studio.id, sessionId };
  await socket.join([getUserRoom(actor.id), getSessionRoom(sessionId), getRoleRoom(actor)]);
}

/** Authenticates sockets and routes their events to the features' handlers. */
export function acceptSockets(services: Services): void {
  const { io, features, logger } = services;
  const handlers = new Map(
    features.flatMap((feature) => Object.entries(feature.socketHandlers ?? {})),
  );
  const eventLimiter = new RateLimiterMemory(EVENT_RATE_LIMIT);

  async function handleEvent(
    socket: UserSocket,
    event: string,
    payload: unknown,
    previousEvent: Promise<unknown>,
  ) {
    await eventLimiter.consume(socket.data.sessionId).catch(() => {
      throw new DomainError('rate_limited', 'Too many socket events');
    });
    const handler = handlers.get(event);
    if (!handler) throw new DomainError('not_found', 'Unknown socket event');
    await previousEvent;
    return handler(payload, await loadCallerContext(services, socket.data.sessionId), socket);
  }

  io.use((socket, next) => {
    authenticateSocket(services, socket).then(
      () => next(),
      (error: unknown) => next(new Error(toErrorReply(error, logger).body.error.code)),
    );
  });

  io.on('connection', (socket) => {
    // One socket's events are handled in order, because messages and signalling depend on it.
    let pendingEvents: Promise<unknown> = Promise.resolve();
    socket.onAny((event: string, ...values: unknown[]) => {
      const acknowledge = values.at(-1);
      const handled = handleEvent(socket, event, values[0], pendingEvents)
        .catch((error: unknown) => toErrorReply(error, logger).body)
        .then((reply) => {
          if (typeof acknowledge === 'function') acknowledge(reply ?? {});
        });
      pendingEvents = pendingEvents.then(() => handled);
    });
    for (const feature of features) feature.onConnection?.(socket, services);
  });
}
