import { addDays, getWeekStartDate } from '@traklin/domain/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { RunningTimerCard } from '@/components/time/running-timer-card';
import { StartTimerCard } from '@/components/time/start-timer-card';
import { TimeEntrySheet } from '@/components/time/time-entry-sheet';
import { TimeNotices } from '@/components/time/time-notices';
import { WeeklyTimesheet } from '@/components/time/weekly-timesheet';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import type { TimeEntryFormTarget } from '@/hooks/time/use-time-entry-form';
import { useCurrentUser } from '@/hooks/use-account';
import { useLocalToday } from '@/hooks/use-clock';
import { useLanguage } from '@/hooks/use-language';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectRunningTimer } from '@/store/time/selectors';

export default function TimeScreen() {
  const { t } = useTranslation();
  const { weekStart } = useLanguage();
  const currentUser = useCurrentUser();
  const today = useLocalToday();
  const timer = useStoreSelector(selectRunningTimer);
  const [userId, setUserId] = useState(currentUser.id);
  const [selectedDate, setSelectedDate] = useState(today);
  const [formTarget, setFormTarget] = useState<TimeEntryFormTarget | null>(null);

  const startDate = getWeekStartDate(selectedDate, weekStart);
  const week = { startDate, endDate: addDays(startDate, 6) };

  function showOwnDay(date: string) {
    setUserId(currentUser.id);
    setSelectedDate(date);
  }

  return (
    <Page
      title={t('time.title')}
      actions={
        <>
          <ExportButton targets={[{ kind: 'timesheet', ...week }]} />
          <IconButton
            icon="add"
            label={t('time.entry.add')}
            onPress={() => setFormTarget({ mode: 'create', date: selectedDate })}
          />
        </>
      }
    >
      <TimeNotices onSetEnd={(entry) => setFormTarget({ mode: 'end', entry })} />
      {timer ? <RunningTimerCard timer={timer} onOpenForm={setFormTarget} /> : <StartTimerCard />}
      <WeeklyTimesheet
        userId={userId}
        week={week}
        today={today}
        selectedDate={selectedDate}
        onSelectUser={setUserId}
        onSelectDate={setSelectedDate}
        onOpenForm={setFormTarget}
      />
      {formTarget && (
        <TimeEntrySheet
          target={formTarget}
          onSaved={showOwnDay}
          onClose={() => setFormTarget(null)}
        />
      )}
    </Page>
  );
}
