import { compareStrings } from '@traklin/domain/core/compare';
import {
  getInvoiceBalance,
  getInvoiceStatus,
  getInvoiceTotals,
  isInvoiceIssued,
} from '@traklin/domain/invoices/figures';
import type { Invoice } from '@traklin/domain/invoices/records';
import { sumByCurrency, type Money } from '@traklin/domain/money/totals';

import { isWithinDates } from '../date-filter';
import type { Row, TotalRow } from '../model';
import type { DocumentContent, DocumentContext, FieldKey } from './context';
import { createText } from './values';

const AMOUNT_GETTERS = {
  subtotal: (invoice: Invoice) => getInvoiceTotals(invoice).subtotalMinor,
  tax: (invoice: Invoice) => getInvoiceTotals(invoice).taxMinor,
  issued: (invoice: Invoice) => invoice.totalMinor,
  paid: (invoice: Invoice) => invoice.paidMinor,
  owed: getInvoiceBalance,
};
type AmountKey = keyof typeof AMOUNT_GETTERS;
const AMOUNT_KEYS = Object.keys(AMOUNT_GETTERS) as AmountKey[];

const FIELD_KEYS: FieldKey[] = [
  'number',
  'issueDate',
  'dueDate',
  'client',
  'clientTaxNumber',
  'project',
  'status',
  'currency',
  ...AMOUNT_KEYS,
];

/** Returns one total per currency. Draft and void invoices count for nothing. */
export function sumInvoices(invoices: readonly Invoice[], amountKey: AmountKey): Money[] {
  return sumByCurrency(
    invoices.filter(isInvoiceIssued).map((invoice) => ({
      amountMinor: AMOUNT_GETTERS[amountKey](invoice),
      currency: invoice.currency,
    })),
  );
}

/** `invoices` share one currency. A void invoice has empty amounts, so a column's sum is its total. */
function buildAmounts(invoices: Invoice[], { createMoney }: DocumentContext): Row {
  return Object.fromEntries(
    AMOUNT_KEYS.map((key) => [key, createMoney(sumInvoices(invoices, key)[0] ?? null)]),
  );
}

function buildRow(invoice: Invoice, context: DocumentContext): Row {
  const project = context.records.get('projects', invoice.projectId);
  return {
    number: createText(invoice.number),
    issueDate: context.createDate(invoice.issueDate),
    dueDate: context.createDate(invoice.dueDate),
    client: createText(invoice.parties?.client.name),
    clientTaxNumber: createText(invoice.parties?.client.taxNumber),
    project: createText(project?.name),
    status: context.createInvoiceStatus(getInvoiceStatus(invoice, context.today)),
    currency: createText(invoice.currency),
    ...buildAmounts([invoice], context),
  };
}

export function buildInvoiceList(context: DocumentContext): DocumentContent {
  const { records, options, studio, t } = context;
  const invoices = records
    .list('invoices')
    .filter((invoice) => invoice.status !== 'draft' && isWithinDates(invoice.issueDate, options))
    .sort(
      (first, second) =>
        compareStrings(first.issueDate, second.issueDate) ||
        compareStrings(first.number, second.number),
    );
  const totals = sumInvoices(invoices, 'issued').map(({ currency }): TotalRow => ({
    label: t('exports.fields.total'),
    values: buildAmounts(
      invoices.filter((invoice) => invoice.currency === currency),
      context,
    ),
  }));

  return {
    subject: '',
    fileNameParts: [studio.name, t('exports.documents.invoiceList'), context.today],
    notes: [t('exports.notes.invoiceList')],
    blocks: [
      {
        type: 'table',
        name: t('exports.documents.invoiceList'),
        fields: FIELD_KEYS.map((key) => context.createField(key)),
        groups: [{ rows: invoices.map((invoice) => buildRow(invoice, context)) }],
        totals,
      },
    ],
  };
}
