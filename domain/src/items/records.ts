import { z } from 'zod';

import {
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  webUrlSchema,
} from '../core/fields';

export const ITEM_STATUSES = [
  'draft',
  'awaiting_approval',
  'approved',
  'rejected',
  'ordered',
  'at_vendor_shipped',
  'at_warehouse',
  'delivered',
] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const itemSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  roomId: idSchema,
  name: nameSchema,
  vendor: shortTextSchema,
  quantity: z.int().min(1).max(9_999),
  /** Null only in a client's view of an item with `priceVisible` off. */
  unitPriceMinor: amountSchema.nullable(),
  currency: currencySchema,
  productUrl: webUrlSchema.nullable(),
  imageFileId: idSchema.nullable(),
  status: z.enum(ITEM_STATUSES),
  needsApproval: z.boolean(),
  priceVisible: z.boolean(),
  revision: z.int().min(0).max(1_000_000_000),
  sku: shortTextSchema,
  dimensions: shortTextSchema,
  finish: shortTextSchema,
  description: noteSchema,
  leadTimeDays: z.int().min(0).max(1_000).nullable(),
  orderedAt: dateSchema.nullable(),
  expectedDate: dateSchema.nullable(),
  trackingNumber: shortTextSchema.nullable(),
  approvalComment: noteSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Item = z.infer<typeof itemSchema>;

export const stageEventSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  status: z.enum(ITEM_STATUSES),
  at: instantSchema,
  byUserId: idSchema,
});
export type StageEvent = z.infer<typeof stageEventSchema>;

export const decisionSchema = z.object({
  ...itemSchema.pick({ revision: true, quantity: true, unitPriceMinor: true, currency: true })
    .shape,
  id: idSchema,
  itemId: idSchema,
  status: z.enum(['approved', 'rejected']),
  comment: noteSchema,
  at: instantSchema,
  byUserId: idSchema,
  /** True when staff entered the decision on a client's behalf. */
  recordedByStaff: z.boolean(),
});
export type Decision = z.infer<typeof decisionSchema>;
