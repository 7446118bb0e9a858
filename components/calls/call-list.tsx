import type { Call } from '@traklin/domain/calls/records';
import type { ReactNode } from 'react';

import { GroupedList } from '@/components/ui/list';
import { SectionHeader } from '@/components/ui/section';
import { useFormat } from '@/hooks/use-format';
import { getLocalDate, groupByLocalDate } from '@/lib/format/local-time';

import { CallRow } from './call-row';

interface CallListProps {
  calls: readonly Call[];
  now: string;
  empty: ReactNode;
}

/** Calls under a heading for each day, in the order given. */
export function CallList({ calls, now, empty }: CallListProps) {
  const { formatRelativeDay } = useFormat();
  const today = getLocalDate(now);
  const callsByDate = groupByLocalDate(calls, (call) => call.startsAt);

  return (
    <GroupedList
      groups={[...callsByDate].map(([key, items]) => ({ key, items }))}
      getKey={(call) => call.id}
      renderGroupHeader={({ key }) => (
        <SectionHeader title={formatRelativeDay(key, today, 'full')} />
      )}
      renderRow={(call) => <CallRow call={call} now={now} />}
      empty={empty}
    />
  );
}
