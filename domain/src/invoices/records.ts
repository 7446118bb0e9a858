import { z } from 'zod';

import {
  amountSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  shortTextSchema,
  signedAmountSchema,
} from '../core/fields';
import { addressSchema, studioSchema, taxRateSchema } from '../account/records';

export const INVOICE_STATUSES = [
  'draft',
  'sent',
  'partially_paid',
  'paid',
  'overdue',
  'void',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const invoiceLineSchema = z.object({
  description: createTextSchema(500).min(1),
  amountMinor: signedAmountSchema,
  /** The item that the line was made from. */
  itemId: idSchema.optional(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

const invoicePartiesSchema = z.object({
  studio: studioSchema.pick({
    name: true,
    address: true,
    country: true,
    taxNumber: true,
    bankDetails: true,
  }),
  client: z.object({ name: shortTextSchema, address: addressSchema, taxNumber: shortTextSchema }),
});
export type InvoiceParties = z.infer<typeof invoicePartiesSchema>;

export const invoiceSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** Empty until the invoice is sent. */
  number: z.string(),
  issueDate: dateSchema,
  dueDate: dateSchema,
  lines: z.array(invoiceLineSchema).max(500),
  taxRateBps: taxRateSchema.nullable(),
  /** Includes tax. */
  totalMinor: amountSchema,
  paidMinor: amountSchema,
  currency: currencySchema,
  status: z.enum(INVOICE_STATUSES),
  /** Both parties' details as they were when the invoice was sent; null for a draft. */
  parties: invoicePartiesSchema.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  amountMinor: amountSchema.min(1),
  method: createTextSchema(40).min(1),
  providerRef: shortTextSchema,
  status: z.enum(['pending', 'succeeded', 'failed']),
  at: instantSchema,
  byUserId: idSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
