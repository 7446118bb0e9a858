import { z } from 'zod';

import {
  amountSchema,
  currencySchema,
  nameSchema,
  shortTextSchema,
  webUrlSchema,
} from '../core/fields';

export const IMAGE_DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export const importedItemSchema = z.object({
  /** False when the page could not be read. `name` is then the link's domain. */
  isReadable: z.boolean(),
  name: nameSchema,
  vendor: shortTextSchema.nullable(),
  sku: shortTextSchema.nullable(),
  unitPriceMinor: amountSchema.nullable(),
  currency: currencySchema.nullable(),
  /** A JPEG as a data URI. It is stored only when the app uploads it with the saved item. */
  image: z.string().startsWith(IMAGE_DATA_URI_PREFIX).nullable(),
  productUrl: webUrlSchema,
});
export type ImportedItem = z.infer<typeof importedItemSchema>;
