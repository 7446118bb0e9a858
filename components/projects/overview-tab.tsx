import { findNextMilestone } from '@traklin/domain/milestones/timeline';
import { getProjectProgress } from '@traklin/domain/projects/progress';
import type { Project } from '@traklin/domain/projects/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UpcomingCallsSection } from '@/components/calls/upcoming-calls-section';
import { Row } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { ScrollArea } from '@/components/ui/scroll-area';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useProjectOverview } from '@/hooks/projects/use-project-overview';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { useRecords } from '@/hooks/use-records';

import { FollowUpSection } from './follow-up-section';
import { ProgressSummary } from './progress-summary';
import { ProjectDetailsSection } from './project-details-section';
import { countWorkList, WORK_LIST_ICONS } from './work-list-filters';

export function OverviewTab({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { formatRelativeDay, joinParts } = useFormat();
  const today = useToday();
  const tasks = useRecords('tasks', { projectId: project.id });
  const milestones = useRecords('milestones', { projectId: project.id });
  const overview = useProjectOverview(project.id);
  const nextMilestone = findNextMilestone(milestones);

  return (
    <ScrollArea>
      <HeroCard>
        <ProgressSummary
          progress={getProjectProgress(project, tasks)}
          emptyCaption={t('projects.noTasks')}
        />
        {nextMilestone && (
          <Row>
            <Icon name="flag-outline" size={18} tone="accent" />
            <Text fill variant="label">
              {joinParts(
                t('projects.nextMilestone', { title: nextMilestone.title }),
                formatRelativeDay(nextMilestone.date, today),
              )}
            </Text>
          </Row>
        )}
      </HeroCard>
      <Row>
        {(['ordered', 'dueThisWeek', 'awaiting'] as const).map((filter) => (
          <StatTile
            key={filter}
            label={t(`projects.workLists.${filter}`)}
            value={countWorkList(overview, filter)}
            icon={WORK_LIST_ICONS[filter]}
            onPress={() => router.push(`/work-list?filter=${filter}&projectId=${project.id}`)}
          />
        ))}
      </Row>
      <FollowUpSection projectId={project.id} overview={overview} />
      <UpcomingCallsSection projectId={project.id} />
      <ProjectDetailsSection project={project} />
    </ScrollArea>
  );
}
