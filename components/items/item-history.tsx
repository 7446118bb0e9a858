import { getStageIndex } from '@traklin/domain/items/orders';
import type { Decision, Item, StageEvent } from '@traklin/domain/items/records';
import { useTranslation } from 'react-i18next';

import { UndoMoveButton } from '@/components/tracker/undo-move-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { usePriceLabels } from '@/hooks/items/use-price-labels';
import { useFormat } from '@/hooks/use-format';
import { useRecord, useRecords } from '@/hooks/use-records';

/** An item's stage events and decisions, newest first. */
export function ItemHistory({ item }: { item: Item }) {
  const { t } = useTranslation();
  const stageEvents = useRecords('stageEvents', { itemId: item.id });
  const decisions = useRecords('decisions', { itemId: item.id });
  if (stageEvents.length + decisions.length === 0) return null;

  // Stage and revision give the true order even when two phones' clocks disagree.
  const sortedEvents = [...stageEvents].sort(
    (first, second) => getStageIndex(second.status) - getStageIndex(first.status),
  );
  const sortedDecisions = [...decisions].sort((first, second) => second.revision - first.revision);

  return (
    <Section title={t('items.sections.history')}>
      <RowGroup>
        {sortedEvents.map((stageEvent) => (
          <StageEventRow key={stageEvent.id} item={item} stageEvent={stageEvent} />
        ))}
        {sortedDecisions.map((decision) => (
          <DecisionRow key={decision.id} decision={decision} />
        ))}
      </RowGroup>
    </Section>
  );
}

function StageEventRow({ item, stageEvent }: { item: Item; stageEvent: StageEvent }) {
  const { t } = useTranslation();
  const { formatDateTime, joinParts } = useFormat();
  const author = useRecord('users', stageEvent.byUserId);
  return (
    <ListRow
      leading={<IconTile icon="cube-outline" tone="info" />}
      title={t(`items.statuses.${stageEvent.status}`)}
      subtitle={joinParts(formatDateTime(stageEvent.at), author?.displayName)}
      trailingAction={stageEvent.status === item.status && <UndoMoveButton item={item} />}
    />
  );
}

function DecisionRow({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  const { formatDateTime, joinParts } = useFormat();
  const { breakdown } = usePriceLabels(decision);
  const name = useRecord('users', decision.byUserId)?.displayName;
  const recordedBy = name
    ? t('items.decision.recordedBy', { name })
    : t('items.decision.recordedByStudio');
  const isApproval = decision.status === 'approved';

  return (
    <ListRow
      leading={
        <IconTile
          icon={isApproval ? 'checkmark' : 'close'}
          tone={isApproval ? 'success' : 'danger'}
        />
      }
      title={joinParts(t(`items.statuses.${decision.status}`), breakdown)}
      subtitle={joinParts(
        formatDateTime(decision.at),
        decision.recordedByStaff ? recordedBy : name,
      )}
    >
      {decision.comment !== '' && (
        <Text variant="caption" isUserText>
          {decision.comment}
        </Text>
      )}
    </ListRow>
  );
}
