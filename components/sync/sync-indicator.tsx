import { useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusChip } from '@/components/ui/status-chip';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useFormat } from '@/hooks/use-format';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectPendingEntries, selectRejectedEntries } from '@/store/outbox/selectors';
import { selectSyncSummary } from '@/store/sync/selectors';

import { SYNC_APPEARANCES, SYNC_INDICATOR_DELAY_MS } from './sync-appearance';

/** A chip in a page's header that opens the Sync screen. It is absent while all is synced. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const summary = useStoreSelector(selectSyncSummary);
  const isRejected = summary === 'rejected';
  const count = useStoreSelector(
    (state) => (isRejected ? selectRejectedEntries(state) : selectPendingEntries(state)).length,
  );
  const isInProgress = summary === 'syncing' || summary === 'pending';
  const hasDelayElapsed = useDelayedFlag(isInProgress, SYNC_INDICATOR_DELAY_MS);
  const isOnSyncScreen = useRoute().name === 'sync';
  if (isOnSyncScreen || summary === 'synced' || (isInProgress && !hasDelayElapsed)) return null;

  const statusText = isRejected || summary === 'pending' ? '' : t(`sync.indicator.${summary}`);
  const countText =
    count > 0 && t(`sync.indicator.${isRejected ? 'rejected' : 'pending'}`, { count });

  return (
    <Touchable
      aria-label={t('sync.indicator.label', { status: joinParts(statusText, countText) })}
      onPress={() => router.navigate('/sync')}
      style={styles.target}
    >
      <StatusChip label={countText || statusText} {...SYNC_APPEARANCES[summary]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
