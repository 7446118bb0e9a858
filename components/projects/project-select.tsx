import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickerProps } from '@/components/ui/picker-button';
import { Select } from '@/components/ui/select';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedProjects } from '@/store/projects/selectors';

import { CreateProjectSheet } from './create-project-sheet';

interface ProjectSelectProps extends Omit<PickerProps, 'label'> {
  value: string;
  onChange: (projectId: string) => void;
}

/** Selects one of the studio's projects, or creates a project and selects it. */
export function ProjectSelect(props: ProjectSelectProps) {
  const { t } = useTranslation();
  const projects = useStoreSelector(selectSortedProjects);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <Select
        {...props}
        label={t('projects.project')}
        options={projects.map((project) => ({
          value: project.id,
          label: project.name,
          description: project.clientName,
        }))}
        action={{ label: t('projects.new'), icon: 'add', onPress: () => setIsCreating(true) }}
      />
      {isCreating && (
        <CreateProjectSheet onCreated={props.onChange} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
