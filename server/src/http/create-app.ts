import { constants as zlibConstants } from 'node:zlib';

import { DomainError } from '@traklin/domain/core/domain-error';
import compression from 'compression';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createPageErrorHandler } from '../pages/error-page';
import type { Services } from '../services';
import { createEndpointRouter } from './endpoint-router';
import { toErrorReply } from './error-reply';
import { buildOpenApiDocument } from './openapi';
import { createProxyWarning } from './proxy-warning';

/** The fastest levels: higher ones shrink a first sync little and slow it down severalfold. */
const COMPRESSION_OPTIONS = {
  level: 1,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

/** Logs the path without the query, which can hold a token. */
function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = Date.now();
    response.once('finish', () => {
      logger.debug(
        { method, path, status: response.statusCode, durationMs: Date.now() - startTime },
        'Request',
      );
    });
    next();
  };
}

function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, body } = toErrorReply(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (status === 429 || status === 503) {
      response.set('Retry-After', String(body.error.details?.retryAfterSeconds ?? 1));
    }
    response.status(status).type('json').json(body);
  };
}

export function createApp(services: Services): Express {
  const { settings, logger, features, middleware = [] } = services;
  const app = express();
  app.set('trust proxy', settings.trustProxy ?? false);
  app.disable('x-powered-by');
  app.disable('etag');

  if (logger.isLevelEnabled('debug')) app.use(createRequestLogger(logger));
  if (settings.trustProxy === undefined) app.use(createProxyWarning(logger));
  // Pages add the rest of helmet's headers, which would double the size of an idle sync.
  app.use(...middleware, helmet.xContentTypeOptions(), helmet.strictTransportSecurity());
  app.use(compression(COMPRESSION_OPTIONS), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createEndpointRouter(services));
  let openApiDocument: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    openApiDocument ??= buildOpenApiDocument(settings.publicUrl);
    response.json(openApiDocument);
  });

  // Forms must keep working when PUBLIC_URL is plain HTTP on a local network.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  for (const feature of features) {
    const pageRouter = feature.createPageRouter?.(services);
    if (pageRouter) app.use(pageRouter.use(createPageErrorHandler(logger)));
  }
  app.use(({ method }) => {
    throw new DomainError('not_found', `No ${method} endpoint has this path`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
