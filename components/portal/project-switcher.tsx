import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui/chip-group';
import { usePreferences } from '@/hooks/use-preferences';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedProjects } from '@/store/projects/selectors';

/** Rendered only for a client with several projects. */
export function ProjectSwitcher({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  const projects = useStoreSelector(selectSortedProjects);
  if (projects.length < 2) return null;

  return (
    <FilterChips
      label={t('projects.project')}
      options={projects.map((project) => ({ value: project.id, label: project.name }))}
      value={projectId}
      onChange={(portalProjectId) => updatePreferences({ portalProjectId })}
    />
  );
}
