import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { ALL_ROLES } from '../core/roles';
import { markThreadReadSchema, sendMessageSchema } from './inputs';
import { deleteMessage, markThreadRead, sendMessage } from './rules';

export const messageEndpoints = {
  sendMessage: defineEndpoint({
    method: 'POST',
    path: '/messages',
    summary: 'Send a message to a thread',
    roles: ALL_ROLES,
    input: sendMessageSchema,
    rule: sendMessage,
    worksOffline: true,
  }),
  deleteMessage: defineEndpoint({
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Delete your own message, with its photos, within ten minutes of sending it',
    roles: ALL_ROLES,
    input: idInputSchema,
    rule: deleteMessage,
    worksOffline: true,
  }),
  markThreadRead: defineEndpoint({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Move your read marker in a thread forward',
    roles: ALL_ROLES,
    input: markThreadReadSchema,
    rule: markThreadRead,
    worksOffline: true,
  }),
};
