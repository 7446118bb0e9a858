import { buildEdit } from '@traklin/domain/core/edit';
import { projectFieldsSchema } from '@traklin/domain/projects/inputs';
import { PROJECT_STATUSES, type Project } from '@traklin/domain/projects/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/chips-field';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useZodForm } from '@/hooks/use-zod-form';

export function EditProjectSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit();
  const [originalProject] = useState(project);
  const form = useZodForm(projectFieldsSchema, originalProject);
  const { control } = form;

  return (
    <FormSheet
      title={t('projects.edit')}
      form={form}
      onSubmit={(values) => saveEdit('updateProject', buildEdit(originalProject, values))}
      onClose={onClose}
    >
      <TextField control={control} name="name" kind="name" label={t('projects.fields.name')} />
      <TextField
        control={control}
        name="clientName"
        kind="name"
        label={t('projects.fields.clientName')}
      />
      <ChipsField
        control={control}
        name="status"
        label={t('projects.fields.status')}
        options={PROJECT_STATUSES.map((status) => ({
          value: status,
          label: t(`projects.statuses.${status}`),
        }))}
      />
      <DateField control={control} name="startDate" label={t('projects.fields.startDate')} />
      <Section title={t('projects.billing')}>
        <TextField
          control={control}
          name="clientAddress"
          multiline
          label={t('projects.fields.clientAddress')}
          hint={t('projects.billingHint')}
        />
        <TextField
          control={control}
          name="clientTaxNumber"
          kind="code"
          label={t('projects.fields.clientTaxNumber')}
        />
      </Section>
    </FormSheet>
  );
}
