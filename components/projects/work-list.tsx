import { isOrderStage } from '@traklin/domain/items/orders';
import type { Item } from '@traklin/domain/items/records';
import type { Task } from '@traklin/domain/tasks/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/items/item-row';
import { TaskRow } from '@/components/tasks/task-row';
import { TaskSheet } from '@/components/tasks/task-sheet';
import { OrderRow } from '@/components/tracker/order-row';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/list';
import { SectionHeader } from '@/components/ui/section';
import { useProjectOverview } from '@/hooks/projects/use-project-overview';
import { useToday } from '@/hooks/use-clock';

import { getWorkList, WORK_LIST_ICONS, type WorkListFilter } from './work-list-filters';

interface WorkListProps {
  filter: WorkListFilter;
  /** Undefined lists the records of every project. */
  projectId: string | undefined;
}

export function WorkList({ filter, projectId }: WorkListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const overview = useProjectOverview(projectId);
  const [editedTask, setEditedTask] = useState<Task | null>(null);

  const { tasks, items } = getWorkList(overview, filter);
  const groups = [
    { key: 'tasks', title: t('projects.tabs.tasks'), items: tasks },
    {
      key: 'items',
      title: t(filter === 'dueThisWeek' ? 'projects.deliveries' : 'projects.tabs.items'),
      items,
    },
  ].filter((group) => group.items.length > 0);

  function renderRecord(record: Task | Item) {
    if ('title' in record) {
      return (
        <TaskRow task={record} today={today} showsProject={!projectId} onEdit={setEditedTask} />
      );
    }
    if (record.status === 'approved' || isOrderStage(record.status))
      return <OrderRow item={record} today={today} />;
    return <ItemRow item={record} today={today} showsProject={!projectId} />;
  }

  return (
    <>
      <GroupedList
        groups={groups}
        getKey={(record) => record.id}
        renderGroupHeader={(group) => (
          <SectionHeader title={group.title} count={group.items.length} />
        )}
        renderRow={renderRecord}
        empty={
          <EmptyState
            icon={WORK_LIST_ICONS[filter]}
            title={t(`projects.emptyWorkLists.${filter}`)}
          />
        }
      />
      {editedTask && <TaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </>
  );
}
