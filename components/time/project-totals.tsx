import type { Timesheet, TimesheetProject } from '@traklin/domain/time/timesheet';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getRecordColor } from '@/lib/format/record-color';

export function ProjectTotals({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  if (timesheet.projects.length === 0) return null;

  return (
    <Section title={t('time.timesheet.byProject')} detail={formatDuration(timesheet.totalMinutes)}>
      <Card gap="lg">
        {timesheet.projects.map((total) => (
          <ProjectTotal key={total.projectId} total={total} weekMinutes={timesheet.totalMinutes} />
        ))}
      </Card>
    </Section>
  );
}

function ProjectTotal({ total, weekMinutes }: { total: TimesheetProject; weekMinutes: number }) {
  const { formatDuration } = useFormat();
  const projectName = useRecord('projects', total.projectId)?.name ?? '';

  return (
    <Column gap="sm">
      <Row gap="md">
        <Text fill numberOfLines={1}>
          {projectName}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatDuration(total.minutes)}
        </Text>
      </Row>
      <ProgressBar
        label={projectName}
        value={total.minutes / weekMinutes}
        color={getRecordColor(total.projectId)}
      />
    </Column>
  );
}
