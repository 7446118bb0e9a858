import { canManageProject } from '@traklin/domain/projects/team';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProjectPeopleSection } from '@/components/account/project-people-section';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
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
      <MissingRecordPage
        title={t('account.team.title')}
        message={t('account.team.projectMissing')}
      />
    );
  }

  const isEditable = canManageProject(user, project);
  return (
    <Page title={t('account.team.title')} subtitle={project.name}>
      {!isEditable && <Notice message={t('account.team.readOnly')} />}
      <ProjectPeopleSection project={project} field="memberIds" isEditable={isEditable} />
      <ProjectPeopleSection project={project} field="clientUserIds" isEditable={isEditable} />
    </Page>
  );
}
