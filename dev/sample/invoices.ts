import { addDays } from '@traklin/domain/core/dates';
import { BANK_TRANSFER_METHOD, type InvoiceLine } from '@traklin/domain/invoices/records';

import { getSampleItemId, SAMPLE_PROJECT_IDS } from './project-ids';
import type { SampleContext } from './sample-context';
import { getSampleId } from './sample-id';

const PAYMENT_TERMS_DAYS = 30;
const TAX_RATE_BPS = 1_800;

interface SampleInvoice {
  project: keyof typeof SAMPLE_PROJECT_IDS;
  issuedDaysAgo: number;
  lines: InvoiceLine[];
  currency?: string;
}

const INVOICES = {
  paid: {
    project: 'penthouse',
    issuedDaysAgo: 80,
    lines: [{ description: 'Design fee: concept and layout', amountMinor: 1_800_000 }],
  },
  void: {
    project: 'cafe',
    issuedDaysAgo: 41,
    lines: [{ description: 'Site survey and measured drawings', amountMinor: 540_000 }],
  },
  overdue: {
    project: 'cafe',
    issuedDaysAgo: 40,
    lines: [{ description: 'Site survey and measured drawings', amountMinor: 450_000 }],
  },
  partlyPaid: {
    project: 'penthouse',
    issuedDaysAgo: 18,
    lines: [
      { description: 'Design fee: working drawings', amountMinor: 1_200_000 },
      {
        description: 'Marlow three-seat sofa',
        amountMinor: 1_480_000,
        itemId: getSampleItemId('Marlow three-seat sofa'),
      },
      { description: 'Delivery and installation', amountMinor: 95_000 },
      { description: 'Deposit received', amountMinor: -500_000 },
    ],
  },
  pendingTransfer: {
    project: 'gardenHouse',
    issuedDaysAgo: 9,
    lines: [
      { description: 'שכר תכנון: תוכניות עבודה', amountMinor: 1_400_000 },
      { description: 'פיקוח עליון, שלושה ביקורים', amountMinor: 270_000 },
    ],
  },
  sent: {
    project: 'penthouse',
    issuedDaysAgo: 3,
    currency: 'EUR',
    lines: [{ description: 'Freight and insurance from Milan', amountMinor: 86_000 }],
  },
  draft: {
    project: 'penthouse',
    issuedDaysAgo: 0,
    lines: [
      {
        description: 'Travertine coffee table',
        amountMinor: 620_000,
        itemId: getSampleItemId('Travertine coffee table'),
      },
      { description: 'Site supervision, four visits', amountMinor: 360_000 },
    ],
  },
} satisfies Record<string, SampleInvoice>;

export function getSampleInvoiceId(name: keyof typeof INVOICES): string {
  return getSampleId('invoice', name);
}

export async function seedInvoices({ users, today }: SampleContext): Promise<void> {
  const { admin, client, hebrewClient } = users;

  for (const [name, invoice] of Object.entries<SampleInvoice>(INVOICES)) {
    const id = getSampleId('invoice', name);
    const issueDate = addDays(today, -invoice.issuedDaysAgo);
    await admin.callEndpoint('createInvoice', {
      id,
      projectId: SAMPLE_PROJECT_IDS[invoice.project],
      issueDate,
      dueDate: addDays(issueDate, PAYMENT_TERMS_DAYS),
      currency: invoice.currency ?? 'ILS',
      taxRateBps: TAX_RATE_BPS,
      lines: invoice.lines,
    });
    if (name !== 'draft') await admin.callEndpoint('sendInvoice', { id });
  }

  const buildPayment = (name: keyof typeof INVOICES, amountMinor: number) => ({
    id: getSampleId('payment', name),
    invoiceId: getSampleInvoiceId(name),
    amountMinor,
    method: BANK_TRANSFER_METHOD,
  });
  for (const payment of [buildPayment('paid', 2_124_000), buildPayment('partlyPaid', 1_000_000)]) {
    await client.callEndpoint('payInvoice', payment);
    await admin.callEndpoint('confirmPayment', { id: payment.id });
  }
  await hebrewClient.callEndpoint('payInvoice', buildPayment('pendingTransfer', 800_000));
  await admin.callEndpoint('voidInvoice', { id: getSampleInvoiceId('void') });
}
