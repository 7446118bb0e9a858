import { getPayableAmount } from '@traklin/domain/invoices/figures';
import type { Invoice } from '@traklin/domain/invoices/records';

import { useRecords } from '@/hooks/use-records';

export function usePayableAmount(invoice: Invoice): number {
  return getPayableAmount(invoice, useRecords('payments', { invoiceId: invoice.id }));
}
