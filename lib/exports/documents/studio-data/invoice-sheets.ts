import { compareStrings } from '@traklin/domain/core/compare';
import {
  getInvoiceBalance,
  getInvoiceStatus,
  getInvoiceTotals,
  isInvoiceIssued,
} from '@traklin/domain/invoices/figures';

import { getPaymentMethodKey } from '@/lib/format/payment-method';

import { createText } from '../values';
import type { DataContext } from './data-context';

export function buildInvoiceSheets(context: DataContext) {
  const { records, today, buildSheet, buildRecordSheet, createLabel, createNumber } = context;
  const { createAmount, createDate, createInstant, createName, createUserName } = context;
  const findInvoice = ({ invoiceId }: { invoiceId: string }) => records.get('invoices', invoiceId);
  const lines = [...records.list('invoices')]
    .sort((first, second) => compareStrings(first.issueDate, second.issueDate))
    .flatMap((invoice) => invoice.lines.map((line) => ({ invoice, line })));

  return {
    invoices: buildRecordSheet('invoices', (invoice) => invoice.issueDate, {
      invoiceNumber: (invoice) => createText(invoice.number),
      project: (invoice) => createName('projects', invoice.projectId),
      client: (invoice) => createText(invoice.parties?.client.name),
      clientTaxNumber: (invoice) => createText(invoice.parties?.client.taxNumber),
      status: (invoice) => context.createInvoiceStatus(getInvoiceStatus(invoice, today)),
      issueDate: (invoice) => createDate(invoice.issueDate),
      dueDate: (invoice) => createDate(invoice.dueDate),
      currency: (invoice) => createText(invoice.currency),
      subtotal: (invoice) =>
        createAmount(getInvoiceTotals(invoice).subtotalMinor, invoice.currency),
      taxRate: ({ taxRateBps }) => createNumber(taxRateBps && taxRateBps / 100),
      tax: (invoice) => createAmount(getInvoiceTotals(invoice).taxMinor, invoice.currency),
      total: (invoice) => createAmount(invoice.totalMinor, invoice.currency),
      paid: (invoice) => createAmount(invoice.paidMinor, invoice.currency),
      owed: (invoice) =>
        isInvoiceIssued(invoice)
          ? createAmount(getInvoiceBalance(invoice), invoice.currency)
          : null,
      projectId: (invoice) => createText(invoice.projectId),
    }),
    invoiceLines: buildSheet('invoiceLines', lines, {
      invoiceNumber: ({ invoice }) => createText(invoice.number),
      project: ({ invoice }) => createName('projects', invoice.projectId),
      status: ({ invoice }) => context.createInvoiceStatus(getInvoiceStatus(invoice, today)),
      description: ({ line }) => createText(line.description),
      currency: ({ invoice }) => createText(invoice.currency),
      amount: ({ invoice, line }) => createAmount(line.amountMinor, invoice.currency),
      itemId: ({ line }) => createText(line.itemId),
      invoiceId: ({ invoice }) => createText(invoice.id),
    }),
    payments: buildRecordSheet('payments', (payment) => payment.at, {
      invoiceNumber: (payment) => createText(findInvoice(payment)?.number),
      client: (payment) => createText(findInvoice(payment)?.parties?.client.name),
      date: (payment) => createInstant(payment.at),
      status: (payment) => createLabel(`invoices.payments.statuses.${payment.status}`),
      currency: (payment) => createText(findInvoice(payment)?.currency),
      amount: (payment) => createAmount(payment.amountMinor, findInvoice(payment)?.currency),
      method: (payment) => createLabel(getPaymentMethodKey(payment.method)),
      reference: (payment) => createText(payment.providerRef),
      addedBy: (payment) => createUserName(payment.byUserId),
      invoiceId: (payment) => createText(payment.invoiceId),
      personId: (payment) => createText(payment.byUserId),
    }),
  };
}
