import { isTaskOverdue } from '@traklin/domain/tasks/due-dates';
import type { Task } from '@traklin/domain/tasks/records';
import { useTranslation } from 'react-i18next';

import { SyncMark } from '@/components/sync/sync-mark';
import { Checkbox } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { getRecordColor } from '@/lib/format/record-color';

interface TaskRowProps {
  task: Task;
  today: string;
  showsProject?: boolean;
  onEdit: (task: Task) => void;
}

export function TaskRow({ task, today, showsProject, onEdit }: TaskRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDay, joinParts } = useFormat();
  const submitWrite = useWrite();
  const { runAction } = useAction();
  const { showToast } = useToast();
  const assignee = useRecord('users', task.assigneeId);
  const project = useRecord('projects', showsProject ? task.projectId : null);
  const details = joinParts(
    task.dueDate && formatRelativeDay(task.dueDate, today),
    assignee?.displayName,
  );

  function saveDone(done: boolean) {
    return runAction(() => submitWrite('updateTask', { id: task.id, done }));
  }

  async function handleChange(done: boolean) {
    const isSaved = await saveDone(done);
    if (!isSaved || !done) return;
    showToast({
      message: t('tasks.completed'),
      action: { label: t('common.undo'), onPress: () => saveDone(false) },
    });
  }

  return (
    <ListRow
      title={task.title}
      subtitle={project?.name}
      railColor={project && getRecordColor(project.id)}
      isDone={task.done}
      leadingAction={
        <Checkbox
          label={t('tasks.doneLabel', { title: task.title })}
          isChecked={task.done}
          onChange={handleChange}
        />
      }
      onPress={() => onEdit(task)}
    >
      {details !== '' && (
        <Text variant="caption" tone={isTaskOverdue(task, today) ? 'danger' : 'muted'}>
          {details}
        </Text>
      )}
      <SyncMark recordId={task.id} />
    </ListRow>
  );
}
