import type { BillableItem } from '@traklin/domain/invoices/billable-items';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/items/item-thumbnail';
import { OptionRow } from '@/components/ui/option-row';
import { useFormat } from '@/hooks/use-format';

interface BillableItemRowProps {
  billableItem: BillableItem;
  isSelected: boolean;
  onToggle: (itemId: string) => void;
}

export function BillableItemRow({ billableItem, isSelected, onToggle }: BillableItemRowProps) {
  const { t } = useTranslation();
  const { formatMoney, joinParts } = useFormat();
  const { item, line, isInvoiced } = billableItem;

  const option = {
    value: item.id,
    label: line.description,
    description: joinParts(
      formatMoney(line.amountMinor, item.currency),
      isInvoiced && t('invoices.items.invoiced'),
      !item.priceVisible && t('invoices.items.hiddenPrice'),
    ),
    leading: <ItemThumbnail item={item} isCompact />,
  };
  return (
    <OptionRow
      role="checkbox"
      option={option}
      isSelected={isSelected}
      onPress={() => onToggle(item.id)}
    />
  );
}
