import type { Item, ItemStatus, StageEvent } from '@traklin/domain/items/records';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { usePressCooldown } from '@/hooks/use-press-cooldown';
import { useAppStore } from '@/hooks/use-store-selector';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { selectLatestStageEvent } from '@/store/items/selectors';
import { getServerNow } from '@/store/sync/server-clock';

import { useSubmitStatus } from './use-submit-status';

/** Status changes made outside the editor. A toast reports each one and offers undo for a stage. */
export function useItemStage() {
  const { t } = useTranslation();
  const store = useAppStore();
  const submitWrite = useWrite();
  const submitStatus = useSubmitStatus();
  const { isCoolingDown, startCooldown } = usePressCooldown();
  const { showToast } = useToast();
  const { runAction, isPending } = useAction();

  function undoMove(stageEvent: StageEvent) {
    startCooldown();
    const at = getServerNow(store.getState());
    return runAction(() => submitWrite('undoStageEvent', { id: stageEvent.id, at }));
  }

  async function moveItem({ id, name }: Item, status: ItemStatus) {
    startCooldown();
    const hasMoved = await runAction(() => submitStatus(id, status));
    if (!hasMoved) return;

    const stageEvent = selectLatestStageEvent(store.getState(), id);
    showToast({
      message: t('items.moved', { name, status: t(`items.statuses.${status}`) }),
      action: stageEvent && { label: t('common.undo'), onPress: () => undoMove(stageEvent) },
    });
  }

  return { moveItem, undoMove, isMoving: isPending || isCoolingDown };
}
