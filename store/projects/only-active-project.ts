import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

/** Returns undefined unless exactly one project is active. Forms preselect that project. */
export function selectOnlyActiveProjectId(state: RootState): string | undefined {
  const activeProjects = selectRecords(state, 'projects', { status: 'active' });
  return activeProjects.length === 1 ? activeProjects[0]?.id : undefined;
}
