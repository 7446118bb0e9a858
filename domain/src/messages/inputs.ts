import { z } from 'zod';

import { idSchema, instantSchema } from '../core/fields';
import { messageSchema } from './records';

export const sendMessageSchema = messageSchema
  .pick({ id: true, threadId: true, body: true })
  .extend({
    /** Allows an empty `body`, because uploads attach the photos after the message exists. */
    hasPhotos: z.boolean().optional(),
  });

export const markThreadReadSchema = z.object({
  id: idSchema,
  /** Defaults to the time of the request. */
  readUpTo: instantSchema.optional(),
});
