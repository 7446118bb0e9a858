import { DomainError } from '@traklin/domain/core/domain-error';
import type { Endpoint } from '@traklin/domain/core/endpoint';
import { parseInput } from '@traklin/domain/core/parse-input';
import { endpoints, type EndpointName, type EndpointOutput } from '@traklin/domain/endpoints';
import { z } from 'zod';

import type { CallerContext, Feature } from '../feature';
import { runWrite } from '../writes/run-write';
import { applyRule } from '../writes/write';

type HandlerGroup = 'handlers' | 'publicHandlers' | 'rawHandlers';

/** A handler whose endpoint is known only at run time. */
export type UntypedHandler<Context> = (input: unknown, context: Context) => Promise<unknown>;

const idempotencySchema = z.object({
  idempotencyKey: z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .optional(),
});

export function parseIdempotencyKey(idempotencyKey: unknown): string | undefined {
  return parseInput(idempotencySchema, { idempotencyKey }).idempotencyKey;
}

export function findHandler<Group extends HandlerGroup>(
  features: readonly Feature[],
  group: Group,
  name: EndpointName,
) {
  const handlers = features.find((feature) => feature[group]?.[name])?.[group];
  return handlers?.[name] as NonNullable<Feature[Group]>[EndpointName] | undefined;
}

export function assertRoleAllowed({ actor }: CallerContext, name: EndpointName): void {
  const { roles } = endpoints[name];
  if (roles === 'public' || roles.includes(actor.role)) return;
  throw new DomainError('forbidden', `The role ${actor.role} may not call ${name}`);
}

/** Checks the role, validates `input`, and runs the endpoint's handler or else its rule. */
export async function invokeEndpoint<Name extends EndpointName>(
  context: CallerContext,
  name: Name,
  input: unknown,
): Promise<EndpointOutput<Name>> {
  assertRoleAllowed(context, name);
  const { rule, input: inputSchema }: Endpoint = endpoints[name];
  const parsedInput = parseInput(inputSchema, input);

  const handler = findHandler(context.services.features, 'handlers', name) as
    UntypedHandler<CallerContext> | undefined;
  if (handler) return (await handler(parsedInput, context)) as EndpointOutput<Name>;
  if (!rule) throw new Error(`Endpoint ${name} has neither a rule nor a handler`);
  return (await runWrite(context, (write) =>
    applyRule(write, rule, parsedInput),
  )) as EndpointOutput<Name>;
}
