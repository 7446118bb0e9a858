import { randomUUID } from 'node:crypto';

import { addDays, getDateInZone } from '@traklin/domain/core/dates';

/** Drafts an invoice for 1,000.00 USD that is due in 30 days, and returns its id. */
export async function createDraftInvoice(user, projectId, fields = {}) {
  const id = randomUUID();
  const today = getDateInZone(new Date().toISOString(), 'UTC');
  await user.call('createInvoice', {
    id,
    projectId,
    issueDate: addDays(today, -10),
    dueDate: addDays(today, 30),
    currency: 'USD',
    lines: [{ description: 'Design fee', amountMinor: 100_000 }],
    ...fields,
  });
  return id;
}

export async function createSentInvoice(user, projectId, fields = {}) {
  const id = await createDraftInvoice(user, projectId, fields);
  await user.call('sendInvoice', { id });
  return id;
}
