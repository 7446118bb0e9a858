import { hasDeclined } from '@traklin/domain/calls/participants';
import { isUpcomingCall } from '@traklin/domain/calls/timing';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ZoneNotice } from '@/components/calls/availability/zone-notice';
import { CalendarCard } from '@/components/calls/calendar/calendar-card';
import { DayAgenda } from '@/components/calls/calendar/day-agenda';
import { CallList } from '@/components/calls/call-list';
import { NextCallCard } from '@/components/calls/next-call-card';
import { ProjectFilterButton } from '@/components/calls/project-filter-button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { ScrollArea } from '@/components/ui/scroll-area';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSortedCalls } from '@/hooks/calls/use-calls';
import { useCurrentUser } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-clock';
import { useRecord } from '@/hooks/use-records';
import { getLocalDate } from '@/lib/format/local-time';

const VIEWS = ['calendar', 'upcoming', 'past'] as const;

export default function CallsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [chosenProjectId, setChosenProjectId] = useState<string | null>(null);
  const project = useRecord('projects', chosenProjectId);
  const calls = useSortedCalls(project?.id ?? null);

  const today = getLocalDate(now);
  const selectedDate = chosenDate ?? today;
  const upcomingCalls = calls.filter((call) => isUpcomingCall(call, now));
  const nextCall = upcomingCalls.find((call) => !hasDeclined(call, user.id));

  function openBooking() {
    const date = view === 'calendar' && selectedDate > today ? selectedDate : undefined;
    router.push({ pathname: '/calls/new', params: { projectId: project?.id, date } });
  }

  return (
    <Page
      title={t('calls.title')}
      subtitle={project?.name}
      body="fixed"
      actions={
        <>
          <ProjectFilterButton projectId={project?.id ?? null} onChange={setChosenProjectId} />
          <IconButton icon="add" label={t('calls.book')} onPress={openBooking} />
        </>
      }
      toolbar={
        <SegmentedControl
          label={t('calls.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`calls.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'calendar' && (
        <ScrollArea>
          {user.role === 'client' && <ZoneNotice />}
          {nextCall && <NextCallCard call={nextCall} now={now} />}
          <CalendarCard
            calls={calls}
            today={today}
            selectedDate={selectedDate}
            onSelect={setChosenDate}
          />
          <DayAgenda calls={calls} date={selectedDate} now={now} onBook={openBooking} />
        </ScrollArea>
      )}
      {view === 'upcoming' && (
        <CallList
          calls={upcomingCalls}
          now={now}
          empty={
            <EmptyState
              icon="videocam-outline"
              title={t('calls.empty.upcoming')}
              message={t('calls.empty.upcomingHint')}
              action={{ label: t('calls.book'), onPress: openBooking }}
            />
          }
        />
      )}
      {view === 'past' && (
        <CallList
          calls={calls.filter((call) => !isUpcomingCall(call, now)).reverse()}
          now={now}
          empty={
            <EmptyState
              icon="time-outline"
              title={t('calls.empty.past')}
              message={t('calls.empty.pastHint')}
            />
          }
        />
      )}
    </Page>
  );
}
