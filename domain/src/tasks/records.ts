import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, instantSchema } from '../core/fields';

export const taskSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: createTextSchema(200).min(1),
  dueDate: dateSchema.nullable(),
  assigneeId: idSchema.nullable(),
  done: z.boolean(),
  doneAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Task = z.infer<typeof taskSchema>;
