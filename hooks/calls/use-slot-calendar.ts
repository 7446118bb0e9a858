import { addDays, countDaysBetween } from '@traklin/domain/core/dates';
import type { EndpointInput } from '@traklin/domain/endpoints';
import { useState } from 'react';

import { useEndpointQuery } from '@/hooks/use-api';
import { useLocalToday } from '@/hooks/use-clock';
import { getLocalDayStart, groupByLocalDate } from '@/lib/format/local-time';

/** Slots are fetched four weeks at a time, so most changes of week need no request. */
const PAGE_DAY_COUNT = 28;

interface Position {
  date: string;
  /** The first day with a slot, from `date` up to this many days later, is selected instead. */
  searchDayCount: number;
}

/** The day that a slot picker shows, with the slots around it. Weeks are counted from today. */
export function useSlotCalendar(
  query: EndpointInput<'getCallAvailability'>,
  initialDate: string | undefined,
) {
  const today = useLocalToday();
  const [position, setPosition] = useState<Position>({
    date: initialDate ?? today,
    searchDayCount: initialDate ? 0 : PAGE_DAY_COUNT,
  });

  const date = position.date < today ? today : position.date;
  const pageIndex = Math.floor(countDaysBetween(today, date) / PAGE_DAY_COUNT);
  const { data, error, refetch } = useEndpointQuery('getCallAvailability', {
    ...query,
    from: getLocalDayStart(addDays(today, pageIndex * PAGE_DAY_COUNT)),
    // The extra weeks let the end of a page point to the next free day.
    dayCount: PAGE_DAY_COUNT + 14,
  });

  const slotsByDate = groupByLocalDate(data?.slots ?? [], (slot) => slot);
  const freeDates = [...slotsByDate.keys()];
  const lastSearchDate = addDays(position.date, position.searchDayCount);
  const selectedDate =
    freeDates.find((freeDate) => date <= freeDate && freeDate <= lastSearchDate) ?? date;
  const weekStartDate = addDays(selectedDate, -(countDaysBetween(today, selectedDate) % 7));

  function moveWeek(weekCount: number) {
    setPosition({ date: addDays(weekStartDate, weekCount * 7), searchDayCount: 6 });
  }

  return {
    today,
    weekStartDate,
    selectedDate,
    slotsByDate,
    nextFreeDate: freeDates.find((freeDate) => freeDate > selectedDate),
    isLoading: !data && !error,
    error,
    refetch,
    moveWeek,
    selectDate: (newDate: string) => setPosition({ date: newDate, searchDayCount: 0 }),
  };
}
