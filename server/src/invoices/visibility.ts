import { getInvoiceStatus } from '@traklin/domain/invoices/figures';
import { sql } from 'drizzle-orm';

import { refersTo } from '../database/conditions';
import { isClientProject, isTeamProject } from '../projects/visibility';
import { ALL_ROWS, type RecordSource, type RowCondition } from '../records/record-source';
import { invoices, payments } from './tables';

const isMemberInvoice: RowCondition = (viewer) => isTeamProject(invoices.projectId, viewer);

const isClientInvoice: RowCondition = (viewer) => sql`
  ${invoices.status} <> 'draft' and ${isClientProject(invoices.projectId, viewer)}`;

export const invoiceSource: RecordSource<'invoices'> = {
  table: invoices,
  visibility: { admin: ALL_ROWS, member: isMemberInvoice, client: isClientInvoice },
  deriveFields: (invoice, today) => ({ ...invoice, status: getInvoiceStatus(invoice, today) }),
};

export const paymentSource: RecordSource<'payments'> = {
  table: payments,
  visibility: {
    admin: ALL_ROWS,
    member: (viewer) => refersTo(payments.invoiceId, invoices, isMemberInvoice(viewer)),
    client: (viewer) => refersTo(payments.invoiceId, invoices, isClientInvoice(viewer)),
  },
};
