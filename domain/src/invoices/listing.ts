import { compareStrings } from '../core/compare';
import { getInvoiceBalance, getInvoiceStatus, isInvoicePastDue } from './figures';
import type { Invoice } from './records';

export const INVOICE_FILTERS = ['all', 'unpaid', 'pastDue', 'draft', 'paid'] as const;
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

export function matchesInvoiceFilter(invoice: Invoice, filter: InvoiceFilter, today: string) {
  if (filter === 'all') return true;
  if (filter === 'unpaid') return getInvoiceBalance(invoice) > 0;
  if (filter === 'pastDue') return isInvoicePastDue(invoice, today);
  return getInvoiceStatus(invoice, today) === filter;
}

/** Puts drafts first, then the most recently sent. */
export function sortInvoices(invoices: readonly Invoice[]): Invoice[] {
  return [...invoices].sort(
    (first, second) =>
      Number(second.status === 'draft') - Number(first.status === 'draft') ||
      Number(second.number) - Number(first.number) ||
      compareStrings(second.issueDate, first.issueDate) ||
      compareStrings(first.id, second.id),
  );
}
