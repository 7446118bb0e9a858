import { z } from 'zod';

import {
  createIdListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  shortTextSchema,
} from '../core/fields';
import { addressSchema } from '../account/records';

export const PROJECT_STATUSES = ['active', 'on_hold', 'done'] as const;

export const projectSchema = z.object({
  id: idSchema,
  studioId: idSchema,
  name: nameSchema,
  clientName: shortTextSchema,
  clientAddress: addressSchema,
  clientTaxNumber: shortTextSchema,
  clientUserIds: createIdListSchema(50),
  memberIds: createIdListSchema(200),
  status: z.enum(PROJECT_STATUSES),
  startDate: dateSchema,
  createdAt: instantSchema,
  /** Present only in a client's view, because clients do not receive tasks. */
  progress: z.object({ doneTaskCount: z.int(), taskCount: z.int() }).optional(),
});
export type Project = z.infer<typeof projectSchema>;
