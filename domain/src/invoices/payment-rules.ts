import { DomainError } from '../core/domain-error';
import type { idInputSchema } from '../core/fields';
import { requireRecord, type RecordReader } from '../core/record-reader';
import type { RecordChanges, Rule, RuleContext } from '../core/rule';
import { getPayableAmount } from './figures';
import type { payInvoiceSchema, recordPaymentSchema } from './inputs';
import { BANK_TRANSFER_METHOD, RECORDED_METHOD, type Invoice, type Payment } from './records';
import { refreshStatus, requireIssuedInvoice } from './rules';

export interface PaymentOutcome {
  status: 'succeeded' | 'failed';
  providerRef?: string;
}

/** A provider's outcome is applied by a job, which has no actor. */
type SettlementContext = Pick<RuleContext, 'records' | 'studio' | 'now'>;

function creditInvoice(payment: Payment, context: SettlementContext): Invoice {
  const invoice = requireIssuedInvoice(context.records, payment.invoiceId);
  return refreshStatus({ ...invoice, paidMinor: invoice.paidMinor + payment.amountMinor }, context);
}

function isSameRequest(first: Payment, second: Payment): boolean {
  return (
    first.amountMinor === second.amountMinor &&
    first.method === second.method &&
    first.byUserId === second.byUserId
  );
}

/** A repeated request returns the stored payment, so a double tap or a retry pays once. */
function addPayment(payment: Payment, context: RuleContext): RecordChanges {
  const invoice = requireIssuedInvoice(context.records, payment.invoiceId);
  const payments = context.records.list('payments', { invoiceId: invoice.id });

  const stored = payments.find(({ id }) => id === payment.id);
  if (stored && isSameRequest(stored, payment)) return { updated: { payments: [stored] } };

  const payableMinor = getPayableAmount(invoice, payments);
  if (payment.amountMinor > payableMinor) {
    throw new DomainError(
      'payment_exceeds_balance',
      `amountMinor ${payment.amountMinor} exceeds the payable amount ${payableMinor}`,
      { fields: { amountMinor: 'payment_exceeds_balance' } },
    );
  }

  const created = { payments: [payment] };
  if (payment.status === 'pending') return { created };
  return { created, updated: { invoices: [creditInvoice(payment, context)] } };
}

/** Only a bank transfer is decided by people; a provider reports the outcome of its own payments. */
function requirePendingTransfer(records: RecordReader, id: string): Payment {
  const payment = requireRecord(records, 'payments', id);
  if (payment.status !== 'pending') {
    throw new DomainError('payment_not_pending', `Payment ${id} has status ${payment.status}`);
  }
  if (payment.method !== BANK_TRANSFER_METHOD) {
    throw new DomainError('payment_in_progress', `Payment ${id} awaits provider ${payment.method}`);
  }
  return payment;
}

/** Applies `outcome` to a pending payment. Only a success credits the invoice. */
export function settlePayment(
  payment: Payment,
  outcome: PaymentOutcome,
  context: SettlementContext,
): RecordChanges {
  const payments = [{ ...payment, ...outcome }];
  if (outcome.status === 'failed') return { updated: { payments } };
  return { updated: { payments, invoices: [creditInvoice(payment, context)] } };
}

export const payInvoice: Rule<typeof payInvoiceSchema> = (input, context) => {
  const payment: Payment = {
    ...input,
    providerRef: '',
    status: 'pending',
    at: context.now,
    byUserId: context.actor.id,
  };
  return addPayment(payment, context);
};

export const recordPayment: Rule<typeof recordPaymentSchema> = (input, context) => {
  const payment: Payment = {
    ...input,
    method: RECORDED_METHOD,
    providerRef: input.providerRef ?? '',
    status: 'succeeded',
    at: context.now,
    byUserId: context.actor.id,
  };
  return addPayment(payment, context);
};

export const confirmPayment: Rule<typeof idInputSchema> = ({ id }, context) =>
  settlePayment(requirePendingTransfer(context.records, id), { status: 'succeeded' }, context);

export const declinePayment: Rule<typeof idInputSchema> = ({ id }, context) =>
  settlePayment(requirePendingTransfer(context.records, id), { status: 'failed' }, context);

/** An admin can reverse only what an admin credited. A provider's payment needs a refund. */
export function isPaymentReversible({ status, method }: Payment): boolean {
  return status === 'succeeded' && (method === BANK_TRANSFER_METHOD || method === RECORDED_METHOD);
}

/** The payment stays on record, as `failed`. */
export const reversePayment: Rule<typeof idInputSchema> = ({ id }, context) => {
  const payment = requireRecord(context.records, 'payments', id);
  if (!isPaymentReversible(payment)) {
    throw new DomainError(
      'payment_not_reversible',
      `Payment ${id} has status ${payment.status} and method ${payment.method}`,
    );
  }
  const invoice = requireRecord(context.records, 'invoices', payment.invoiceId);
  const paidMinor = invoice.paidMinor - payment.amountMinor;
  return {
    updated: {
      payments: [{ ...payment, status: 'failed' }],
      invoices: [refreshStatus({ ...invoice, paidMinor }, context)],
    },
  };
};

export const withdrawPayment: Rule<typeof idInputSchema> = ({ id }, { records, actor }) => {
  const payment = requirePendingTransfer(records, id);
  if (payment.byUserId === actor.id) return { removed: { payments: [id] } };
  throw new DomainError('forbidden', `Payment ${id} was not reported by user ${actor.id}`);
};
