import { addDays, addMinutes } from '@traklin/domain/core/dates';

const MINUTES_PER_WEEK = 7 * 24 * 60;

const isDraft = ({ status }) => status === 'draft';
const isPending = ({ status }) => status === 'pending';
const isPayable = ({ status }) => status === 'sent' || status === 'partially_paid';

/** Input generators by endpoint name. */
export const billingWrites = {
  createTimeEntry({ id, pickId, pickInstant, pickBoolean, pickInteger }) {
    const projectId = pickId('projects');
    const isTimer = pickBoolean(0.3);
    if (isTimer) return { id, projectId, start: pickInstant(-60, -1) };
    const start = pickInstant(-MINUTES_PER_WEEK, -300);
    return { id, projectId, start, end: addMinutes(start, pickInteger(5, 200)) };
  },
  updateTimeEntry({ pickEdit, pickRecord, pickInstant, pickText, isOwn }) {
    const entry = pickRecord('timeEntries', isOwn);
    return pickEdit(entry, entry.end ? { note: pickText() } : { end: pickInstant(0, 0) });
  },
  deleteTimeEntry: ({ pickId, isOwn }) => ({ id: pickId('timeEntries', isOwn) }),

  requestTimeOff({ id, pickDate }) {
    const startDate = pickDate();
    return { id, startDate, endDate: addDays(startDate, 2), type: 'vacation' };
  },
  decideTimeOff: ({ pickId, pickElement }) => ({
    id: pickId('timeOffRequests', isPending),
    status: pickElement(['approved', 'rejected']),
  }),
  withdrawTimeOff: ({ pickId, isOwn }) => ({
    id: pickId('timeOffRequests', (request) => isOwn(request) && isPending(request)),
  }),

  createInvoice({ id, pickId, pickDate, pickText }) {
    const issueDate = pickDate();
    return {
      id,
      projectId: pickId('projects'),
      issueDate,
      dueDate: addDays(issueDate, 30),
      currency: 'USD',
      lines: [{ description: pickText(), amountMinor: 100_000 }],
    };
  },
  updateInvoice: ({ pickEdit, pickRecord, pickInteger }) =>
    pickEdit(pickRecord('invoices', isDraft), { taxRateBps: pickInteger(0, 2_000) }),
  deleteInvoice: ({ pickId }) => ({ id: pickId('invoices', isDraft) }),
  sendInvoice: ({ pickId }) => ({ id: pickId('invoices', isDraft) }),
  voidInvoice: ({ pickId }) => ({ id: pickId('invoices', isPayable) }),
  payInvoice: ({ id, pickId }) => ({
    id,
    invoiceId: pickId('invoices', isPayable),
    amountMinor: 25_000,
    method: 'bank_transfer',
  }),
  recordPayment: ({ id, pickId }) => ({
    id,
    invoiceId: pickId('invoices', isPayable),
    amountMinor: 25_000,
  }),
  confirmPayment: ({ pickId }) => ({ id: pickId('payments', isPending) }),
};
