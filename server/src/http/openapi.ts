import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { Endpoint } from '@traklin/domain/core/endpoint';
import { errorBodySchema } from '@traklin/domain/core/error-body';
import { endpoints } from '@traklin/domain/endpoints';
import { writeReplySchema } from '@traklin/domain/sync/page';
import { z } from 'zod';

import serverPackage from '../../package.json' with { type: 'json' };

const PATH_PARAMETER = /:(\w+)/g;

const errorComponent = errorBodySchema.meta({ id: 'Error' });
const writeReplyComponent = writeReplySchema.meta({ id: 'WriteReply' });
const bytesSchema = z.string().meta({ format: 'binary' });
const idempotencyHeaderSchema = z.object({ 'Idempotency-Key': z.string().max(200).optional() });

function describeRequest({
  method,
  path,
  input,
  transfer,
  roles,
}: Endpoint): RouteConfig['request'] {
  const parameterNames = [...path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
  const fields = Object.entries(input.shape);
  const params = z.object(
    Object.fromEntries(fields.filter(([name]) => parameterNames.includes(name))),
  );
  const rest = z.object(
    Object.fromEntries(fields.filter(([name]) => !parameterNames.includes(name))),
  );
  if (method === 'GET') return { params, query: rest };

  const headers = roles === 'public' ? undefined : idempotencyHeaderSchema;
  const [mediaType, schema] =
    transfer === 'upload'
      ? ['multipart/form-data', rest.extend({ file: bytesSchema })]
      : ['application/json', rest];
  return { params, headers, body: { content: { [mediaType]: { schema } } } };
}

function describeResponses({ output, transfer }: Endpoint): RouteConfig['responses'] {
  const [mediaType, schema] =
    transfer === 'download'
      ? ['*/*', bytesSchema]
      : ['application/json', output ?? writeReplyComponent];
  return {
    200: { description: 'Success', content: { [mediaType]: { schema } } },
    default: {
      description: 'Failure',
      content: { 'application/json': { schema: errorComponent } },
    },
  };
}

export function buildOpenApiDocument(publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const { roles } = endpoint;
    registry.registerPath({
      operationId: name,
      method: endpoint.method.toLowerCase() as RouteConfig['method'],
      path: endpoint.path.replace(PATH_PARAMETER, '{$1}'),
      summary: endpoint.summary,
      description: roles === 'public' ? 'Needs no access token.' : `Roles: ${roles.join(', ')}.`,
      security: roles === 'public' ? [] : [{ accessToken: [] }],
      request: describeRequest(endpoint),
      responses: describeResponses(endpoint),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Traklin', version: serverPackage.version },
    servers: [{ url: publicUrl }],
  });
}
