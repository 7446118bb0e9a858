import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../core/fields';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const fileSchema = z.object({
  id: idSchema,
  /** Null for the studio's logo. */
  projectId: idSchema.nullable(),
  itemId: idSchema.nullable(),
  messageId: idSchema.nullable(),
  name: createTextSchema(255).min(1),
  /** Relative to the server's FILES_DIR. */
  storagePath: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  uploadedBy: idSchema,
  createdAt: instantSchema,
});
export type StoredFile = z.infer<typeof fileSchema>;
