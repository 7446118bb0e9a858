import type { Studio, User } from '@traklin/domain/account/records';
import type { EndpointName, EndpointOutput, ParsedInput } from '@traklin/domain/endpoints';
import type { ClientToServerEvents } from '@traklin/domain/socket-events';
import type { Request, Response, Router } from 'express';

import type { Database } from './database/connection';
import type { Job } from './jobs/job';
import type { Services } from './services';
import type { UserSocket } from './sockets/rooms';
import type { SavedChanges, Write } from './writes/write';

/** One authenticated request or socket event. It is also the ReadScope of its caller. */
export interface CallerContext {
  services: Services;
  db: Database;
  actor: User;
  studio: Studio;
  sessionId: string;
  idempotencyKey?: string;
}

export interface PublicContext {
  services: Services;
  /** The caller's IPv4 address or IPv6 network, for rate limits. */
  clientNetwork: string;
}

type Handlers<Context> = {
  [Name in EndpointName]?: (
    input: ParsedInput<Name>,
    context: Context,
  ) => Promise<EndpointOutput<Name>>;
};

/** What a feature adds to the server. Its endpoints that have a `rule` need nothing here. */
export interface Feature {
  /** Called after the role check and validation. A handler takes the place of the endpoint's rule. */
  handlers?: Handlers<CallerContext>;
  publicHandlers?: Handlers<PublicContext>;
  /** Called after the role check. They read the request and write the response themselves. */
  rawHandlers?: {
    [Name in EndpointName]?: (
      request: Request,
      response: Response,
      context: CallerContext,
    ) => Promise<void>;
  };
  /** `payload` is not validated. The result, or the error, becomes the acknowledgement. */
  socketHandlers?: {
    [Event in keyof ClientToServerEvents]?: (
      payload: unknown,
      context: CallerContext,
      socket: UserSocket,
    ) => Promise<unknown>;
  };
  onConnection?(socket: UserSocket, services: Services): void;
  /** Runs in the transaction after every `write.save`, whichever feature made it. */
  onSave?(write: Write<User | null>, changes: SavedChanges): Promise<void>;
  jobs?: Job<never>[];
  /** Routes for browsers, outside the API. */
  createPageRouter?(services: Services): Router;
}
