import { requireRecord } from '@traklin/domain/core/record-reader';
import {
  getInvoiceBalance,
  getInvoiceStatus,
  getInvoiceTotals,
  isInvoiceIssued,
} from '@traklin/domain/invoices/figures';
import { buildInvoiceParties } from '@traklin/domain/invoices/parties';
import type { Invoice, InvoiceStatus } from '@traklin/domain/invoices/records';

import type { Tone } from '@/constants/colors';

import type { Block, Table, TotalRow } from '../model';
import type { TargetOf } from '../options';
import {
  buildLetterhead,
  formatTaxNumber,
  type DocumentContent,
  type DocumentContext,
} from './context';
import { createFact, createParagraph, createText } from './values';

const MARK_TONES: Partial<Record<InvoiceStatus, Tone>> = {
  draft: 'warning',
  void: 'danger',
  paid: 'success',
};

function listTotals(invoice: Invoice, { t, formats, createMoney }: DocumentContext): TotalRow[] {
  const { subtotalMinor, taxMinor, totalMinor } = getInvoiceTotals(invoice);
  const createTotal = (label: string, amountMinor: number, isPrimary = false): TotalRow => ({
    label,
    values: { amount: createMoney({ amountMinor, currency: invoice.currency }) },
    isPrimary,
  });

  const totals: TotalRow[] = [];
  if (invoice.taxRateBps !== null) {
    const rate = formats.formatBasisPoints(invoice.taxRateBps);
    totals.push(createTotal(t('exports.fields.subtotal'), subtotalMinor));
    totals.push(createTotal(t('exports.invoice.taxAtRate', { rate }), taxMinor));
  }
  totals.push(createTotal(t('exports.fields.total'), totalMinor, !isInvoiceIssued(invoice)));
  if (isInvoiceIssued(invoice)) {
    totals.push(createTotal(t('exports.fields.paid'), invoice.paidMinor));
    totals.push(createTotal(t('exports.invoice.balanceDue'), getInvoiceBalance(invoice), true));
  }
  return totals;
}

function buildLineTable(invoice: Invoice, context: DocumentContext): Table {
  const { t, createField, createMoney } = context;
  const rows = invoice.lines.map(({ description, amountMinor }) => ({
    description: createParagraph(description),
    amount: createMoney({ amountMinor, currency: invoice.currency }),
  }));
  return {
    type: 'table',
    name: t('exports.documents.invoice'),
    fields: [createField('description'), createField('amount')],
    printColumns: [
      { keys: ['description'], grow: 1 },
      { keys: ['amount'], isNumeric: true },
    ],
    keepWithNext: true,
    groups: [{ rows }],
    totals: listTotals(invoice, context),
    emptyText: t('exports.invoice.empty'),
  };
}

function listPaymentBlocks(invoice: Invoice, bankDetails: string, { t }: DocumentContext): Block[] {
  if (bankDetails === '' || invoice.status === 'void') return [];
  const facts = [
    ...createFact(t('exports.invoice.bankDetails'), [createParagraph(bankDetails)], 2.5),
    ...createFact(t('exports.invoice.reference'), [createText(invoice.number)]),
  ];
  return [{ type: 'facts', variant: 'panel', facts }];
}

export function buildInvoice(
  { invoiceId }: TargetOf<'invoice'>,
  context: DocumentContext,
): DocumentContent {
  const { records, studio, t, today, createDate } = context;
  const invoice = requireRecord(records, 'invoices', invoiceId);
  const project = requireRecord(records, 'projects', invoice.projectId);
  const { studio: issuer, client } = invoice.parties ?? buildInvoiceParties(studio, project);
  const status = getInvoiceStatus(invoice, today);
  const markTone = MARK_TONES[status];
  // In Israel only registered software may issue a tax invoice.
  const isPaymentRequest = issuer.country === 'IL';
  const name = t(isPaymentRequest ? 'exports.invoice.paymentRequest' : 'exports.documents.invoice');
  const clientDetails = [
    createText(client.name),
    createParagraph(client.address),
    createText(formatTaxNumber(context, client.taxNumber)),
  ];

  return {
    title: isPaymentRequest ? t('exports.invoice.paymentRequestTitle') : name,
    subject: invoice.number && t('exports.invoice.number', { number: invoice.number }),
    fileNameParts: [project.name, `${name} ${invoice.number}`, invoice.issueDate],
    letterhead: buildLetterhead(context, issuer),
    mark: markTone ? { text: t(`invoices.status.${status}`), tone: markTone } : null,
    facts: [
      ...createFact(t('exports.invoice.billTo'), clientDetails, 2.1),
      ...createFact(t('exports.fields.project'), [createText(project.name)], 1.5),
      ...createFact(t('exports.fields.issueDate'), [createDate(invoice.issueDate)]),
      ...createFact(t('exports.fields.dueDate'), [createDate(invoice.dueDate)]),
    ],
    notes: isPaymentRequest ? [t('exports.invoice.notTaxInvoice')] : [],
    blocks: [
      buildLineTable(invoice, context),
      ...listPaymentBlocks(invoice, issuer.bankDetails, context),
    ],
  };
}
