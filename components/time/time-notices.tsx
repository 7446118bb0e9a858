import { needsRealEnd } from '@traklin/domain/time/intervals';
import type { TimeEntry } from '@traklin/domain/time/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useCurrentUser } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectHasRejectedTimeEntry } from '@/store/time/selectors';

interface TimeNoticesProps {
  onSetEnd: (entry: TimeEntry) => void;
}

/** Reports the hours that are missing from the timesheet until the user acts. */
export function TimeNotices({ onSetEnd }: TimeNoticesProps) {
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const now = useNow();
  const uncountedEntries = useRecords('timeEntries', { minutes: 0, userId });
  const hasRejectedEntry = useStoreSelector(selectHasRejectedTimeEntry);

  return (
    <>
      {uncountedEntries
        .filter((entry) => needsRealEnd(entry, now))
        .map((entry) => (
          <RealEndNotice key={entry.id} entry={entry} onSetEnd={onSetEnd} />
        ))}
      {hasRejectedEntry && (
        <Notice
          tone="warning"
          message={t('time.rejected.message')}
          action={{ label: t('time.rejected.action'), onPress: () => router.push('/sync') }}
        />
      )}
    </>
  );
}

function RealEndNotice({ entry, onSetEnd }: TimeNoticesProps & { entry: TimeEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const project = useRecord('projects', entry.projectId);

  return (
    <Notice
      tone="warning"
      title={t('time.realEnd.title')}
      message={t('time.realEnd.message', {
        project: project?.name,
        dateTime: formatDateTime(entry.start),
      })}
      action={{ label: t('time.realEnd.action'), onPress: () => onSetEnd(entry) }}
    />
  );
}
