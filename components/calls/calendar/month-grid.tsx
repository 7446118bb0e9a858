import { addDays, getWeekday, getWeekStartDate } from '@traklin/domain/core/dates';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';

import { MonthContext, MonthDay, type MonthData } from './month-day';

// The library reads its theme only on mount, so the theme must not depend on the colour scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

function WeekdayHeader() {
  const { formatDate } = useFormat();
  const { language, weekStart } = useLanguage();
  const firstDate = getWeekStartDate(useToday(), weekStart);
  const dates = Array.from({ length: 7 }, (_, index) => addDays(firstDate, index));

  return (
    <Row aria-hidden gap="none" style={{ paddingBottom: SPACING.xs }}>
      {dates.map((date) => (
        <Text
          key={date}
          fill
          variant="small"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, language === 'he' ? 'weekdayNarrow' : 'weekdayShort')}
        </Text>
      ))}
    </Row>
  );
}

/** The month of `selectedDate`, with a preview of each day's calls. */
export function MonthGrid(month: MonthData) {
  const { weekStart } = useLanguage();
  const yearMonth = month.selectedDate.slice(0, 7);

  return (
    <MonthContext value={month}>
      <View role="radiogroup">
        {/* Remounting avoids the library's own month announcement, which is always English. */}
        <Calendar
          key={yearMonth}
          current={`${yearMonth}-15`}
          firstDay={getWeekday(getWeekStartDate(month.today, weekStart))}
          customHeader={WeekdayHeader}
          dayComponent={MonthDay}
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </View>
    </MonthContext>
  );
}
