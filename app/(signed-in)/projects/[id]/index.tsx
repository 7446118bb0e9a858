import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { AddFileButtons } from '@/components/files/add-file-buttons';
import { ProjectFiles } from '@/components/files/project-files';
import { ItemSchedule } from '@/components/items/item-schedule';
import { ScheduleActions } from '@/components/items/schedule-actions';
import { AddMilestoneButton } from '@/components/milestones/add-milestone-button';
import { Timeline } from '@/components/milestones/timeline';
import { OverviewTab } from '@/components/projects/overview-tab';
import { ProjectMenu } from '@/components/projects/project-menu';
import { AddTaskButton } from '@/components/tasks/add-task-button';
import { TaskList } from '@/components/tasks/task-list';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
import { Page } from '@/components/ui/page';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useRecord } from '@/hooks/use-records';

const TABS = ['overview', 'tasks', 'items', 'files', 'timeline'] as const;
const ITEM_DOCUMENTS = ['itemSchedule', 'specSheets', 'orderStatus', 'approvals'] as const;

export default function ProjectScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const project = useRecord('projects', params.id);

  if (!project)
    return <MissingRecordPage title={t('projects.project')} message={t('projects.missing')} />;

  const projectId = project.id;
  const selectedTab = TABS.find((tab) => tab === params.tab) ?? 'overview';
  const documentKinds =
    selectedTab === 'items'
      ? ([...ITEM_DOCUMENTS, 'projectReport'] as const)
      : (['projectReport', ...ITEM_DOCUMENTS] as const);
  const { content, footer } = {
    overview: { content: <OverviewTab project={project} />, footer: null },
    tasks: {
      content: <TaskList projectId={projectId} />,
      footer: <AddTaskButton projectId={projectId} />,
    },
    items: {
      content: <ItemSchedule projectId={projectId} isEditable />,
      footer: <ScheduleActions projectId={projectId} />,
    },
    files: {
      content: <ProjectFiles projectId={projectId} />,
      footer: <AddFileButtons projectId={projectId} />,
    },
    timeline: {
      content: <Timeline projectId={projectId} />,
      footer: <AddMilestoneButton projectId={projectId} />,
    },
  }[selectedTab];

  return (
    <Page
      title={project.name}
      subtitle={project.clientName}
      body="fixed"
      footer={footer}
      actions={
        <>
          <ExportButton targets={documentKinds.map((kind) => ({ kind, projectId }))} />
          <ProjectMenu project={project} />
        </>
      }
      toolbar={
        <SegmentedControl
          label={t('projects.sections')}
          options={TABS.map((tab) => ({ value: tab, label: t(`projects.tabs.${tab}`) }))}
          value={selectedTab}
          onChange={(tab) => router.setParams({ tab })}
        />
      }
    >
      {content}
    </Page>
  );
}
