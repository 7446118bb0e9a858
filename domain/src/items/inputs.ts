import { z } from 'zod';

import { createEditSchema } from '../core/edit';
import { amountSchema, idInputSchema, instantSchema, webUrlSchema } from '../core/fields';
import { decisionSchema, itemSchema } from './records';

const URL_WITHOUT_SCHEME = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

const productUrlSchema = z
  .string()
  .trim()
  .overwrite((url) => (URL_WITHOUT_SCHEME.test(url) ? `https://${url}` : url))
  .pipe(webUrlSchema);

export const itemFieldsSchema = itemSchema
  .pick({
    roomId: true,
    name: true,
    vendor: true,
    quantity: true,
    currency: true,
    imageFileId: true,
    needsApproval: true,
    priceVisible: true,
    sku: true,
    dimensions: true,
    finish: true,
    description: true,
    leadTimeDays: true,
    expectedDate: true,
    trackingNumber: true,
  })
  .extend({ unitPriceMinor: amountSchema, productUrl: productUrlSchema.nullable() });

/** An edit to either field sends both, because an amount has no meaning without its currency. */
export const ITEM_PRICE_FIELDS = ['unitPriceMinor', 'currency'] as const;

export const createItemSchema = itemFieldsSchema
  .omit({ expectedDate: true })
  .extend({ status: itemSchema.shape.status })
  .partial()
  .extend({
    ...itemSchema.pick({ id: true, projectId: true, roomId: true, name: true }).shape,
    ...itemFieldsSchema.pick({ quantity: true, unitPriceMinor: true, currency: true }).shape,
  });

export const updateItemSchema = createEditSchema(itemFieldsSchema);

/** `at` is when the user tapped, which for an offline write precedes its arrival. */
export const undoStageEventSchema = idInputSchema.extend({ at: instantSchema.optional() });
export const setItemStageSchema = undoStageEventSchema.extend({
  status: itemSchema.shape.status,
  /** Counts as the revision of a rejected item, because an upload can arrive after this write. */
  hasQueuedImage: z.boolean().optional(),
});

export const decideItemSchema = decisionSchema
  .pick({ id: true, status: true, revision: true, comment: true })
  .partial({ comment: true });

export const decisionFieldsSchema = decisionSchema
  .pick({ status: true, comment: true })
  .refine(({ status, comment }) => status === 'approved' || comment !== '', {
    path: ['comment'],
    error: 'comment_required',
  });
