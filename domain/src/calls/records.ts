import { z } from 'zod';

import {
  createIdListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  timeZoneSchema,
} from '../core/fields';

const MAX_PARTICIPANT_COUNT = 30;
export const MAX_VIDEO_PARTICIPANT_COUNT = 6;
const MAX_DURATION_MIN = 480;
export const MAX_OCCURRENCE_COUNT = 26;

export const callReplySchema = z.object({
  userId: idSchema,
  status: z.enum(['accepted', 'declined']),
  proposedStartsAt: instantSchema.nullable(),
});
export type CallReply = z.infer<typeof callReplySchema>;

export const repeatSchema = z.object({
  intervalWeeks: z.int().min(1).max(2),
  occurrenceCount: z.int().min(2).max(MAX_OCCURRENCE_COUNT),
  /** The zone in which every occurrence has the same wall-clock time. */
  timeZone: timeZoneSchema,
});
export type Repeat = z.infer<typeof repeatSchema>;

export const callSchema = z.object({
  id: idSchema,
  projectId: idSchema.nullable(),
  title: nameSchema,
  agenda: noteSchema,
  medium: z.enum(['video', 'phone']),
  startsAt: instantSchema,
  durationMin: z.int().min(5).max(MAX_DURATION_MIN),
  organizerId: idSchema,
  /** Always includes `organizerId`. */
  participantIds: createIdListSchema(MAX_PARTICIPANT_COUNT),
  replies: z.array(callReplySchema),
  status: z.enum(['scheduled', 'cancelled', 'done']),
  cancelReason: createTextSchema(500),
  roomId: idSchema,
  /** Shared by the occurrences of a repeating call. */
  seriesId: idSchema.nullable(),
  /** `occurrenceIndex` is the position in the series. Moving a call does not change it. */
  repeat: repeatSchema.extend({ occurrenceIndex: z.int().min(0) }).nullable(),
  /** The iCalendar SEQUENCE. */
  sequence: z.int().min(0),
  /** When `startsAt` was last set. No reminder is due before then. */
  scheduledAt: instantSchema,
  /** False for a later occurrence of a series until its calendar invitation has been mailed. */
  invitationSent: z.boolean(),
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
