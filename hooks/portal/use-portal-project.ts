import type { Project } from '@traklin/domain/projects/records';

import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedProjects } from '@/store/projects/selectors';

/** The project that a client's Home and Items tabs show. It is undefined for a client with none. */
export function usePortalProject(): Project | undefined {
  const projects = useStoreSelector(selectSortedProjects);
  const selectedId = useStoreSelector((state) => state.preferences.portalProjectId);
  return projects.find((project) => project.id === selectedId) ?? projects[0];
}
