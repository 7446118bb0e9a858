import { getDateInZone } from '../core/dates';
import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import { MAX_AMOUNT_MINOR, type idInputSchema } from '../core/fields';
import { requireRecord, type RecordReader } from '../core/record-reader';
import type { Rule, RuleContext } from '../core/rule';
import type { Project } from '../projects/records';
import { canManageProject } from '../projects/team';
import { getInvoiceStatus, getInvoiceTotals, isInvoiceIssued } from './figures';
import type { createInvoiceSchema, updateInvoiceSchema } from './inputs';
import { buildInvoiceParties } from './parties';
import { BANK_TRANSFER_METHOD, type Invoice, type InvoiceLine, type Payment } from './records';

const INVOICE_NUMBER_DIGITS = 4;

function requireManagedProject({ records, actor }: RuleContext, projectId: string): Project {
  const project = requireRecord(records, 'projects', projectId);
  if (canManageProject(actor, project)) return project;
  throw new DomainError('forbidden', `User ${actor.id} is not on the team of project ${projectId}`);
}

function requireDraft(context: RuleContext, id: string): Invoice {
  const invoice = requireRecord(context.records, 'invoices', id);
  requireManagedProject(context, invoice.projectId);
  if (invoice.status === 'draft') return invoice;
  throw new DomainError('invoice_not_draft', `Invoice ${id} has status ${invoice.status}`);
}

export function requireIssuedInvoice(records: RecordReader, id: string): Invoice {
  const invoice = requireRecord(records, 'invoices', id);
  if (isInvoiceIssued(invoice)) return invoice;
  throw new DomainError('invoice_not_issued', `Invoice ${id} has status ${invoice.status}`);
}

export function refreshStatus(
  invoice: Invoice,
  { studio, now }: Pick<RuleContext, 'studio' | 'now'>,
): Invoice {
  return { ...invoice, status: getInvoiceStatus(invoice, getDateInZone(now, studio.timeZone)) };
}

function assertValidDraft({ issueDate, dueDate, totalMinor }: Invoice): void {
  if (dueDate < issueDate) {
    throw new DomainError('invalid_input', `dueDate ${dueDate} precedes issueDate ${issueDate}`, {
      fields: { dueDate: 'due_before_issue' },
    });
  }
  if (totalMinor < 0) {
    throw new DomainError('invoice_total_negative', `totalMinor ${totalMinor} is negative`);
  }
  if (totalMinor > MAX_AMOUNT_MINOR) {
    const message = `totalMinor ${totalMinor} exceeds ${MAX_AMOUNT_MINOR}`;
    throw new DomainError('invoice_total_too_large', message);
  }
}

function assertItemsInProject(records: RecordReader, projectId: string, lines: InvoiceLine[]) {
  const itemIds = lines.flatMap((line) => line.itemId ?? []);
  if (itemIds.length === 0) return;

  const projectItemIds = new Set(records.list('items', { projectId }).map((item) => item.id));
  const unknownId = itemIds.find((itemId) => !projectItemIds.has(itemId));
  if (unknownId)
    throw new DomainError('not_found', `Project ${projectId} has no item ${unknownId}`);
}

export const createInvoice: Rule<typeof createInvoiceSchema> = (input, context) => {
  const { projectId, lines, taxRateBps = null } = input;
  requireManagedProject(context, projectId);
  assertItemsInProject(context.records, projectId, lines);

  const invoice: Invoice = {
    ...input,
    taxRateBps,
    number: '',
    totalMinor: getInvoiceTotals({ lines, taxRateBps }).totalMinor,
    paidMinor: 0,
    status: 'draft',
    parties: null,
  };
  assertValidDraft(invoice);
  return { created: { invoices: [invoice] } };
};

export const updateInvoice: Rule<typeof updateInvoiceSchema> = (edit, context) => {
  const stored = requireDraft(context, edit.id);
  const edited = applyEdit(stored, edit);

  // A stored line stays valid after its item is deleted.
  const storedItemIds = new Set(stored.lines.map((line) => line.itemId));
  const addedLines = edited.lines.filter((line) => !storedItemIds.has(line.itemId));
  assertItemsInProject(context.records, stored.projectId, addedLines);

  const invoice = { ...edited, totalMinor: getInvoiceTotals(edited).totalMinor };
  assertValidDraft(invoice);
  return { updated: { invoices: [invoice] } };
};

export const deleteInvoice: Rule<typeof idInputSchema> = ({ id }, context) => {
  requireDraft(context, id);
  return { removed: { invoices: [id] } };
};

export const sendInvoice: Rule<typeof idInputSchema> = ({ id }, context) => {
  const { records, studio } = context;
  const draft = requireDraft(context, id);
  if (draft.lines.length === 0) {
    throw new DomainError('invoice_has_no_lines', `Invoice ${id} has no lines`);
  }

  const invoice: Invoice = {
    ...draft,
    status: 'sent',
    number: String(studio.nextInvoiceNumber).padStart(INVOICE_NUMBER_DIGITS, '0'),
    parties: buildInvoiceParties(studio, requireRecord(records, 'projects', draft.projectId)),
  };
  return {
    updated: {
      studios: [{ ...studio, nextInvoiceNumber: studio.nextInvoiceNumber + 1 }],
      invoices: [refreshStatus(invoice, context)],
    },
  };
};

/** Received payments stay on record. Transfers that await confirmation are declined. */
export const voidInvoice: Rule<typeof idInputSchema> = ({ id }, context) => {
  const invoice = requireIssuedInvoice(context.records, id);
  requireManagedProject(context, invoice.projectId);

  const pendingPayments = context.records.list('payments', { invoiceId: id, status: 'pending' });
  if (pendingPayments.some(({ method }) => method !== BANK_TRANSFER_METHOD)) {
    throw new DomainError('payment_in_progress', `A provider is charging for invoice ${id}`);
  }
  return {
    updated: {
      invoices: [{ ...invoice, status: 'void' }],
      payments: pendingPayments.map((payment): Payment => ({ ...payment, status: 'failed' })),
    },
  };
};
