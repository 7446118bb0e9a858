import type { Call } from '@traklin/domain/calls/records';
import { addDays, getWeekStartDate } from '@traklin/domain/core/dates';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WeekStrip } from '@/components/ui/week-strip';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useLanguage } from '@/hooks/use-language';
import { useRecords } from '@/hooks/use-records';
import { getLocalRange, listCallsInRange } from '@/lib/calls/agenda';
import { groupByLocalDate } from '@/lib/format/local-time';

import { MonthGrid } from './month-grid';
import { PeriodHeader } from './period-header';
import { SwipeArea } from './swipe-area';

const MAX_GRID_DAY_COUNT = 42;

interface CalendarCardProps {
  calls: readonly Call[];
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A month that folds to the week of `selectedDate`. */
export function CalendarCard({ calls, ...selection }: CalendarCardProps) {
  const { today, selectedDate, onSelect } = selection;
  const { t } = useTranslation();
  const { weekStart } = useLanguage();
  const closures = useRecords('closures');
  const [period, setPeriod] = useState<'month' | 'week'>('month');
  const isMonth = period === 'month';

  const range = getLocalRange(
    addDays(selectedDate, -MAX_GRID_DAY_COUNT),
    addDays(selectedDate, MAX_GRID_DAY_COUNT),
  );
  const callsByDate = groupByLocalDate(listCallsInRange(calls, range), (call) => call.startsAt);

  function movePeriod(periodCount: number) {
    onSelect(dayjs(selectedDate).add(periodCount, period).format('YYYY-MM-DD'));
  }

  function selectMonthDay(date: string) {
    onSelect(date);
    // On a phone the month pushes the day's agenda off the screen.
    if (callsByDate.has(date)) setPeriod('week');
  }

  return (
    <Card padding="sm" gap="none" style={styles.card}>
      <PeriodHeader
        period={period}
        date={selectedDate}
        onMove={movePeriod}
        onSelectDate={onSelect}
        onSelectToday={selectedDate === today ? undefined : () => onSelect(today)}
      />
      <SwipeArea onSwipe={movePeriod}>
        {isMonth ? (
          <MonthGrid
            {...selection}
            callsByDate={callsByDate}
            closures={closures}
            onSelect={selectMonthDay}
          />
        ) : (
          <WeekStrip
            {...selection}
            startDate={getWeekStartDate(selectedDate, weekStart)}
            isMarked={(date) => callsByDate.has(date)}
          />
        )}
      </SwipeArea>
      <Touchable onPress={() => setPeriod(isMonth ? 'week' : 'month')} style={styles.toggle}>
        <Text variant="small" tone="muted">
          {t(isMonth ? 'calls.calendar.showWeek' : 'calls.calendar.showMonth')}
        </Text>
        <Icon name={isMonth ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: 0 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
