import { compareStrings } from '@traklin/domain/core/compare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useNow } from '@/hooks/use-clock';
import { useCreateId } from '@/hooks/use-create-id';
import { useFormat } from '@/hooks/use-format';
import { useRecords } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';

import { RemovableRow } from './removable-row';
import { TimeBlockSheet } from './time-block-sheet';

export function TimeBlocksSection() {
  const { t } = useTranslation();
  const { formatInstantDate, joinParts } = useFormat();
  const { formatTimeRange } = useCallFormat();
  const submitWrite = useWrite();
  const createId = useCreateId();
  const now = useNow();
  const [isAdding, setIsAdding] = useState(false);
  const blocks = useRecords('timeBlocks')
    .filter((block) => block.end > now)
    .sort((first, second) => compareStrings(first.start, second.start));

  return (
    <Section title={t('calls.availability.blocks')}>
      <RowGroup>
        {blocks.map((block) => (
          <RemovableRow
            key={block.id}
            title={block.title}
            subtitle={joinParts(
              formatInstantDate(block.start, 'withWeekday'),
              formatTimeRange(block.start, block.end),
            )}
            onRemove={() => submitWrite('deleteTimeBlock', { id: block.id })}
            onRestore={() => submitWrite('createTimeBlock', { ...block, id: createId() })}
          />
        ))}
        <ListRow
          icon="add"
          title={t('calls.availability.addBlock')}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && <TimeBlockSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
