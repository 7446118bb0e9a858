import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemPickerSheet } from '@/components/items/item-picker-sheet';
import { THREAD_APPEARANCE } from '@/components/messages/thread-appearance';
import { ProjectSelect } from '@/components/projects/project-select';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { PhotoTarget } from '@/lib/files/photo-target';
import { selectOnlyActiveProjectId } from '@/store/projects/selectors';

interface PhotoTargetFormProps {
  initialProjectId?: string;
  onSelect: (target: PhotoTarget) => void;
}

export function PhotoTargetForm({ initialProjectId, onSelect }: PhotoTargetFormProps) {
  const { t } = useTranslation();
  const onlyProjectId = useStoreSelector(selectOnlyActiveProjectId);
  const [projectId, setProjectId] = useState(initialProjectId ?? onlyProjectId ?? '');
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const items = useRecords('items', { projectId });
  const threads = useRecords('threads', { projectId });

  return (
    <>
      <ProjectSelect value={projectId} onChange={setProjectId} />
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
        <ItemPickerSheet
          title={t('files.target.item')}
          projectId={projectId}
          onSelect={(itemId) => onSelect({ projectId, itemId })}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </>
  );
}
