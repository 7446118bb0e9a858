import { getProgressPercent, type ProjectProgress } from '@traklin/domain/projects/progress';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

function useProgressLabel(progress: ProjectProgress) {
  const { formatPercent } = useFormat();
  const percent = getProgressPercent(progress);
  const ratio = (percent ?? 0) / 100;
  return { ratio, label: percent === null ? '—' : formatPercent(ratio) };
}

/** A bar and its percentage on one line. */
export function ProgressLine({ progress, color }: { progress: ProjectProgress; color: string }) {
  const { t } = useTranslation();
  const { ratio, label } = useProgressLabel(progress);
  return (
    <Row gap="md">
      <Column fill>
        <ProgressBar value={ratio} label={t('projects.progress')} color={color} />
      </Column>
      <Text variant="label" isTabular>
        {label}
      </Text>
    </Row>
  );
}

interface ProgressSummaryProps {
  progress: ProjectProgress;
  /** Replaces the task counts while the project has no tasks. */
  emptyCaption: string;
}

/** A large percentage above its bar, for a HeroCard. */
export function ProgressSummary({ progress, emptyCaption }: ProgressSummaryProps) {
  const { t } = useTranslation();
  const { ratio, label } = useProgressLabel(progress);
  const { doneTaskCount, taskCount } = progress;
  return (
    <Column gap="sm">
      <Row wrap align="baseline" justify="space-between">
        <Text variant="display" tone="accent">
          {label}
        </Text>
        <Text variant="label" tone="muted">
          {taskCount === 0
            ? emptyCaption
            : t('projects.tasksDone', { doneCount: doneTaskCount, count: taskCount })}
        </Text>
      </Row>
      <ProgressBar value={ratio} label={t('projects.progress')} />
    </Column>
  );
}
