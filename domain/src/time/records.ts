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
  /** False for an entry that was typed in with its end. */
  isTimer: z.boolean(),
  /**
   * When the user stopped the timer. Null for a manual entry, a running timer and a timer that a
   * later one ended. It is after `end` only while a later timer is still running.
   */
  stoppedAt: instantSchema.nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
