import type { RequestHandler } from 'express';
import type { SendMailOptions } from 'nodemailer';
import type { Logger } from 'pino';

import type { AccessTokens } from './account/access-tokens';
import type { PooledDatabase } from './database/connection';
import type { Feature } from './feature';
import type { PaymentProvider } from './invoices/payment-provider';
import type { Settings } from './settings';
import type { SocketServer } from './sockets/rooms';
import type { EmitSync } from './sync/sync-emitter';
import type { RunInStudioQueue } from './writes/studio-queue';

/** What an entry point hands to the server. */
export interface ServerAdapters {
  logger: Logger;
  mailer: { sendMail(message: SendMailOptions): Promise<unknown> };
  /** Runs before the security headers and every route. */
  middleware?: RequestHandler[];
  /** Payment methods in addition to bank transfer. */
  paymentProviders?: PaymentProvider[];
  /** Exempts a URL from share import's check for a public address. Production passes none. */
  isTrustedImportUrl?: (url: URL) => boolean;
}

/** What one running server shares between its handlers and jobs. */
export interface Services extends ServerAdapters {
  settings: Settings & { publicUrl: string };
  db: PooledDatabase;
  io: SocketServer;
  emitSync: EmitSync;
  runInStudioQueue: RunInStudioQueue;
  accessTokens: AccessTokens;
  features: readonly Feature[];
}
