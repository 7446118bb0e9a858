import { z } from 'zod';

import { idSchema } from '../core/fields';
import { fileSchema } from './records';

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export const uploadFileSchema = z.object({
  id: idSchema,
  /** Required unless `purpose` is `logo`. */
  projectId: idSchema.optional(),
  itemId: idSchema.optional(),
  messageId: idSchema.optional(),
  purpose: z.literal('logo').optional(),
  name: fileSchema.shape.name.default('file'),
  // The phone supplies these two for its queued copy. The server measures both from the content.
  mime: z.string().max(255).default(UNKNOWN_MIME_TYPE),
  sizeBytes: z.int().min(0).default(0),
  /** Chosen by the server, which ignores a caller's value. */
  storagePath: z.string().max(255).default(''),
});

/** `thumbnail` and `print` are reduced JPEG copies, which only images have. */
const FILE_VARIANTS = ['full', 'print', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

export const downloadFileSchema = z.object({
  id: idSchema,
  variant: z.enum(FILE_VARIANTS).default('full'),
});
