import { isRevisionRequired } from '@traklin/domain/items/approval';
import type { Item } from '@traklin/domain/items/records';
import { listNextStatuses } from '@traklin/domain/items/statuses';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useItemStage } from '@/hooks/items/use-item-stage';
import { useRecords } from '@/hooks/use-records';

import { DecisionSheet } from './decision-sheet';

/** The next steps that staff can take with an item in its current status. */
export function ItemActions({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { moveItem, isMoving } = useItemStage();
  const decisions = useRecords('decisions', { itemId: item.id });
  const [isRecording, setIsRecording] = useState(false);
  const [nextStatus] = listNextStatuses(item);
  const isAwaiting = item.status === 'awaiting_approval';

  if (isRevisionRequired(item, decisions)) {
    return (
      <Button
        icon="create-outline"
        label={t('items.revise')}
        onPress={() => router.push(`/items/${item.id}/edit?resubmit=true`)}
      />
    );
  }
  return (
    <Row>
      {nextStatus && (
        <Button
          fill
          variant={isAwaiting ? 'neutral' : 'primary'}
          label={t(`items.moves.${nextStatus}`)}
          disabled={isMoving}
          onPress={() => moveItem(item, nextStatus)}
        />
      )}
      {isAwaiting && (
        <Button fill label={t('items.decision.record')} onPress={() => setIsRecording(true)} />
      )}
      {isRecording && <DecisionSheet item={item} onClose={() => setIsRecording(false)} />}
    </Row>
  );
}
