import { addDays, type DateRange } from '@traklin/domain/core/dates';
import type { Timesheet } from '@traklin/domain/time/timesheet';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { WeekStrip } from '@/components/ui/week-strip';
import { useDateRangeLabel } from '@/hooks/use-date-range-label';
import { useFormat } from '@/hooks/use-format';
import { formatHoursAndMinutes } from '@/lib/format/elapsed-time';

interface WeekCardProps {
  week: DateRange;
  timesheet: Timesheet;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function WeekCard({ week, timesheet, today, selectedDate, onSelectDate }: WeekCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const weekLabel = useDateRangeLabel(week);

  function getDayTotal(date: string): string {
    const minutes = timesheet.days.find((day) => day.date === date)?.minutes;
    return minutes ? formatHoursAndMinutes(minutes) : '–';
  }

  return (
    <Card padding="sm" gap="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('time.timesheet.previousWeek')}
          onPress={() => onSelectDate(addDays(selectedDate, -7))}
        />
        <Column fill gap="none" align="center">
          <Text variant="subheading" align="center">
            {weekLabel}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {t('time.timesheet.weekTotal', { duration: formatDuration(timesheet.totalMinutes) })}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('time.timesheet.nextWeek')}
          onPress={() => onSelectDate(addDays(selectedDate, 7))}
        />
      </Row>
      <WeekStrip
        startDate={week.startDate}
        today={today}
        selectedDate={selectedDate}
        getCaption={getDayTotal}
        onSelect={onSelectDate}
      />
    </Card>
  );
}
