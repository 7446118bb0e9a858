import type { Item } from '@traklin/domain/items/records';
import { sortTotals, type Money } from '@traklin/domain/money/totals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';

export function ScheduleTotals({ totals, items }: { totals: Money[]; items: readonly Item[] }) {
  const { t } = useTranslation();
  const { formatMoney, joinParts } = useFormat();
  const { defaultCurrency } = useStudio();
  const sortedTotals = sortTotals(totals, defaultCurrency);

  return (
    <Card gap="xs">
      <Row wrap align="flex-start" justify="space-between">
        <Column gap="none">
          <Text variant="heading">{t('items.total')}</Text>
          <Text variant="caption" tone="muted">
            {joinParts(t('items.itemCount', { count: items.length }), t('items.beforeTax'))}
          </Text>
        </Column>
        <Column gap="none" align="flex-end" style={styles.amounts}>
          {sortedTotals.map(({ amountMinor, currency }) => (
            <Text key={currency} variant="heading" tone="accent" isTabular>
              {formatMoney(amountMinor, currency)}
            </Text>
          ))}
        </Column>
      </Row>
      {items.some((item) => item.status === 'rejected') && (
        <Text variant="small" tone="muted">
          {t('items.excludesRejected')}
        </Text>
      )}
      {items.some((item) => item.unitPriceMinor === null) && (
        <Text variant="small" tone="muted">
          {t('items.excludesHiddenPrices')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ amounts: { flexGrow: 1 } });
