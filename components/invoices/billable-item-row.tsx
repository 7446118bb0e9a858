import type { BillableItem } from '@traklin/domain/invoices/billable-items';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileImage } from '@/components/files/file-image';
import { OptionRow } from '@/components/ui/option-row';
import { RADIUS } from '@/constants/layout';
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
    leading: <FileImage fileId={item.imageFileId} variant="thumbnail" style={styles.picture} />,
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

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, borderRadius: RADIUS.small },
});
