import type { Closure } from '@traklin/domain/calls/records';
import { compareStrings } from '@traklin/domain/core/compare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useCurrentUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';
import { useCreateId } from '@/hooks/use-create-id';
import { useFormat } from '@/hooks/use-format';
import { useRecords } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';

import { ClosureSheet } from './closure-sheet';
import { RemovableRow } from './removable-row';

export function ClosuresSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const submitWrite = useWrite();
  const createId = useCreateId();
  const today = useToday();
  const isAdmin = useCurrentUser().role === 'admin';
  const [isAdding, setIsAdding] = useState(false);
  const closures = useRecords('closures')
    .filter((closure) => closure.endDate >= today)
    .sort((first, second) => compareStrings(first.startDate, second.startDate));
  if (closures.length === 0 && !isAdmin) return null;

  function formatDates({ startDate, endDate }: Closure): string {
    const dates = startDate === endDate ? [startDate] : [startDate, endDate];
    return dates.map((date) => formatDate(date, 'withWeekday')).join(' – ');
  }

  return (
    <Section title={t('calls.availability.closures')}>
      <RowGroup>
        {closures.map((closure) => (
          <RemovableRow
            key={closure.id}
            title={closure.title}
            subtitle={formatDates(closure)}
            canRemove={isAdmin}
            onRemove={() => submitWrite('deleteClosure', { id: closure.id })}
            onRestore={() => submitWrite('createClosure', { ...closure, id: createId() })}
          />
        ))}
        {isAdmin && (
          <ListRow
            icon="add"
            title={t('calls.availability.addClosure')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </RowGroup>
      {isAdding && <ClosureSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
