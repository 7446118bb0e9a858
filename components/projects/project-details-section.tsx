import { getThreadId } from '@traklin/domain/messages/threads';
import type { Project } from '@traklin/domain/projects/records';
import { canManageProject } from '@traklin/domain/projects/team';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { DetailRow } from '@/components/ui/detail-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useCurrentUser } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectRecord } from '@/store/records/selectors';

import { ProjectStatusChip } from './project-status-chip';

export function ProjectDetailsSection({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormat();
  const user = useCurrentUser();
  const clientThread = useRecord('threads', getThreadId(project.id, 'client'));
  const hasPortalClient = project.clientUserIds.length > 0;
  const displayNames = useStoreSelector(
    (state) =>
      [...project.memberIds, ...project.clientUserIds].map(
        (userId) => selectRecord(state, 'users', userId)?.displayName,
      ),
    shallowEqual,
  );

  return (
    <Section title={t('projects.details')}>
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('projects.team')}
          subtitle={hasPortalClient ? joinParts(...displayNames) : t('projects.noPortalClient')}
          hasChevron
          onPress={() => router.push(`/projects/${project.id}/team`)}
        />
        {clientThread && hasPortalClient && (
          <ListRow
            icon="chatbubbles-outline"
            title={t('projects.clientThread')}
            hasChevron
            onPress={() => router.push(`/threads/${clientThread.id}`)}
          />
        )}
        {canManageProject(user, project) && (
          <ListRow
            icon="receipt-outline"
            title={t('invoices.title')}
            hasChevron
            onPress={() => router.push(`/invoices?projectId=${project.id}`)}
          />
        )}
        <DetailRow label={t('projects.fields.status')}>
          <ProjectStatusChip status={project.status} />
        </DetailRow>
        <DetailRow label={t('projects.fields.startDate')} value={formatDate(project.startDate)} />
      </RowGroup>
    </Section>
  );
}
