import { z } from 'zod';

import { createIdListSchema, createTextSchema, idSchema, instantSchema } from '../core/fields';

export const THREAD_KINDS = ['team', 'client'] as const;
export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_MESSAGE_PHOTOS = 10;

export const threadSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(THREAD_KINDS),
  /** The project's team, and in the client thread its clients too. */
  memberIds: z.array(idSchema),
});
export type Thread = z.infer<typeof threadSchema>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  body: createTextSchema(MAX_MESSAGE_LENGTH),
  fileIds: createIdListSchema(MAX_MESSAGE_PHOTOS),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** One per user and thread. A message's `readBy` is derived from these. */
export const readMarkerSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  userId: idSchema,
  /** The `sentAt` of the newest message that the user has read. */
  readUpTo: instantSchema,
});
export type ReadMarker = z.infer<typeof readMarkerSchema>;
