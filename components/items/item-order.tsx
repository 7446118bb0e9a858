import { countDaysLate, ORDER_STAGES } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StageBar } from '@/components/tracker/stage-bar';
import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Row } from '@/components/ui/flex';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';

import { OrderDetailsSheet } from './order-details-sheet';

export function ItemOrder({ item, isEditable }: { item: Item; isEditable: boolean }) {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormat();
  const today = useToday();
  const { status, orderedAt, expectedDate, trackingNumber } = item;
  const daysLate = countDaysLate(item, today);

  return (
    <RowGroup>
      <Column padding="lg" gap="sm">
        <StageBar status={status} />
        <Row gap="xs" align="flex-start">
          {ORDER_STAGES.map((stage) => (
            <Text
              key={stage}
              fill
              variant="small"
              align="center"
              tone={stage === status ? 'accent' : 'muted'}
            >
              {t(`items.statuses.${stage}`)}
            </Text>
          ))}
        </Row>
      </Column>
      {orderedAt !== null && (
        <DetailRow label={t('items.fields.orderedAt')} value={formatDate(orderedAt)} />
      )}
      {expectedDate !== null && (
        <DetailRow
          label={t('items.fields.expectedDate')}
          value={joinParts(
            formatDate(expectedDate),
            daysLate > 0 && t('tracker.daysLate', { count: daysLate }),
          )}
          tone={daysLate > 0 ? 'danger' : 'text'}
        />
      )}
      {trackingNumber ? (
        <DetailRow label={t('items.fields.trackingNumber')} value={trackingNumber} />
      ) : null}
      {isEditable && <EditOrderButton item={item} />}
    </RowGroup>
  );
}

function EditOrderButton({ item }: { item: Item }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        variant="ghost"
        icon="create-outline"
        label={t('items.editOrder')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <OrderDetailsSheet item={item} onClose={() => setIsEditing(false)} />}
    </>
  );
}
