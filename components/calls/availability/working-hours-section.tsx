import { getWorkingHours } from '@traklin/domain/calls/working-hours';
import { addDays, getWeekday, getWeekStartDate } from '@traklin/domain/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentUser, useStudio } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { getZoneCity } from '@/lib/format/time-zones';

import { WorkingDaySheet } from './working-day-sheet';
import { ZoneNotice } from './zone-notice';

export function WorkingHoursSection() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatDate, formatMinuteOfDay } = useFormat();
  const user = useCurrentUser();
  const studio = useStudio();
  const firstDate = getWeekStartDate(useToday(), studio.weekStart);
  const [editedDate, setEditedDate] = useState<string | null>(null);
  const workingHours = getWorkingHours(user, studio);
  const dates = Array.from({ length: 7 }, (_, index) => addDays(firstDate, index));

  function renderHours(date: string) {
    const intervals = workingHours.filter(({ weekday }) => weekday === getWeekday(date));
    if (intervals.length === 0)
      return (
        <Text variant="caption" tone="muted">
          {t('calls.availability.dayOff')}
        </Text>
      );
    return intervals.map(({ startMinute, endMinute }, index) => (
      <Text key={index} variant="caption">
        {`${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`}
      </Text>
    ));
  }

  return (
    <Section
      title={t('calls.availability.workingHours')}
      detail={getZoneCity(user.timeZone, language)}
    >
      <ZoneNotice />
      <RowGroup>
        {dates.map((date) => (
          <ListRow
            key={date}
            title={formatDate(date, 'weekday')}
            trailing={renderHours(date)}
            hasChevron
            onPress={() => setEditedDate(date)}
          />
        ))}
      </RowGroup>
      {editedDate && (
        <WorkingDaySheet
          title={formatDate(editedDate, 'weekday')}
          weekday={getWeekday(editedDate)}
          workingHours={workingHours}
          onClose={() => setEditedDate(null)}
        />
      )}
    </Section>
  );
}
