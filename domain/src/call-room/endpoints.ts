import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { idInputSchema, idSchema } from '../core/fields';
import { ALL_ROLES } from '../core/roles';
import { iceServerSchema, rosterSchema } from './protocol';

export const callRoomEndpoints = {
  joinCall: defineEndpoint({
    method: 'POST',
    path: '/calls/:id/join',
    summary: "Get a call's room id, its current members and short-lived TURN credentials",
    roles: ALL_ROLES,
    input: idInputSchema,
    output: z.object({
      roomId: idSchema,
      iceServers: z.array(iceServerSchema),
      roster: rosterSchema,
    }),
  }),
};
