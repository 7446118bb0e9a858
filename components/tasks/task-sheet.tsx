import { hasAccess } from '@traklin/domain/account/status';
import { buildEdit } from '@traklin/domain/core/edit';
import { isStaff } from '@traklin/domain/core/roles';
import { taskSchema, type Task } from '@traklin/domain/tasks/records';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ProjectField } from '@/components/projects/project-field';
import { Avatar } from '@/components/ui/avatar';
import { DateField } from '@/components/ui/date-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormSheet } from '@/components/ui/form-sheet';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useCreateId } from '@/hooks/use-create-id';
import { useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';
import { compareNames } from '@/lib/format/compare-names';
import { selectOnlyActiveProjectId } from '@/store/projects/selectors';

const formSchema = taskSchema.pick({
  projectId: true,
  title: true,
  dueDate: true,
  assigneeId: true,
});

interface TaskSheetProps {
  /** The task as it was when the sheet opened. Without it, the sheet creates a task. */
  task?: Task;
  /** The project of a new task. Without it, the sheet asks for one. */
  projectId?: string;
  onClose: () => void;
}

export function TaskSheet({ task, projectId, onClose }: TaskSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const saveEdit = useSaveEdit();
  const createId = useCreateId();
  const users = useRecords('users');
  const onlyProjectId = useStoreSelector(selectOnlyActiveProjectId);
  const form = useZodForm(
    formSchema,
    task ?? {
      projectId: projectId ?? onlyProjectId ?? '',
      title: '',
      dueDate: null,
      assigneeId: null,
    },
  );
  const { control } = form;

  const assigneeOptions = users
    .filter((user) => user.id === task?.assigneeId || (isStaff(user) && hasAccess(user)))
    .map((user) => ({
      value: user.id,
      label: user.displayName,
      leading: <Avatar name={user.displayName} size={32} />,
    }))
    .sort((first, second) => compareNames(first.label, second.label));

  function saveTask({ projectId: selectedProjectId, ...fields }: z.output<typeof formSchema>) {
    if (task) return saveEdit('updateTask', buildEdit(task, fields));
    return submitWrite('createTask', { ...fields, id: createId(), projectId: selectedProjectId });
  }

  const deleteButton = task && (
    <DeleteButton
      label={t('tasks.delete')}
      confirmTitle={t('tasks.deleteQuestion')}
      confirmMessage={task.title}
      onDelete={() => submitWrite('deleteTask', { id: task.id })}
      onDeleted={onClose}
    />
  );

  return (
    <FormSheet
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      actions={deleteButton}
      form={form}
      onSubmit={saveTask}
      onClose={onClose}
    >
      <TextField control={control} name="title" label={t('tasks.fields.title')} autoFocus={!task} />
      {!task && !projectId && <ProjectField control={control} name="projectId" />}
      <DateField control={control} name="dueDate" label={t('tasks.fields.dueDate')} isClearable />
      <SelectField
        control={control}
        name="assigneeId"
        label={t('tasks.fields.assignee')}
        options={[{ value: null, label: t('tasks.unassigned') }, ...assigneeOptions]}
      />
    </FormSheet>
  );
}
