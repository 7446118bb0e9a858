import { z } from 'zod';

import { dateSchema, idSchema, nameSchema } from '../core/fields';

export const milestoneSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: nameSchema,
  date: dateSchema,
  done: z.boolean(),
});
export type Milestone = z.infer<typeof milestoneSchema>;
