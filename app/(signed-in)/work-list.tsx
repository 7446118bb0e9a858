import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApprovalsPage } from '@/components/portal/approvals-page';
import { WorkList } from '@/components/projects/work-list';
import { WORK_LIST_FILTERS } from '@/components/projects/work-list-filters';
import { Page } from '@/components/ui/page';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';

export default function WorkListScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string; projectId?: string }>();
  const project = useRecord('projects', params.projectId);
  const filter = WORK_LIST_FILTERS.find((candidate) => candidate === params.filter) ?? 'awaiting';
  const { role } = useCurrentUser();
  if (role === 'client' && filter === 'awaiting') return <ApprovalsPage project={project} />;

  return (
    <Page
      title={t(`projects.workLists.${filter}`)}
      subtitle={params.projectId ? project?.name : t('projects.allProjects')}
      body="fixed"
    >
      <WorkList filter={filter} projectId={params.projectId} />
    </Page>
  );
}
