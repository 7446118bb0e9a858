import { getInvoiceBalance } from '@traklin/domain/invoices/figures';
import type { Invoice } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

import { InvoiceChips } from './invoice-chips';

export function InvoiceSummary({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { currency, paidMinor, totalMinor } = invoice;
  const balanceMinor = getInvoiceBalance(invoice);
  const isUnpaid = balanceMinor > 0;
  const paidText = t('invoices.detail.paidOfTotal', {
    paid: formatMoney(paidMinor, currency),
    total: formatMoney(totalMinor, currency),
  });

  return (
    <Card padding="xl">
      <Column accessible gap="none">
        <Text variant="label" tone="muted">
          {t(isUnpaid ? 'invoices.detail.balance' : 'invoices.detail.total')}
        </Text>
        <Text variant="display" isTabular isStruck={invoice.status === 'void'}>
          {formatMoney(isUnpaid ? balanceMinor : totalMinor, currency)}
        </Text>
        {invoice.status !== 'draft' && (
          <Text variant="caption" tone="muted">
            {t('invoices.issuedOn', { date: formatDate(invoice.issueDate) })}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {t('invoices.dueOn', { date: formatDate(invoice.dueDate) })}
        </Text>
      </Column>
      <InvoiceChips invoice={invoice} />
      {isUnpaid && paidMinor > 0 && (
        <Column gap="sm">
          <ProgressBar value={paidMinor / totalMinor} label={paidText} />
          <Text variant="caption" tone="muted">
            {paidText}
          </Text>
        </Column>
      )}
    </Card>
  );
}
