import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import { useIsOnline, useRecordSyncState } from '@/hooks/use-sync';
import type { RecordSyncState } from '@/store/outbox/selectors';

import { SYNC_APPEARANCES, SYNC_INDICATOR_DELAY_MS } from './sync-appearance';

/** Marks a row whose record has an unsent or rejected write. Otherwise it renders nothing. */
export function SyncMark({ recordId }: { recordId: string }) {
  const syncState = useRecordSyncState(recordId);
  return syncState ? <SyncStateLabel syncState={syncState} /> : null;
}

function SyncStateLabel({ syncState }: { syncState: RecordSyncState }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasDelayElapsed = useDelayedFlag(true, SYNC_INDICATOR_DELAY_MS);
  if (syncState === 'pending' && isOnline && !hasDelayElapsed) return null;

  const { icon, tone } = SYNC_APPEARANCES[syncState];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="small" tone={tone}>
        {t(`sync.mark.${syncState}`)}
      </Text>
    </Row>
  );
}
