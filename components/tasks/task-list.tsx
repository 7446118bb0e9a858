import { groupTasks } from '@traklin/domain/tasks/due-dates';
import type { Task } from '@traklin/domain/tasks/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/list';
import { SectionHeader } from '@/components/ui/section';
import { useToday } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';

import { TaskRow } from './task-row';
import { TaskSheet } from './task-sheet';

export function TaskList({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = useRecords('tasks', { projectId });
  const [editedTask, setEditedTask] = useState<Task | null>(null);

  const tasksByGroup = groupTasks(tasks, today);
  const groups = (['overdue', 'open', 'done'] as const)
    .map((key) => ({ key, items: tasksByGroup[key] }))
    .filter((group) => group.items.length > 0);

  return (
    <>
      <GroupedList
        groups={groups}
        getKey={(task) => task.id}
        renderGroupHeader={(group) => (
          <SectionHeader title={t(`tasks.groups.${group.key}`)} count={group.items.length} />
        )}
        renderRow={(task) => <TaskRow task={task} today={today} onEdit={setEditedTask} />}
        empty={
          <EmptyState
            icon="checkbox-outline"
            title={t('projects.noTasks')}
            message={t('tasks.emptyHint')}
          />
        }
      />
      {editedTask && <TaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </>
  );
}
