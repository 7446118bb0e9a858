import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { ALL_ROLES } from '../core/roles';
import { syncPageSchema } from './page';

export const syncEndpoints = {
  pullChanges: defineEndpoint({
    method: 'GET',
    path: '/sync',
    summary: 'Get what changed since a cursor; an absent or unknown cursor gets everything',
    roles: ALL_ROLES,
    input: z.object({ cursor: z.string().max(2_000).optional() }),
    output: syncPageSchema,
  }),
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server can reach its database',
    roles: 'public',
    input: z.object({}),
    output: z.object({ status: z.literal('ok') }),
  }),
};
