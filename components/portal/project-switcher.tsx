import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui/chip-group';
import { usePreferences } from '@/hooks/use-preferences';
import { useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedProjects } from '@/store/projects/selectors';

/** Rendered only for a client with several projects. A chip counts its awaiting items. */
export function ProjectSwitcher({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  const projects = useStoreSelector(selectSortedProjects);
  const awaitingItems = useRecords('items', { status: 'awaiting_approval' });
  if (projects.length < 2) return null;

  const options = projects.map(({ id, name }) => ({
    value: id,
    label: name,
    count: awaitingItems.filter((item) => item.projectId === id).length || undefined,
  }));

  return (
    <FilterChips
      label={t('projects.project')}
      options={options}
      value={projectId}
      onChange={(portalProjectId) => updatePreferences({ portalProjectId })}
    />
  );
}
