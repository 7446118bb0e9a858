import type { TimesheetDay } from '@traklin/domain/time/timesheet';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { TimeEntryFormTarget } from '@/hooks/time/use-time-entry-form';
import { useFormat } from '@/hooks/use-format';

import { TimeEntryRow } from './time-entry-row';

interface DayEntriesProps {
  day: TimesheetDay;
  /** Absent for another user's entries, which are read-only. */
  onOpenForm?: (target: TimeEntryFormTarget) => void;
}

export function DayEntries({ day, onOpenForm }: DayEntriesProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();

  return (
    <Section
      title={formatDate(day.date, 'full')}
      detail={day.minutes > 0 ? formatDuration(day.minutes) : undefined}
    >
      <RowGroup>
        {day.entries.map((entry) => (
          <TimeEntryRow
            key={entry.id}
            entry={entry}
            onPress={onOpenForm && (() => onOpenForm({ mode: 'edit', entry }))}
          />
        ))}
      </RowGroup>
      {day.entries.length === 0 && (
        <Card>
          <Text tone="muted" align="center">
            {t('time.timesheet.emptyDay')}
          </Text>
          {onOpenForm && (
            <Button
              isCompact
              variant="secondary"
              icon="add"
              label={t('time.entry.add')}
              onPress={() => onOpenForm({ mode: 'create', date: day.date })}
            />
          )}
        </Card>
      )}
    </Section>
  );
}
