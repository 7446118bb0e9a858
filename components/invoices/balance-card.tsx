import {
  getInvoiceBalance,
  isInvoicePastDue,
  sumOwedByCurrency,
} from '@traklin/domain/invoices/figures';
import type { Invoice } from '@traklin/domain/invoices/records';
import { sortTotals } from '@traklin/domain/money/totals';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';

/** What is owed on `invoices`: one line per currency, the studio's own first. */
export function BalanceCard({ label, invoices }: { label: string; invoices: readonly Invoice[] }) {
  const { t } = useTranslation();
  const { formatMoney, joinParts } = useFormat();
  const { defaultCurrency } = useStudio();
  const today = useToday();

  const unpaidInvoices = invoices.filter((invoice) => getInvoiceBalance(invoice) > 0);
  const pastDueCount = unpaidInvoices.filter((invoice) => isInvoicePastDue(invoice, today)).length;
  const totals = sortTotals(sumOwedByCurrency(unpaidInvoices), defaultCurrency);

  return (
    <HeroCard>
      <Column accessible gap="xs">
        <Text variant="label" tone="accent">
          {label}
        </Text>
        {totals.map(({ amountMinor, currency }, index) => (
          <Text key={currency} variant={index === 0 ? 'title' : 'heading'} isTabular>
            {formatMoney(amountMinor, currency)}
          </Text>
        ))}
        {totals.length === 0 ? (
          <Text variant="title">{t('invoices.list.nothingOwed')}</Text>
        ) : (
          <Text variant="caption" tone="muted">
            {joinParts(
              t('invoices.list.unpaidCount', { count: unpaidInvoices.length }),
              pastDueCount > 0 && t('invoices.list.pastDueCount', { count: pastDueCount }),
            )}
          </Text>
        )}
      </Column>
    </HeroCard>
  );
}
