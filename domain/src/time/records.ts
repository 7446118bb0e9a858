import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, instantSchema } from '../core/fields';

export const timeEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  projectId: idSchema,
  start: instantSchema,
  /** Null while the timer runs. */
  end: instantSchema.nullable(),
  /** The date of `start` in the zone of the phone that made the entry. */
  day: dateSchema,
  minutes: z.int().min(0),
  note: createTextSchema(500),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
