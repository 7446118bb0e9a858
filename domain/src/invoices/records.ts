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

const MAX_INVOICE_LINE_COUNT = 500;

/** The payer reports the transfer and an admin confirms it. Every server offers this method. */
export const BANK_TRANSFER_METHOD = 'bank_transfer';
/** The method of a payment that an admin recorded as received. */
export const RECORDED_METHOD = 'recorded';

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
  lines: z.array(invoiceLineSchema).max(MAX_INVOICE_LINE_COUNT),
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

const localizedTextSchema = z.object({ en: z.string(), he: z.string() });

/** A method that a payment provider confirms. The server supplies its texts. */
export const paymentMethodSchema = z.object({
  id: paymentSchema.shape.method,
  label: localizedTextSchema,
  description: localizedTextSchema,
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;
