import { compareStrings } from '@traklin/domain/core/compare';
import { getDateInZone } from '@traklin/domain/core/dates';
import { isStaff } from '@traklin/domain/core/roles';
import {
  getInvoiceBalance,
  getInvoiceStatus,
  isInvoiceIssued,
  isInvoicePastDue,
  sumOwedByCurrency,
} from '@traklin/domain/invoices/figures';
import { sortInvoices } from '@traklin/domain/invoices/listing';
import type { Invoice, InvoiceStatus, Payment } from '@traklin/domain/invoices/records';
import { sumByCurrency } from '@traklin/domain/money/totals';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { invoices, payments } from '../../invoices/tables';
import { loadRecords } from '../../records/load-records';
import {
  buildRows,
  getProjectLabel,
  isDateInRange,
  isInstantInRange,
  matchesAny,
  type Report,
  type ReportContext,
  type ReportRow,
} from './report';

type InvoiceTest = (invoice: Invoice, context: ReportContext) => boolean;
type InvoiceSummarizer = (
  visibleInvoices: Invoice[],
  context: ReportContext,
) => ReturnType<Report['build']>;

const getTotal = ({ totalMinor, currency }: Invoice) => ({ amountMinor: totalMinor, currency });

function buildInvoiceRow(invoice: Invoice, context: ReportContext): ReportRow {
  const { projects, today, texts, formats } = context;
  const clientName = projects.find((project) => project.id === invoice.projectId)?.clientName;
  const isOwed = getInvoiceBalance(invoice) > 0;
  return {
    title: texts.formatInvoiceTitle(invoice.number),
    details: [
      getProjectLabel(context, invoice.projectId),
      clientName && formats.formatUserText(clientName),
      texts.invoiceStatuses[getInvoiceStatus(invoice, today)],
      isOwed
        ? texts.formatBalance(formats.formatAmounts(sumOwedByCurrency([invoice])))
        : formats.formatAmounts([getTotal(invoice)]),
      isOwed && texts.formatDue(formats.formatDate(invoice.dueDate)),
    ],
    path: `/invoices/${invoice.id}`,
  };
}

function summarizeBalances(isIncluded: InvoiceTest): InvoiceSummarizer {
  return async (visibleInvoices, context) => {
    const includedInvoices = visibleInvoices
      .filter((invoice) => isIncluded(invoice, context))
      .sort((first, second) => compareStrings(first.dueDate, second.dueDate));
    return {
      ...buildRows(includedInvoices, (invoice) => buildInvoiceRow(invoice, context)),
      total: context.formats.formatAmounts(sumOwedByCurrency(includedInvoices)),
    };
  };
}

function summarizeTotals(isIncluded: InvoiceTest): InvoiceSummarizer {
  return async (visibleInvoices, context) => {
    const includedInvoices = visibleInvoices.filter((invoice) => isIncluded(invoice, context));
    return {
      ...buildRows(sortInvoices(includedInvoices), (invoice) => buildInvoiceRow(invoice, context)),
      total: context.formats.formatAmounts(sumByCurrency(includedInvoices.map(getTotal))),
    };
  };
}

function summarizeStatus(status: InvoiceStatus): InvoiceSummarizer {
  const summarize = summarizeTotals(
    (invoice, { today }) => getInvoiceStatus(invoice, today) === status,
  );
  return async (visibleInvoices, context) =>
    status === 'draft' && !isStaff(context.scope.actor)
      ? { restriction: context.texts.restrictions.drafts }
      : summarize(visibleInvoices, context);
}

