import { compareStrings } from '@traklin/domain/core/compare';
import type { Invoice, Payment } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/flex';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useRecords } from '@/hooks/use-records';
import { getPaymentMethodKey } from '@/lib/format/payment-method';

import { PaymentActions } from './payment-actions';

const STATUS_TONES = { pending: 'warning', succeeded: 'success', failed: 'danger' } as const;

export function PaymentsSection({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const payments = useRecords('payments', { invoiceId: invoice.id });
  if (payments.length === 0) return null;

  const latestFirst = [...payments].sort((first, second) => compareStrings(second.at, first.at));
  return (
    <Section title={t('invoices.payments.title')}>
      <RowGroup>
        {latestFirst.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} currency={invoice.currency} />
        ))}
      </RowGroup>
    </Section>
  );
}

function PaymentRow({ payment, currency }: { payment: Payment; currency: string }) {
  const { t } = useTranslation();
  const { formatMoney, formatInstantDate, joinParts } = useFormat();
  const { method, status } = payment;
  const amount = formatMoney(payment.amountMinor, currency);

  return (
    <Column padding="lg">
      <Column accessible gap="xs">
        <Row wrap justify="space-between">
          <Text variant="bodyStrong" isTabular isStruck={status === 'failed'}>
            {amount}
          </Text>
          <StatusChip
            label={t(`invoices.payments.statuses.${status}`)}
            tone={STATUS_TONES[status]}
          />
        </Row>
        <Text variant="caption" tone="muted">
          {joinParts(
            formatInstantDate(payment.at),
            t(getPaymentMethodKey(method)),
            payment.providerRef,
          )}
        </Text>
      </Column>
      <PaymentActions payment={payment} amount={amount} />
    </Column>
  );
}
