import { listAwaitingItems } from '@traklin/domain/items/schedule';
import type { Project } from '@traklin/domain/projects/records';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { useRecords } from '@/hooks/use-records';

import { ApprovalCard } from './approval-card';

/** The items that await the client's decision in `project`, or in all of their projects. */
export function ApprovalsPage({ project }: { project: Project | undefined }) {
  const { t } = useTranslation();
  const items = useRecords('items', project && { projectId: project.id });

  return (
    <Page title={t('portal.awaiting')} subtitle={project?.name} body="fixed">
      <List
        appearance="cards"
        items={listAwaitingItems(items)}
        getKey={(item) => item.id}
        // Without the key, a recycled cell would pass its open decision sheet to another item.
        renderRow={(item) => <ApprovalCard key={item.id} item={item} width="100%" />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('portal.allDecided')}
            message={t('portal.nothingAwaiting')}
          />
        }
      />
    </Page>
  );
}
