import type { InvoiceStatus } from '@traklin/domain/invoices/records';
import type { ItemStatus } from '@traklin/domain/items/records';

import type { Tone } from './colors';

export const ITEM_STATUS_TONES: Record<ItemStatus, Tone> = {
  draft: 'neutral',
  awaiting_approval: 'warning',
  approved: 'success',
  rejected: 'danger',
  ordered: 'info',
  at_vendor_shipped: 'info',
  at_warehouse: 'info',
  delivered: 'accent',
};

export const INVOICE_STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  partially_paid: 'warning',
  paid: 'success',
  overdue: 'danger',
  void: 'neutral',
};
