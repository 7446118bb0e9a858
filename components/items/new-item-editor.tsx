import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { ItemFormValues } from '@/lib/items/item-form';
import { selectOnlyActiveProjectId } from '@/store/projects/selectors';

import { ItemEditor } from './item-editor';

/** Creates items one after another. Each takes the previous one's room and price visibility. */
export function NewItemEditor(props: { projectId?: string; roomId?: string }) {
  const onlyProjectId = useStoreSelector(selectOnlyActiveProjectId);
  const projectId = props.projectId ?? onlyProjectId ?? '';
  const rooms = useRecords('rooms', { projectId });
  const onlyRoomId = rooms.length === 1 ? rooms[0]?.id : undefined;
  const [savedItems, setSavedItems] = useState<ItemFormValues[]>([]);
  const previousItem = savedItems.at(-1);

  const prefill = previousItem
    ? {
        projectId: previousItem.projectId,
        roomId: previousItem.roomId,
        priceVisible: previousItem.priceVisible,
      }
    : { projectId, roomId: props.roomId ?? onlyRoomId ?? '' };

  return (
    <ItemEditor
      key={savedItems.length}
      prefill={prefill}
      isProjectEditable={props.projectId === undefined}
      notice={previousItem && <ItemAddedNotice item={previousItem} />}
      onAddAnother={(savedItem) => setSavedItems([...savedItems, savedItem])}
    />
  );
}

function ItemAddedNotice({ item }: { item: ItemFormValues }) {
  const { t } = useTranslation();
  const room = useRecord('rooms', item.roomId);
  return (
    <Notice tone="success" message={t('items.added', { name: item.name, room: room?.name })} />
  );
}
