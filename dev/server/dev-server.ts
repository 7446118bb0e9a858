import { createLogger } from '@traklin/server/logger';
import { buildSettings, parseEnvironment, serverEnvironmentSchema } from '@traklin/server/settings';
import { startServer, type RunningServer } from '@traklin/server/start-server';
import { Router } from 'express';

import { createBrowserMiddleware } from './browser-middleware';
import { createMailbox } from './mailbox';
import { createPdfPrinter } from './pdf-printer';
import { sampleShopRouter } from './sample-shop';
import { SAMPLE_SHOP_PATH } from './sample-shop-path';
import { testCardProvider } from './test-card';

const DEFAULT_ENVIRONMENT = {
  AUTH_SECRET: 'development-only-secret-of-the-sample-studio',
  MAIL_FROM: 'Traklin <mail@traklin.test>',
  // The schema requires these two. The mailbox replaces SMTP, and links use the bound address.
  SMTP_URL: 'smtp://localhost',
  PUBLIC_URL: 'http://localhost',
};

/** A browser cannot open `traklin://`, so links in mail are redirected to the browser app. */
function createLinkRouter(browserAppUrl: string | undefined): Router {
  return Router().get('/open', ({ query: { path } }, response, next) => {
    if (!browserAppUrl || typeof path !== 'string' || !path.startsWith('/')) return next();
    response.redirect(browserAppUrl + path);
  });
}

/** Starts the real server with development adapters. `environment` holds the server's settings. */
export async function startDevServer(
  environment: Record<string, string | undefined>,
  browserAppUrl?: string,
): Promise<RunningServer> {
  const variables = parseEnvironment(serverEnvironmentSchema, {
    ...DEFAULT_ENVIRONMENT,
    ...environment,
  });
  const settings = { ...buildSettings(variables), publicUrl: environment.PUBLIC_URL };
  const mailbox = createMailbox();
  const printer = createPdfPrinter();

  const server: RunningServer = await startServer(settings, {
    logger: createLogger('warn'),
    mailer: mailbox.mailer,
    middleware: [
      ...createBrowserMiddleware(printer),
      mailbox.router,
      sampleShopRouter,
      createLinkRouter(browserAppUrl),
    ],
    paymentProviders: [testCardProvider],
    isTrustedImportUrl: (url) => url.href.startsWith(server.url + SAMPLE_SHOP_PATH),
  });

  return {
    ...server,
    async stop() {
      await Promise.all([server.stop(), printer.close()]);
    },
  };
}
