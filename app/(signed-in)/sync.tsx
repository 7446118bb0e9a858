import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditEntrySheet } from '@/components/sync/edit-entry-sheet';
import { PendingEntryRow } from '@/components/sync/pending-entry-row';
import { RejectedEntry } from '@/components/sync/rejected-entry';
import { SyncStatusCard } from '@/components/sync/sync-status-card';
import { GroupedList } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { SectionHeader } from '@/components/ui/section';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { OutboxEntry } from '@/store/outbox/entry';
import { selectPendingEntries, selectRejectedEntries } from '@/store/outbox/selectors';

export default function SyncScreen() {
  const { t } = useTranslation();
  const rejectedEntries = useStoreSelector(selectRejectedEntries);
  const pendingEntries = useStoreSelector(selectPendingEntries);
  const [editedEntry, setEditedEntry] = useState<OutboxEntry | null>(null);
  const groups = [
    { key: 'rejected', title: t('sync.needsAttention'), items: rejectedEntries },
    { key: 'pending', title: t('sync.waiting'), items: pendingEntries },
  ].filter((group) => group.items.length > 0);

  return (
    <Page title={t('sync.title')} body="fixed">
      <GroupedList
        groups={groups}
        header={<SyncStatusCard />}
        getKey={(entry) => entry.key}
        renderGroupHeader={({ title, items }) => (
          <SectionHeader title={title} count={items.length} />
        )}
        renderRow={(entry) =>
          entry.rejection ? (
            <RejectedEntry entry={entry} onEdit={() => setEditedEntry(entry)} />
          ) : (
            <PendingEntryRow entry={entry} />
          )
        }
      />
      {editedEntry && <EditEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Page>
  );
}
