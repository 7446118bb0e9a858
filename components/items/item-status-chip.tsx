import { isItemLate } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/status-chip';
import { ITEM_STATUS_TONES } from '@/constants/status-tones';
import { useFormat } from '@/hooks/use-format';

export function ItemStatusChip({ item, today }: { item: Item; today: string }) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const label = t(`items.statuses.${item.status}`);
  if (isItemLate(item, today))
    return <StatusChip label={joinParts(label, t('tracker.late'))} tone="danger" />;
  return <StatusChip label={label} tone={ITEM_STATUS_TONES[item.status]} />;
}
