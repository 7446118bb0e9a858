import { getInvoiceBalance } from '@traklin/domain/invoices/figures';
import type { Invoice } from '@traklin/domain/invoices/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ColorRail } from '@/components/ui/color-rail';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useInvoiceTitle } from '@/hooks/invoices/use-invoice-title';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getRecordColor } from '@/lib/format/record-color';

import { InvoiceChips } from './invoice-chips';

export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const currentYear = useToday().slice(0, 4);
  const title = useInvoiceTitle(invoice);
  const project = useRecord('projects', invoice.projectId);

  const balanceMinor = getInvoiceBalance(invoice);
  const formatInvoiceDate = (date: string) =>
    formatDate(date, date.startsWith(currentYear) ? 'short' : 'medium');
  const dateText =
    balanceMinor > 0
      ? t('invoices.dueOn', { date: formatInvoiceDate(invoice.dueDate) })
      : formatInvoiceDate(invoice.issueDate);

  return (
    <Touchable onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <ColorRail color={getRecordColor(invoice.projectId)} />
      <Column gap="sm" padding="lg">
        <Row gap="md" align="flex-start">
          <Column fill gap="none">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {project?.name}
            </Text>
          </Column>
          <Column gap="none" align="flex-end">
            <Text
              variant="bodyStrong"
              isTabular
              tone={invoice.status === 'void' ? 'muted' : 'text'}
              isStruck={invoice.status === 'void'}
            >
              {formatMoney(invoice.totalMinor, invoice.currency)}
            </Text>
            {balanceMinor > 0 && invoice.paidMinor > 0 && (
              <Text variant="caption" tone="muted">
                {t('invoices.balanceLeft', { amount: formatMoney(balanceMinor, invoice.currency) })}
              </Text>
            )}
          </Column>
        </Row>
        <Row wrap justify="space-between">
          <InvoiceChips invoice={invoice} />
          <Text variant="caption" tone="muted">
            {dateText}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}
