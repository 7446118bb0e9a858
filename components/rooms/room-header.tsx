import type { ScheduleRoom } from '@traklin/domain/items/schedule';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

export function RoomHeader({ room, items, totals }: ScheduleRoom) {
  const { t } = useTranslation();
  const { formatMoney, joinParts } = useFormat();
  const amounts = totals.map((total) => formatMoney(total.amountMinor, total.currency));

  return (
    <Column fill gap="none">
      <Text role="heading" variant="heading" numberOfLines={2}>
        {room.name}
      </Text>
      {items.length > 0 && (
        <Text variant="label" tone="muted" isTabular>
          {joinParts(t('items.itemCount', { count: items.length }), ...amounts)}
        </Text>
      )}
    </Column>
  );
}
