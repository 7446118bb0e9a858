import { z } from 'zod';

import { idSchema, nameSchema } from '../core/fields';

export const roomSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: nameSchema,
  sortOrder: z.int().min(0).max(1_000_000),
});
export type Room = z.infer<typeof roomSchema>;
