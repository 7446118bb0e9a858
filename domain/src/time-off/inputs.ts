import { z } from 'zod';

import { countDaysBetween } from '../core/dates';
import { idSchema } from '../core/fields';
import { timeOffRequestSchema, type TimeOffRequest } from './records';

const MAX_TIME_OFF_DAYS = 366;

/** Counts calendar days, with both dates included. */
export function countTimeOffDays(request: Pick<TimeOffRequest, 'startDate' | 'endDate'>): number {
  return countDaysBetween(request.startDate, request.endDate) + 1;
}

export const requestTimeOffSchema = timeOffRequestSchema
  .pick({ id: true, startDate: true, endDate: true, type: true, note: true })
  .partial({ note: true })
  .refine((request) => request.endDate >= request.startDate, {
    path: ['endDate'],
    error: 'time_off_ends_before_start',
  })
  .refine((request) => countTimeOffDays(request) <= MAX_TIME_OFF_DAYS, {
    path: ['endDate'],
    error: 'time_off_too_long',
  });

export const decideTimeOffSchema = z.object({
  id: idSchema,
  status: z.enum(['approved', 'rejected']),
});
