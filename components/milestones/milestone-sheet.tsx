import { buildEdit } from '@traklin/domain/core/edit';
import { milestoneFieldsSchema } from '@traklin/domain/milestones/inputs';
import type { Milestone } from '@traklin/domain/milestones/records';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/ui/date-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useToday } from '@/hooks/use-clock';
import { useCreateId } from '@/hooks/use-create-id';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

interface MilestoneSheetProps {
  projectId: string;
  /** The milestone as it was when the sheet opened. Without it, the sheet creates a milestone. */
  milestone?: Milestone;
  onClose: () => void;
}

export function MilestoneSheet({ projectId, milestone, onClose }: MilestoneSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const saveEdit = useSaveEdit();
  const createId = useCreateId();
  const today = useToday();
  const form = useZodForm(
    milestoneFieldsSchema,
    milestone ?? { title: '', date: today, done: false },
  );

  function saveMilestone(values: z.output<typeof milestoneFieldsSchema>) {
    if (milestone) return saveEdit('updateMilestone', buildEdit(milestone, values));
    return submitWrite('createMilestone', { ...values, id: createId(), projectId });
  }

  const deleteButton = milestone && (
    <DeleteButton
      label={t('milestones.delete')}
      confirmTitle={t('milestones.deleteQuestion')}
      confirmMessage={milestone.title}
      onDelete={() => submitWrite('deleteMilestone', { id: milestone.id })}
      onDeleted={onClose}
    />
  );

  return (
    <FormSheet
      title={t(milestone ? 'milestones.edit' : 'milestones.new')}
      actions={deleteButton}
      form={form}
      onSubmit={saveMilestone}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('milestones.fields.title')}
        autoFocus={!milestone}
      />
      <DateField control={form.control} name="date" label={t('milestones.fields.date')} />
    </FormSheet>
  );
}
