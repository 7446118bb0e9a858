import { buildProjectOverview, type ProjectOverview } from '@traklin/domain/projects/overview';

import { useStudio } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';
import { useRecords } from '@/hooks/use-records';

/** Without `projectId`, the overview covers every project of the studio. */
export function useProjectOverview(projectId: string | undefined): ProjectOverview {
  const filter = projectId ? { projectId } : undefined;
  const tasks = useRecords('tasks', filter);
  const items = useRecords('items', filter);
  const today = useToday();
  const { weekStart } = useStudio();
  return buildProjectOverview({ tasks, items }, today, weekStart);
}
