import { needsRealEnd } from '@traklin/domain/time/intervals';
import type { TimeEntry } from '@traklin/domain/time/records';
import { useTranslation } from 'react-i18next';

import { SyncMark } from '@/components/sync/sync-mark';
import { ListRow } from '@/components/ui/list-row';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { useTimeRangeLabel } from '@/hooks/time/use-time-range-label';
import { useNow } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getRecordColor } from '@/lib/format/record-color';

export function TimeEntryRow({ entry, onPress }: { entry: TimeEntry; onPress?: () => void }) {
  const project = useRecord('projects', entry.projectId);
  const timeRange = useTimeRangeLabel(entry);

  return (
    <ListRow
      title={project?.name ?? ''}
      subtitle={timeRange}
      railColor={getRecordColor(entry.projectId)}
      trailing={<EntryLength entry={entry} />}
      onPress={onPress}
    >
      {entry.note !== '' && (
        <Text variant="caption" isUserText numberOfLines={2}>
          {entry.note}
        </Text>
      )}
      <SyncMark recordId={entry.id} />
    </ListRow>
  );
}

function EntryLength({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const now = useNow();

  if (needsRealEnd(entry, now))
    return <StatusChip tone="warning" label={t('time.realEnd.label')} />;
  if (entry.end === null) return <StatusChip tone="accent" label={t('time.entry.running')} />;
  return (
    <Text variant="bodyStrong" isTabular>
      {formatDuration(entry.minutes)}
    </Text>
  );
}
