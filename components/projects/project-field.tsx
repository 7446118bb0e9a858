import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui/select';
import { useField, type FieldProps } from '@/hooks/use-field';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedProjects } from '@/store/projects/selectors';

interface ProjectFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** Called after the user selects a different project. */
  onChange?: () => void;
}

export function ProjectField<Values extends FieldValues>({
  control,
  name,
  onChange,
  ...pickerProps
}: ProjectFieldProps<Values>) {
  const { t } = useTranslation();
  const projects = useStoreSelector(selectSortedProjects);
  const field = useField(control, name);

  function selectProject(projectId: string) {
    if (projectId === field.value) return;
    field.onChange(projectId);
    onChange?.();
  }

  return (
    <Select<string>
      {...pickerProps}
      label={t('projects.project')}
      options={projects.map((project) => ({
        value: project.id,
        label: project.name,
        description: project.clientName,
      }))}
      value={field.value}
      error={field.error}
      onChange={selectProject}
    />
  );
}
