import { sumByCurrency, type Money } from '../money/totals';
import type { Invoice, InvoiceStatus, Payment } from './records';

const BASIS_POINTS_PER_UNIT = 10_000;

interface InvoiceTotals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

/** Tax is computed on the subtotal and rounded once, half up, in integer arithmetic. */
export function getInvoiceTotals(invoice: {
  lines: readonly { amountMinor: number }[];
  taxRateBps: number | null;
}): InvoiceTotals {
  const subtotalMinor = invoice.lines.reduce((total, line) => total + line.amountMinor, 0);
  const scaledTax = subtotalMinor * (invoice.taxRateBps ?? 0);
  const taxMinor = Math.floor((scaledTax + BASIS_POINTS_PER_UNIT / 2) / BASIS_POINTS_PER_UNIT);
  return { subtotalMinor, taxMinor, totalMinor: subtotalMinor + taxMinor };
}

/** True for an invoice that was sent and is not void. */
export function isInvoiceIssued({ status }: Invoice): boolean {
  return status !== 'draft' && status !== 'void';
}

/** Returns what is still owed. Nothing is owed on a draft or a void invoice. */
export function getInvoiceBalance(invoice: Invoice): number {
  return isInvoiceIssued(invoice) ? invoice.totalMinor - invoice.paidMinor : 0;
}

/** Also true for a partly paid invoice. `today` is the date in the studio's zone. */
export function isInvoicePastDue(invoice: Invoice, today: string): boolean {
  return getInvoiceBalance(invoice) > 0 && today > invoice.dueDate;
}

/** The stored status does not change at midnight, so every view derives it for `today`. */
export function getInvoiceStatus(invoice: Invoice, today: string): InvoiceStatus {
  if (!isInvoiceIssued(invoice)) return invoice.status;
  if (invoice.paidMinor >= invoice.totalMinor) return 'paid';
  if (invoice.paidMinor > 0) return 'partially_paid';
  return isInvoicePastDue(invoice, today) ? 'overdue' : 'sent';
}

/** Returns one total for each currency in which something is owed. */
export function sumOwedByCurrency(invoices: readonly Invoice[]): Money[] {
  const balances = invoices.map((invoice) => ({
    amountMinor: getInvoiceBalance(invoice),
    currency: invoice.currency,
  }));
  return sumByCurrency(balances.filter(({ amountMinor }) => amountMinor > 0));
}

function sumPendingPayments(payments: readonly Payment[]): number {
  return payments
    .filter(({ status }) => status === 'pending')
    .reduce((total, { amountMinor }) => total + amountMinor, 0);
}

/** Returns the balance less the pending ones among `payments`, the payments of this invoice. */
export function getPayableAmount(invoice: Invoice, payments: readonly Payment[]): number {
  return Math.max(0, getInvoiceBalance(invoice) - sumPendingPayments(payments));
}
