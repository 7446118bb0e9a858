import type { Item } from '@traklin/domain/items/records';
import { getLineTotal } from '@traklin/domain/items/schedule';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';

/** Formats the price of an item or a decision. `total` is undefined when the price is hidden. */
export function usePriceLabels(line: Pick<Item, 'quantity' | 'unitPriceMinor' | 'currency'>): {
  breakdown: string;
  total?: string;
} {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const quantity = formatNumber(line.quantity);
  const total = getLineTotal(line);

  if (total === null || line.unitPriceMinor === null)
    return { breakdown: t('items.quantityOnly', { quantity }) };
  return {
    breakdown: t('items.quantityAndPrice', {
      quantity,
      price: formatMoney(line.unitPriceMinor, line.currency),
    }),
    total: formatMoney(total.amountMinor, total.currency),
  };
}
