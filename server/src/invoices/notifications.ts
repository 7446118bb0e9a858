import type { User } from '@traklin/domain/account/records';
import { requireRecord } from '@traklin/domain/core/record-reader';
import type { Role } from '@traklin/domain/core/roles';
import { getInvoiceBalance } from '@traklin/domain/invoices/figures';
import { BANK_TRANSFER_METHOD, type Invoice, type Payment } from '@traklin/domain/invoices/records';

import { formatLongDate, formatMoney, isolateText } from '../formats';
import { type MailContent } from '../mail/content';
import type { Recipient } from '../mail/recipients';
import { notifyUsers } from '../notifications/notify-users';
import { listViewers } from '../records/viewers';
import type { SavedChanges, Write } from '../writes/write';
import { invoiceMailTexts, type InvoiceEvent } from './mail-texts';

const RECIPIENT_ROLES: Record<InvoiceEvent, Role> = {
  sent: 'client',
  voided: 'client',
  transferReported: 'admin',
  paymentReceived: 'client',
  paymentFailed: 'client',
  paymentReversed: 'client',
};

function getInvoiceEvent(invoice: Invoice, previous?: Invoice): InvoiceEvent | null {
  if (invoice.status === previous?.status) return null;
  if (invoice.status === 'void') return 'voided';
  return previous?.status === 'draft' ? 'sent' : null;
}

function getPaymentEvent(payment: Payment, previous?: Payment): InvoiceEvent | null {
  if (payment.status === previous?.status) return null;
  if (previous?.status === 'succeeded') return 'paymentReversed';
  if (payment.status === 'succeeded') return 'paymentReceived';
  if (payment.status === 'failed') return 'paymentFailed';
  return payment.method === BANK_TRANSFER_METHOD ? 'transferReported' : null;
}

async function notifyOfEvent(
  write: Write<User | null>,
  event: InvoiceEvent,
  invoiceId: string,
  amountMinor: number,
): Promise<void> {
  const invoice = await write.readAll((records) => requireRecord(records, 'invoices', invoiceId));
  // Voiding also declines pending transfers, which needs no notification of its own.
  if (invoice.status === 'void' && event === 'paymentFailed') return;
  const project = await write.readAll((records) =>
    requireRecord(records, 'projects', invoice.projectId),
  );

  function buildContent({ language }: Recipient): MailContent {
    const { labels, events } = invoiceMailTexts[language];
    const { subject, body } = events[event]({
      number: invoice.number,
      amount: isolateText(formatMoney(amountMinor, invoice.currency, language)),
      studioName: isolateText(write.studio.name),
    });
    const balanceMinor = getInvoiceBalance(invoice);
    const balanceDetails = [
      { label: labels.balance, value: formatMoney(balanceMinor, invoice.currency, language) },
      { label: labels.dueDate, value: formatLongDate(invoice.dueDate, language) },
    ];
    return {
      subject,
      heading: subject,
      paragraphs: [body],
      details: [
        { label: labels.project, value: project.name },
        ...(balanceMinor > 0 ? balanceDetails : []),
      ],
      action: { label: labels.action, path: `/invoices/${invoiceId}` },
    };
  }

  const userIds = (await listViewers(write, 'invoices', invoiceId))
    .filter(({ id, role }) => role === RECIPIENT_ROLES[event] && id !== write.actor?.id)
    .map(({ id }) => id);
  await notifyUsers(write, { userIds, kind: 'invoices', buildContent });
}

export async function notifyOfInvoiceChanges(
  write: Write<User | null>,
  { created, updated, previous }: SavedChanges,
): Promise<void> {
  for (const invoice of updated.invoices ?? []) {
    const previousInvoice = previous.invoices?.find(({ id }) => id === invoice.id);
    const event = getInvoiceEvent(invoice, previousInvoice);
    if (event) await notifyOfEvent(write, event, invoice.id, invoice.totalMinor);
  }
  for (const payment of [...(created.payments ?? []), ...(updated.payments ?? [])]) {
    const previousPayment = previous.payments?.find(({ id }) => id === payment.id);
    const event = getPaymentEvent(payment, previousPayment);
    if (event) await notifyOfEvent(write, event, payment.invoiceId, payment.amountMinor);
  }
}
