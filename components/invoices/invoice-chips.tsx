import { getInvoiceStatus, isInvoicePastDue } from '@traklin/domain/invoices/figures';
import type { Invoice } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import { Row } from '@/components/ui/flex';
import { StatusChip } from '@/components/ui/status-chip';
import { INVOICE_STATUS_TONES } from '@/constants/status-tones';
import { useCurrentUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';

export function InvoiceChips({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const today = useToday();
  const pendingPayments = useRecords('payments', { invoiceId: invoice.id, status: 'pending' });
  const status = getInvoiceStatus(invoice, today);
  const isClient = useCurrentUser().role === 'client';
  const label =
    isClient && status === 'sent' ? t('invoices.unpaid') : t(`invoices.status.${status}`);

  return (
    <Row wrap gap="xs" style={styles.chips}>
      <StatusChip label={label} tone={INVOICE_STATUS_TONES[status]} />
      {status === 'partially_paid' && isInvoicePastDue(invoice, today) && (
        <StatusChip label={t('invoices.pastDue')} tone="danger" />
      )}
      {pendingPayments.length > 0 && (
        <StatusChip label={t('invoices.paymentPending')} tone="neutral" icon="hourglass-outline" />
      )}
      <SyncMark recordId={invoice.id} />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { flexShrink: 1 } });
