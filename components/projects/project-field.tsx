import type { FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/use-field';

import { ProjectSelect } from './project-select';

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
  const field = useField(control, name);

  function selectProject(projectId: string) {
    if (projectId === field.value) return;
    field.onChange(projectId);
    onChange?.();
  }

  return (
    <ProjectSelect
      {...pickerProps}
      value={field.value}
      error={field.error}
      onChange={selectProject}
    />
  );
}