function summarizePayments(status: Payment['status']): InvoiceSummarizer {
  return async (visibleInvoices, context) => {
    const { scope, range, texts, formats } = context;
    const { timeZone } = scope.studio;
    const condition = and(
      eq(payments.status, status),
      isInstantInRange(payments.at, range, timeZone),
    );
    const invoicesById = new Map(visibleInvoices.map((invoice) => [invoice.id, invoice]));
    const includedPayments = (await loadRecords(scope, 'payments', condition))
      .sort((first, second) => compareStrings(second.at, first.at))
      .flatMap(({ invoiceId, amountMinor, at }) => {
        const invoice = invoicesById.get(invoiceId);
        return invoice ? { invoice, at, amount: { amountMinor, currency: invoice.currency } } : [];
      });

    const rows = buildRows(includedPayments, ({ invoice, at, amount }) => ({
      title: texts.formatInvoiceTitle(invoice.number),
      details: [
        getProjectLabel(context, invoice.projectId),
        formats.formatAmounts([amount]),
        formats.formatDate(getDateInZone(at, timeZone)),
      ],
      path: `/invoices/${invoice.id}`,
    }));
    const totals = sumByCurrency(includedPayments.map((payment) => payment.amount));
    return { ...rows, total: formats.formatAmounts(totals) };
  };
}

interface InvoiceSelection {
  /** The column that the question's dates apply to. */
  dateColumn?: PgColumn;
  /** Limits the rows that are loaded. */
  rowCondition?: SQL;
}

function createInvoiceReport(
  timeframe: Report['timeframe'],
  summarize: InvoiceSummarizer,
  { dateColumn, rowCondition }: InvoiceSelection = {},
): Report {
  return {
    timeframe,
    async build(context) {
      const { scope, projectIds, range, texts } = context;
      const { actor } = scope;
      const projects = context.projects.filter(({ id }) => !projectIds || projectIds.includes(id));
      const hiddenProjectCount = projects.filter(
        ({ memberIds }) => actor.role === 'member' && !memberIds.includes(actor.id),
      ).length;
      if (hiddenProjectCount > 0 && hiddenProjectCount === projects.length) {
        return { restriction: texts.restrictions.invoices };
      }

      const condition = and(
        matchesAny(invoices.projectId, projectIds),
        dateColumn && isDateInRange(dateColumn, range),
        rowCondition,
      );
      const result = await summarize(await loadRecords(scope, 'invoices', condition), context);
      return {
        ...result,
        filterLabels: hiddenProjectCount > 0 ? [texts.ownProjects] : [],
        notes: [hiddenProjectCount > 0 && texts.restrictions.invoices],
        listPath: isStaff(actor) ? '/invoices' : '/my-invoices',
      };
    },
  };
}

const NOT_FULLY_PAID = { rowCondition: lt(invoices.paidMinor, invoices.totalMinor) };

const summarizeUnpaid = summarizeBalances((invoice) => getInvoiceBalance(invoice) > 0);
const isPastDue: InvoiceTest = (invoice, { today }) => isInvoicePastDue(invoice, today);
const hasQueriedNumber: InvoiceTest = ({ number }, { query }) =>
  number !== '' && query.invoiceNumbers.includes(Number(number));

export const invoiceReports = {
  unpaidInvoices: createInvoiceReport('current', summarizeUnpaid, NOT_FULLY_PAID),
  dueInvoices: createInvoiceReport('future', summarizeUnpaid, {
    ...NOT_FULLY_PAID,
    dateColumn: invoices.dueDate,
  }),
  pastDueInvoices: createInvoiceReport('current', summarizeBalances(isPastDue), NOT_FULLY_PAID),
  issuedInvoices: createInvoiceReport('past', summarizeTotals(isInvoiceIssued), {
    dateColumn: invoices.issueDate,
  }),
  numberedInvoices: createInvoiceReport('current', summarizeTotals(hasQueriedNumber)),
  paidInvoices: createInvoiceReport('current', summarizeStatus('paid')),
  draftInvoices: createInvoiceReport('current', summarizeStatus('draft')),
  voidInvoices: createInvoiceReport('current', summarizeStatus('void')),
  receivedPayments: createInvoiceReport('past', summarizePayments('succeeded')),
  pendingPayments: createInvoiceReport('current', summarizePayments('pending')),
};
