import type { Item } from '@traklin/domain/items/records';
import { isWithinUndoWindow } from '@traklin/domain/items/stage-rules';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useItemStage } from '@/hooks/items/use-item-stage';
import { useCurrentUser } from '@/hooks/use-account';
import { useServerNow } from '@/hooks/use-clock';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectLatestStageEvent } from '@/store/items/selectors';

/** Rendered only for the author of the item's latest move, while the move can be undone. */
export function UndoMoveButton({ item }: { item: Item }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useServerNow();
  const { undoMove, isMoving } = useItemStage();
  // A move sets `updatedAt`, so older items need no lookup in the stage events.
  const stageEvent = useStoreSelector((state) =>
    isWithinUndoWindow(item.updatedAt, now) ? selectLatestStageEvent(state, item.id) : undefined,
  );
  if (stageEvent?.byUserId !== user.id || !isWithinUndoWindow(stageEvent.at, now)) return null;

  return (
    <IconButton
      icon="arrow-undo-outline"
      label={t('tracker.undoLabel', { name: item.name })}
      disabled={isMoving}
      onPress={() => undoMove(stageEvent)}
    />
  );
}
