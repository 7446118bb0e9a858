import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import { requireRecord, type RecordReader } from '../core/record-reader';
import type { Rule } from '../core/rule';
import type { updateMeSchema, updateStudioSchema } from './inputs';

export const updateMe: Rule<typeof updateMeSchema> = (edit, { records, actor }) => ({
  updated: { users: [applyEdit(requireRecord(records, 'users', actor.id), edit)] },
});

/** Every client sees the logo, so a project's file must never become one. */
function assertLogoFile(records: RecordReader, fileId: string): void {
  const file = requireRecord(records, 'files', fileId);
  if (file.projectId === null && file.mime.startsWith('image/')) return;
  throw new DomainError('invalid_logo', `logoFileId ${fileId} is not a studio image`, {
    fields: { logoFileId: 'invalid_logo' },
  });
}

function assertInvoiceNumberUnused(records: RecordReader, nextInvoiceNumber: number): void {
  const isUsed = records
    .list('invoices')
    .some((invoice) => Number(/\d+$/.exec(invoice.number)?.[0]) >= nextInvoiceNumber);
  if (!isUsed) return;
  throw new DomainError(
    'invoice_number_used',
    `nextInvoiceNumber ${nextInvoiceNumber} does not exceed every issued number`,
    { fields: { nextInvoiceNumber: 'invoice_number_used' } },
  );
}

export const updateStudio: Rule<typeof updateStudioSchema> = (edit, { records, studio }) => {
  const editedStudio = applyEdit(studio, edit);
  if (edit.logoFileId) assertLogoFile(records, edit.logoFileId);
  if (editedStudio.nextInvoiceNumber < studio.nextInvoiceNumber) {
    assertInvoiceNumberUnused(records, editedStudio.nextInvoiceNumber);
  }
  return { updated: { studios: [editedStudio] } };
};
