import { countDaysLate } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemThumbnail } from '@/components/items/item-thumbnail';
import { SyncMark } from '@/components/sync/sync-mark';
import { Row } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { usePriceLabels } from '@/hooks/items/use-price-labels';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getRecordColor } from '@/lib/format/record-color';

import { StageButton } from './stage-button';
import { UndoMoveButton } from './undo-move-button';

export function OrderRow({ item, today }: { item: Item; today: string }) {
  const { t } = useTranslation();
  const { formatRelativeDay, joinParts } = useFormat();
  const { breakdown } = usePriceLabels(item);
  const project = useRecord('projects', item.projectId);
  const { expectedDate, leadTimeDays } = item;
  const isDelivered = item.status === 'delivered';
  const daysLate = countDaysLate(item, today);
  const deliveryText = joinParts(
    expectedDate
      ? t('tracker.expected', { date: formatRelativeDay(expectedDate, today) })
      : t('tracker.noExpectedDate'),
    daysLate > 0 && t('tracker.daysLate', { count: daysLate }),
  );
  const shippingDetails = joinParts(
    leadTimeDays !== null && t('tracker.leadTime', { count: leadTimeDays }),
    item.trackingNumber,
  );

  return (
    <View>
      <ListRow
        title={item.name}
        subtitle={joinParts(project?.name, item.vendor)}
        leading={<ItemThumbnail item={item} />}
        railColor={getRecordColor(item.projectId)}
        trailingAction={isDelivered && <UndoMoveButton item={item} />}
        onPress={() => router.push(`/items/${item.id}`)}
      >
        <Text variant="label" tone={daysLate > 0 ? 'danger' : 'text'}>
          {item.status === 'approved' ? breakdown : deliveryText}
        </Text>
        {shippingDetails !== '' && (
          <Text variant="caption" tone="muted">
            {shippingDetails}
          </Text>
        )}
        <SyncMark recordId={item.id} />
      </ListRow>
      {!isDelivered && (
        <Row style={styles.actions}>
          <StageButton item={item} />
          <UndoMoveButton item={item} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
