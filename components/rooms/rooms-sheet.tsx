import type { Room } from '@traklin/domain/rooms/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncMark } from '@/components/sync/sync-mark';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { selectSchedule } from '@/store/items/selectors';

import { CreateRoomSheet } from './create-room-sheet';
import { EditRoomSheet } from './edit-room-sheet';

export function RoomsSheet({ projectId, onClose }: { projectId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const { runAction } = useAction();
  const { rooms } = useStoreSelector((state) => selectSchedule(state, projectId));
  const [editedRoom, setEditedRoom] = useState<Room | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  function moveRoom(roomId: string, targetIndex: number) {
    const roomIds = rooms.map(({ room }) => room.id).filter((id) => id !== roomId);
    roomIds.splice(targetIndex, 0, roomId);
    return runAction(() => submitWrite('reorderRooms', { id: projectId, roomIds }));
  }

  return (
    <Sheet
      title={t('rooms.title')}
      onClose={onClose}
      footer={<Button icon="add" label={t('rooms.add')} onPress={() => setIsCreating(true)} />}
    >
      {rooms.length === 0 && <Text tone="muted">{t('rooms.emptyHint')}</Text>}
      <RowGroup>
        {rooms.map(({ room, items }, roomIndex) => (
          <ListRow
            key={room.id}
            title={room.name}
            subtitle={t('items.itemCount', { count: items.length })}
            accessory={<Icon name="create-outline" size={20} tone="muted" />}
            onPress={() => setEditedRoom(room)}
            trailingAction={
              <>
                <IconButton
                  icon="arrow-up"
                  variant="plain"
                  label={t('rooms.moveUp', { name: room.name })}
                  disabled={roomIndex === 0}
                  onPress={() => moveRoom(room.id, roomIndex - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  variant="plain"
                  label={t('rooms.moveDown', { name: room.name })}
                  disabled={roomIndex === rooms.length - 1}
                  onPress={() => moveRoom(room.id, roomIndex + 1)}
                />
              </>
            }
          >
            <SyncMark recordId={room.id} />
          </ListRow>
        ))}
      </RowGroup>
      {isCreating && <CreateRoomSheet projectId={projectId} onClose={() => setIsCreating(false)} />}
      {editedRoom && <EditRoomSheet room={editedRoom} onClose={() => setEditedRoom(null)} />}
    </Sheet>
  );
}
