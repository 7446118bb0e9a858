import { promisify } from 'node:util';

import { DomainError } from '@traklin/domain/core/domain-error';
import type { Endpoint } from '@traklin/domain/core/endpoint';
import { parseInput } from '@traklin/domain/core/parse-input';
import { endpoints, type EndpointName } from '@traklin/domain/endpoints';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';

import { authenticateCaller, parseBearerToken } from '../account/authenticate';
import type { PublicContext } from '../feature';
import type { Services } from '../services';
import { getClientNetwork } from './client-network';
import {
  assertRoleAllowed,
  findHandler,
  invokeEndpoint,
  parseIdempotencyKey,
  type UntypedHandler,
} from './invoke-endpoint';

const MAX_JSON_BYTES = 1024 * 1024;

const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

/** Merges the path parameters into the query (GET) or the JSON body. */
async function readInput(request: Request, response: Response): Promise<unknown> {
  if (request.method === 'GET') return { ...request.query, ...request.params };
  await parseJsonBody(request, response);
  const hasOtherContent = request.is('json') === false && request.get('Content-Length') !== '0';
  if (hasOtherContent || Array.isArray(request.body)) {
    throw new DomainError('invalid_input', 'The body must be an object of type application/json');
  }
  return { ...request.body, ...request.params };
}

function createPublicRoute(services: Services, name: EndpointName): RequestHandler {
  const handler = findHandler(services.features, 'publicHandlers', name) as
    UntypedHandler<PublicContext> | undefined;
  return async (request, response) => {
    if (!handler) throw new Error(`Public endpoint ${name} has no handler`);
    const input = parseInput(endpoints[name].input, await readInput(request, response));
    response.json(await handler(input, { services, clientNetwork: getClientNetwork(request) }));
  };
}

function createAuthenticatedRoute(services: Services, name: EndpointName): RequestHandler {
  const rawHandler = findHandler(services.features, 'rawHandlers', name);
  return async (request, response) => {
    const caller = await authenticateCaller(
      services,
      parseBearerToken(request.get('Authorization')),
    );
    assertRoleAllowed(caller, name);
    const context = {
      ...caller,
      idempotencyKey: parseIdempotencyKey(request.get('Idempotency-Key')),
    };
    if (rawHandler) await rawHandler(request, response, context);
    else response.json(await invokeEndpoint(context, name, await readInput(request, response)));
  };
}

function countPathParameters(name: EndpointName): number {
  return endpoints[name].path.split(':').length - 1;
}

/** Mounts every endpoint that the domain declares. */
export function createEndpointRouter(services: Services): Router {
  const router = express.Router();
  // A literal path, such as /calls/availability, must be tried before /calls/:id.
  const names = (Object.keys(endpoints) as EndpointName[]).sort(
    (first, second) => countPathParameters(first) - countPathParameters(second),
  );
  for (const name of names) {
    const { method, path, roles } = endpoints[name];
    const createRoute = roles === 'public' ? createPublicRoute : createAuthenticatedRoute;
    router[method.toLowerCase() as Lowercase<Endpoint['method']>](
      path,
      createRoute(services, name),
    );
  }
  return router;
}
