import { z } from 'zod';

import { createEditSchema } from '../core/edit';
import { idSchema, instantSchema, timeZoneSchema } from '../core/fields';
import {
  callReplySchema,
  callSchema,
  closureSchema,
  repeatSchema,
  timeBlockSchema,
} from './records';

export const DEFAULT_DURATION_MIN = 30;
const MAX_AVAILABILITY_DAY_COUNT = 42;

/** Which occurrences of a series a change applies to. */
export const scopeSchema = z.enum(['this', 'following']);
export type SeriesScope = z.infer<typeof scopeSchema>;

export const callFieldsSchema = callSchema.pick({
  title: true,
  agenda: true,
  medium: true,
  projectId: true,
  startsAt: true,
  durationMin: true,
  participantIds: true,
});
export type CallFields = z.infer<typeof callFieldsSchema>;

/** Books in spite of a clash. It has no effect for a client. */
const allowClashSchema = z.boolean().default(false);

export const createCallSchema = callFieldsSchema.extend({
  id: idSchema,
  agenda: callSchema.shape.agenda.default(''),
  medium: callSchema.shape.medium.default('video'),
  projectId: callSchema.shape.projectId.default(null),
  /** `timeZone` defaults to the organiser's. */
  repeat: repeatSchema.partial({ timeZone: true }).nullable().default(null),
  allowClash: allowClashSchema,
});

export const updateCallSchema = createEditSchema(callFieldsSchema).extend({
  scope: scopeSchema.default('this'),
  allowClash: allowClashSchema,
});

export const cancelCallSchema = z.object({
  id: idSchema,
  reason: callSchema.shape.cancelReason.default(''),
  scope: scopeSchema.default('this'),
});

export const replyToCallSchema = z.object({
  id: idSchema,
  status: callReplySchema.shape.status.default('accepted'),
  /** Kept only when `status` is `declined`. */
  proposedStartsAt: callReplySchema.shape.proposedStartsAt.default(null),
  scope: scopeSchema.default('this'),
  /** Accepts a declined call although the caller has since become busy at its time. */
  allowClash: z.boolean().default(false),
});

export const callNotesSchema = callSchema.pick({ notes: true });
export const updateCallNotesSchema = createEditSchema(callNotesSchema);

function createQueryNumberSchema(schema: z.ZodInt) {
  return z.coerce.number<number | string>().pipe(schema);
}

const scheduleQuerySchema = z.object({
  /** Comma-separated user ids; by default those of `callId`. The caller is always included. */
  participantIds: z
    .string()
    .default('')
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(callSchema.shape.participantIds),
  durationMin: createQueryNumberSchema(callSchema.shape.durationMin).default(DEFAULT_DURATION_MIN),
  /** The call being rescheduled, which does not count as busy time. */
  callId: idSchema.optional(),
  scope: scopeSchema.default('this'),
});
export type ScheduleQuery = z.output<typeof scheduleQuerySchema>;

export const availabilityQuerySchema = scheduleQuerySchema.extend({
  /** Defaults to now. */
  from: instantSchema.optional(),
  dayCount: createQueryNumberSchema(z.int().min(1).max(MAX_AVAILABILITY_DAY_COUNT)).default(14),
});

export const conflictsQuerySchema = scheduleQuerySchema.extend({
  startsAt: instantSchema,
  intervalWeeks: createQueryNumberSchema(repeatSchema.shape.intervalWeeks).optional(),
  occurrenceCount: createQueryNumberSchema(repeatSchema.shape.occurrenceCount).optional(),
  timeZone: timeZoneSchema.optional(),
});

export const createTimeBlockSchema = timeBlockSchema
  .omit({ userId: true })
  .refine((block) => block.start < block.end, { path: ['end'], error: 'end_before_start' });

export const createClosureSchema = closureSchema.refine(
  (closure) => closure.startDate <= closure.endDate,
  { path: ['endDate'], error: 'end_before_start' },
);
