import type { Project } from '@traklin/domain/projects/records';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/status-chip';

const STATUS_TONES = { active: 'accent', on_hold: 'warning', done: 'success' } as const;

export function ProjectStatusChip({ status }: { status: Project['status'] }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`projects.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
