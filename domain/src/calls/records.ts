import { z } from 'zod';

import {
  createIdListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../core/fields';

const callReplySchema = z.object({
  userId: idSchema,
  status: z.enum(['accepted', 'declined']),
  proposedStartsAt: instantSchema.nullable(),
});

export const callSchema = z.object({
  id: idSchema,
  projectId: idSchema.nullable(),
  title: nameSchema,
  agenda: noteSchema,
  medium: z.enum(['video', 'phone']),
  startsAt: instantSchema,
  durationMin: z.int().min(5).max(480),
  organizerId: idSchema,
  participantIds: createIdListSchema(30),
  replies: z.array(callReplySchema),
  status: z.enum(['scheduled', 'cancelled', 'done']),
  cancelReason: createTextSchema(500),
  roomId: idSchema,
  /** Shared by the occurrences of a repeating call. */
  seriesId: idSchema.nullable(),
  /** The iCalendar SEQUENCE. */
  sequence: z.int().min(0),
  /** Empty in a client's view. */
  notes: createTextSchema(10_000),
});
export type Call = z.infer<typeof callSchema>;

/** Time that a staff user has blocked out, such as a site visit. Only its owner sees it. */
export const timeBlockSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: nameSchema,
  start: instantSchema,
  end: instantSchema,
});
export type TimeBlock = z.infer<typeof timeBlockSchema>;

/** Dates, in the studio's zone, on which the studio takes no calls. Only staff see them. */
export const closureSchema = z.object({
  id: idSchema,
  title: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});
export type Closure = z.infer<typeof closureSchema>;
