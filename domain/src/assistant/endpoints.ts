import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { ALL_ROLES } from '../core/roles';
import { assistantAnswerSchema, assistantTurnSchema } from './records';

export const assistantEndpoints = {
  askAssistant: defineEndpoint({
    method: 'POST',
    path: '/assistant',
    summary: "Answer a question from the caller's visible records and the help text",
    roles: ALL_ROLES,
    input: assistantTurnSchema.pick({ question: true }),
    output: assistantAnswerSchema,
  }),
  clearAssistantHistory: defineEndpoint({
    method: 'DELETE',
    path: '/assistant',
    summary: "Delete the caller's assistant turns",
    roles: ALL_ROLES,
    input: z.object({}),
  }),
};
