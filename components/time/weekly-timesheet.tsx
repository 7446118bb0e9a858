import type { DateRange } from '@traklin/domain/core/dates';
import { buildTimesheet } from '@traklin/domain/time/timesheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Button, type ButtonAction } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import type { TimeEntryFormTarget } from '@/hooks/time/use-time-entry-form';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectTimeEntries } from '@/store/time/selectors';

import { DayEntries } from './day-entries';
import { ProjectTotals } from './project-totals';
import { StaffSheet } from './staff-sheet';
import { WeekCard } from './week-card';

interface WeeklyTimesheetProps {
  userId: string;
  week: DateRange;
  today: string;
  selectedDate: string;
  onSelectUser: (userId: string) => void;
  onSelectDate: (date: string) => void;
  onOpenForm: (target: TimeEntryFormTarget) => void;
}

export function WeeklyTimesheet({
  userId,
  onSelectUser,
  onOpenForm,
  ...weekProps
}: WeeklyTimesheetProps) {
  const { week, today, selectedDate, onSelectDate } = weekProps;
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const user = useRecord('users', userId) ?? currentUser;
  const entries = useStoreSelector((state) => selectTimeEntries(state, week, userId), shallowEqual);
  const [isChoosingUser, setIsChoosingUser] = useState(false);

  const timesheet = buildTimesheet(entries, week);
  const selectedDay = timesheet.days.find(({ date }) => date === selectedDate);
  const isCurrentWeek = week.startDate <= today && today <= week.endDate;
  const chooseUserAction: ButtonAction = {
    label: user.displayName,
    icon: 'people-outline',
    onPress: () => setIsChoosingUser(true),
  };

  return (
    <>
      <Section
        title={t('time.timesheet.title')}
        action={currentUser.role === 'admin' ? chooseUserAction : undefined}
      >
        <WeekCard {...weekProps} timesheet={timesheet} />
        {!isCurrentWeek && (
          <Button
            isCompact
            variant="ghost"
            label={t('time.timesheet.backToThisWeek')}
            onPress={() => onSelectDate(today)}
          />
        )}
      </Section>
      {selectedDay && (
        <DayEntries
          day={selectedDay}
          onOpenForm={userId === currentUser.id ? onOpenForm : undefined}
        />
      )}
      <ProjectTotals timesheet={timesheet} />
      {isChoosingUser && (
        <StaffSheet
          selectedUserId={userId}
          onSelect={onSelectUser}
          onClose={() => setIsChoosingUser(false)}
        />
      )}
    </>
  );
}
