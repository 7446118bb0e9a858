import type { ProjectOverview } from '@traklin/domain/projects/overview';
import type { Task } from '@traklin/domain/tasks/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/items/item-row';
import { TaskRow } from '@/components/tasks/task-row';
import { TaskSheet } from '@/components/tasks/task-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useToday } from '@/hooks/use-clock';

import { countWorkList } from './work-list-filters';

const MAX_ROWS_PER_KIND = 2;

/** Lists the first few rejected items, late orders, items to order and overdue tasks. */
export function FollowUpSection({
  projectId,
  overview,
}: {
  projectId: string;
  overview: ProjectOverview;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const [editedTask, setEditedTask] = useState<Task | null>(null);
  const { rejectedItems, lateOrders, approvedItems, overdueTasks } = overview;
  const totalCount = countWorkList(overview, 'followUp');
  const items = [rejectedItems, lateOrders, approvedItems].flatMap((itemsOfKind) =>
    itemsOfKind.slice(0, MAX_ROWS_PER_KIND),
  );
  const tasks = overdueTasks.slice(0, MAX_ROWS_PER_KIND);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/work-list?filter=followUp&projectId=${projectId}`),
  };

  return (
    <>
      {totalCount > 0 && (
        <Section
          title={t('projects.workLists.followUp')}
          count={totalCount}
          action={totalCount > items.length + tasks.length ? seeAllAction : undefined}
        >
          <RowGroup>
            {items.map((item) => (
              <ItemRow key={item.id} item={item} today={today} />
            ))}
            {tasks.map((task) => (
              <TaskRow key={task.id} task={task} today={today} onEdit={setEditedTask} />
            ))}
          </RowGroup>
        </Section>
      )}
      {editedTask && <TaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </>
  );
}
