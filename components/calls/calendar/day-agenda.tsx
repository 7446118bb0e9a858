import type { Call } from '@traklin/domain/calls/records';
import { compareStrings } from '@traklin/domain/core/compare';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useRecords } from '@/hooks/use-records';
import {
  findClosure,
  getLocalRange,
  listBlocksInRange,
  listCallsInRange,
} from '@/lib/calls/agenda';
import { getLocalDate } from '@/lib/format/local-time';

import { CallRow } from '../call-row';
import { TimeColumn } from '../time-column';

interface DayAgendaProps {
  calls: readonly Call[];
  date: string;
  now: string;
  onBook: () => void;
}

/** The calls, time blocks and closure of one day. */
export function DayAgenda({ calls, date, now, onBook }: DayAgendaProps) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const today = getLocalDate(now);
  const range = getLocalRange(date, date);
  const closure = findClosure(useRecords('closures'), date);
  const entries = [
    ...listCallsInRange(calls, range).map((call) => ({ start: call.startsAt, call })),
    ...listBlocksInRange(useRecords('timeBlocks'), range),
  ].sort((first, second) => compareStrings(first.start, second.start));

  return (
    <Section title={formatRelativeDay(date, today, 'full')}>
      {closure && (
        <Notice tone="neutral" title={t('calls.calendar.closed')} message={closure.title} />
      )}
      <RowGroup>
        {entries.map((entry) =>
          'call' in entry ? (
            <CallRow key={entry.call.id} call={entry.call} now={now} />
          ) : (
            <ListRow
              key={entry.id}
              title={entry.title}
              subtitle={t('calls.calendar.blocked')}
              leading={<TimeColumn start={entry.start} end={entry.end} />}
              onPress={() => router.push('/availability')}
            />
          ),
        )}
      </RowGroup>
      {entries.length === 0 && (
        <Column gap="sm" align="flex-start">
          <Text tone="muted">{t('calls.empty.day')}</Text>
          {date >= today && (
            <Button isCompact variant="secondary" label={t('calls.book')} onPress={onBook} />
          )}
        </Column>
      )}
    </Section>
  );
}
