import { projectFieldsSchema } from '@traklin/domain/projects/inputs';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useCreateId } from '@/hooks/use-create-id';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

const formSchema = projectFieldsSchema.pick({ name: true, clientName: true });

interface CreateProjectSheetProps {
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function CreateProjectSheet({ onCreated, onClose }: CreateProjectSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const createId = useCreateId();
  const form = useZodForm(formSchema, { name: '', clientName: '' });

  async function saveProject(values: z.output<typeof formSchema>) {
    const id = createId();
    await submitWrite('createProject', { ...values, id });
    onCreated(id);
  }

  return (
    <FormSheet
      title={t('projects.new')}
      form={form}
      submitLabel={t('common.create')}
      onSubmit={saveProject}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('projects.fields.name')}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('clientName')}
      />
      <TextField
        control={form.control}
        name="clientName"
        kind="name"
        label={t('projects.fields.clientName')}
      />
    </FormSheet>
  );
}
