import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useInstantFormatter } from '@/hooks/sync/use-instant-formatter';
import { useAction } from '@/hooks/use-action';
import { useAppClient } from '@/hooks/use-app-client';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectLastSyncedAt } from '@/store/records/selectors';
import { selectSyncSummary } from '@/store/sync/selectors';

import { SYNC_APPEARANCES } from './sync-appearance';

export function SyncStatusCard() {
  const { t } = useTranslation();
  const summary = useStoreSelector(selectSyncSummary);
  const syncedAt = useStoreSelector(selectLastSyncedAt);
  const formatInstant = useInstantFormatter();
  const { syncNow } = useAppClient();
  const { runAction, isPending } = useAction();
  const hasFailed = summary === 'failed' || summary === 'offline' || summary === 'storageFull';

  return (
    <Card>
      <Row gap="md">
        <IconTile {...SYNC_APPEARANCES[summary]} size={48} />
        <Column fill gap="none" aria-live="polite">
          <Text variant="subheading">{t(`sync.status.${summary}`)}</Text>
          {syncedAt && (
            <Text variant="caption" tone="muted">
              {t('sync.lastSynced', { time: formatInstant(syncedAt) })}
            </Text>
          )}
        </Column>
      </Row>
      <Text tone="muted">{t(`sync.explanation.${summary}`)}</Text>
      <Button
        isCompact
        variant="secondary"
        icon="sync-outline"
        label={t(hasFailed ? 'common.retry' : 'sync.syncNow')}
        isLoading={isPending}
        onPress={() => runAction(syncNow)}
      />
    </Card>
  );
}
