import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema } from '../core/fields';

export const TIME_OFF_TYPES = ['vacation', 'sick', 'other'] as const;

export const timeOffRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  type: z.enum(TIME_OFF_TYPES),
  note: createTextSchema(500),
  status: z.enum(['pending', 'approved', 'rejected', 'withdrawn']),
  decidedBy: idSchema.nullable(),
});
export type TimeOffRequest = z.infer<typeof timeOffRequestSchema>;
