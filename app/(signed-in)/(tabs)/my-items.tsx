import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { ItemSchedule } from '@/components/items/item-schedule';
import { NoProjectState } from '@/components/portal/no-project-state';
import { ProjectSwitcher } from '@/components/portal/project-switcher';
import { Page } from '@/components/ui/page';
import { usePortalProject } from '@/hooks/portal/use-portal-project';

export default function ClientItemsScreen() {
  const { t } = useTranslation();
  const projectId = usePortalProject()?.id;
  if (!projectId) {
    return (
      <Page title={t('portal.itemsTitle')}>
        <NoProjectState />
      </Page>
    );
  }

  return (
    <Page
      title={t('portal.itemsTitle')}
      body="fixed"
      toolbar={<ProjectSwitcher projectId={projectId} />}
      actions={
        <ExportButton
          targets={[
            { kind: 'itemSchedule', projectId },
            { kind: 'approvals', projectId },
          ]}
        />
      }
    >
      <ItemSchedule key={projectId} projectId={projectId} />
    </Page>
  );
}
