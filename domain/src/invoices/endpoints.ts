import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { idInputSchema } from '../core/fields';
import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES } from '../core/roles';
import {
  createInvoiceSchema,
  payInvoiceSchema,
  recordPaymentSchema,
  updateInvoiceSchema,
} from './inputs';
import {
  confirmPayment,
  declinePayment,
  payInvoice,
  recordPayment,
  reversePayment,
  withdrawPayment,
} from './payment-rules';
import { paymentMethodSchema } from './records';
import { createInvoice, deleteInvoice, sendInvoice, updateInvoice, voidInvoice } from './rules';

const PAYER_ROLES = ['admin', 'client'] as const;

export const invoiceEndpoints = {
  createInvoice: defineEndpoint({
    method: 'POST',
    path: '/invoices',
    summary: 'Draft an invoice',
    roles: STAFF_ROLES,
    input: createInvoiceSchema,
    rule: createInvoice,
    worksOffline: true,
  }),
  updateInvoice: defineEndpoint({
    method: 'PATCH',
    path: '/invoices/:id',
    summary: 'Edit a draft invoice',
    roles: STAFF_ROLES,
    input: updateInvoiceSchema,
    rule: updateInvoice,
    worksOffline: true,
  }),
  deleteInvoice: defineEndpoint({
    method: 'DELETE',
    path: '/invoices/:id',
    summary: 'Delete a draft invoice',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: deleteInvoice,
    worksOffline: true,
  }),
  sendInvoice: defineEndpoint({
    method: 'POST',
    path: '/invoices/:id/send',
    summary: 'Number a draft invoice, freeze it and show it to the client',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: sendInvoice,
  }),
  voidInvoice: defineEndpoint({
    method: 'POST',
    path: '/invoices/:id/void',
    summary: 'Void a sent invoice',
    roles: STAFF_ROLES,
    input: idInputSchema,
    rule: voidInvoice,
  }),
  listPaymentMethods: defineEndpoint({
    method: 'GET',
    path: '/payment-methods',
    summary: 'List the payment methods that this server offers in addition to bank transfer',
    roles: ALL_ROLES,
    input: z.object({}),
    output: z.object({ methods: z.array(paymentMethodSchema) }),
  }),
  payInvoice: defineEndpoint({
    method: 'POST',
    path: '/invoices/:invoiceId/pay',
    summary: 'Make a pending payment on an invoice',
    roles: PAYER_ROLES,
    input: payInvoiceSchema,
    rule: payInvoice,
  }),
  recordPayment: defineEndpoint({
    method: 'POST',
    path: '/invoices/:invoiceId/payments',
    summary: 'Record money that the studio has received',
    roles: ADMIN_ROLES,
    input: recordPaymentSchema,
    rule: recordPayment,
  }),
  confirmPayment: defineEndpoint({
    method: 'POST',
    path: '/payments/:id/confirm',
    summary: 'Confirm a pending bank transfer and credit its invoice',
    roles: ADMIN_ROLES,
    input: idInputSchema,
    rule: confirmPayment,
  }),
  declinePayment: defineEndpoint({
    method: 'POST',
    path: '/payments/:id/decline',
    summary: 'Decline a pending bank transfer',
    roles: ADMIN_ROLES,
    input: idInputSchema,
    rule: declinePayment,
  }),
  reversePayment: defineEndpoint({
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Mark a payment that was confirmed or recorded by mistake as not received',
    roles: ADMIN_ROLES,
    input: idInputSchema,
    rule: reversePayment,
  }),
  withdrawPayment: defineEndpoint({
    method: 'DELETE',
    path: '/payments/:id',
    summary: 'Withdraw your own pending bank transfer',
    roles: PAYER_ROLES,
    input: idInputSchema,
    rule: withdrawPayment,
  }),
};
