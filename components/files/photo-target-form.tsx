import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { THREAD_APPEARANCE } from '@/components/messages/thread-appearance';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Select } from '@/components/ui/select';
import { useRecords } from '@/hooks/use-records';
import type { PhotoTarget } from '@/lib/files/photo-target';
import { compareNames } from '@/lib/format/compare-names';

interface PhotoTargetFormProps {
  initialProjectId?: string;
  onSelect: (target: PhotoTarget) => void;
}

function buildNameOptions(records: readonly { id: string; name: string }[]) {
  return records
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => compareNames(first.label, second.label));
}

export function PhotoTargetForm({ initialProjectId, onSelect }: PhotoTargetFormProps) {
  const { t } = useTranslation();
  const projects = useRecords('projects');
  const onlyProject = projects.length === 1 ? projects[0] : undefined;
  const [projectId, setProjectId] = useState(initialProjectId ?? onlyProject?.id ?? '');
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const items = useRecords('items', { projectId });
  const threads = useRecords('threads', { projectId });

  if (projects.length === 0) {
    return (
      <EmptyState
        icon="albums-outline"
        title={t('files.target.noProjectsTitle')}
        message={t('files.target.noProjectsMessage')}
      />
    );
  }
  return (
    <>
      <Select
        label={t('files.target.project')}
        options={buildNameOptions(projects)}
        value={projectId}
        onChange={setProjectId}
      />
      {projectId !== '' && (
        <Section title={t('files.target.saveTo')}>
          <RowGroup>
            <ListRow
              hasChevron
              icon="folder-outline"
              title={t('files.target.projectFiles')}
              onPress={() => onSelect({ projectId })}
            />
            {items.length > 0 && (
              <ListRow
                hasChevron
                icon="cube-outline"
                title={t('files.target.item')}
                subtitle={t('files.target.itemHint')}
                onPress={() => setIsChoosingItem(true)}
              />
            )}
            {threads.map(({ id, kind }) => (
              <ListRow
                key={id}
                hasChevron
                icon={THREAD_APPEARANCE[kind].icon}
                title={t(`messages.threadKinds.${kind}`)}
                subtitle={t(`messages.audiences.${kind}`)}
                onPress={() => onSelect({ projectId, threadId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isChoosingItem && (
        <OptionSheet
          title={t('files.target.item')}
          options={buildNameOptions(items)}
          selectedValues={[]}
          onSelect={(itemId) => onSelect({ projectId, itemId })}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </>
  );
}
