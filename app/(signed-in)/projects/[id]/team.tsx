import { canEditTeam } from '@traklin/domain/projects/team';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProjectPeopleSection } from '@/components/account/project-people-section';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';

export default function ProjectTeamScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const project = useRecord('projects', id);

  if (!project) {
    return (
      <Page title={t('account.team.title')}>
        <EmptyState
          icon="albums-outline"
          title={t('account.team.projectMissing')}
          message={t('errors.not_found')}
        />
      </Page>
    );
  }

  const isEditable = canEditTeam(user, project);
  return (
    <Page title={t('account.team.title')} subtitle={project.name}>
      {!isEditable && <Notice message={t('account.team.readOnly')} />}
      <ProjectPeopleSection project={project} field="memberIds" isEditable={isEditable} />
      <ProjectPeopleSection project={project} field="clientUserIds" isEditable={isEditable} />
    </Page>
  );
}
