import { getProjectProgress } from '@traklin/domain/projects/progress';
import type { Project } from '@traklin/domain/projects/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UpcomingCallsSection } from '@/components/calls/upcoming-calls-section';
import { ClientInvoicesSection } from '@/components/invoices/client-invoices-section';
import { ProjectThreads } from '@/components/messages/project-threads';
import { ProgressSummary } from '@/components/projects/progress-summary';
import { ProjectStatusChip } from '@/components/projects/project-status-chip';
import { Column, Row } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { usePortalProject } from '@/hooks/portal/use-portal-project';
import { useCurrentUser, useStudio } from '@/hooks/use-account';

import { ApprovalsSection } from './approvals-section';
import { NoProjectState } from './no-project-state';
import { ProjectSwitcher } from './project-switcher';

export function ClientHome() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const project = usePortalProject();
  const [firstName] = user.displayName.split(' ');

  const actions = (
    <>
      <IconButton
        icon="sparkles-outline"
        label={t('portal.assistant')}
        onPress={() => router.push('/assistant')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </>
  );

  return (
    <Page title={t('portal.greeting', { name: firstName })} actions={actions}>
      {project ? <ProjectSections project={project} /> : <NoProjectState />}
    </Page>
  );
}

function ProjectSections({ project }: { project: Project }) {
  const { t } = useTranslation();
  const studio = useStudio();
  return (
    <>
      <ProjectSwitcher projectId={project.id} />
      <HeroCard>
        <Row align="flex-start">
          <Column fill gap="none">
            <Text variant="label" tone="accent">
              {studio.name}
            </Text>
            <Text variant="heading">{project.name}</Text>
          </Column>
          {project.status !== 'active' && <ProjectStatusChip status={project.status} />}
        </Row>
        <ProgressSummary
          progress={getProjectProgress(project, [])}
          emptyCaption={t('portal.noProgress')}
        />
      </HeroCard>
      <ApprovalsSection projectId={project.id} />
      <UpcomingCallsSection projectId={project.id} />
      <ClientInvoicesSection projectId={project.id} />
      <ProjectThreads projectId={project.id} title={t('messages.title')} />
    </>
  );
}
