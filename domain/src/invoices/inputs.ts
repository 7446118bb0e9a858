import { createEditSchema } from '../core/edit';
import { idSchema } from '../core/fields';
import { invoiceSchema, paymentSchema } from './records';

export const invoiceFieldsSchema = invoiceSchema.pick({
  issueDate: true,
  dueDate: true,
  currency: true,
  lines: true,
  taxRateBps: true,
});

export const createInvoiceSchema = invoiceFieldsSchema
  .partial({ taxRateBps: true })
  .extend({ id: idSchema, projectId: idSchema });

export const updateInvoiceSchema = createEditSchema(invoiceFieldsSchema);

export const payInvoiceSchema = paymentSchema.pick({
  id: true,
  invoiceId: true,
  amountMinor: true,
  method: true,
});

export const recordPaymentSchema = paymentSchema
  .pick({ id: true, invoiceId: true, amountMinor: true, providerRef: true })
  .partial({ providerRef: true });
