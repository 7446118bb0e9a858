import { deleteRoomSchema } from '@traklin/domain/rooms/inputs';
import type { Room } from '@traklin/domain/rooms/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteButton } from '@/components/ui/delete-button';
import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useRecords } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

import { RoomField } from './room-field';

const formSchema = deleteRoomSchema.required();

interface DeleteRoomProps {
  room: Room;
  onDeleted: () => void;
}

export function DeleteRoomButton({ room, onDeleted }: DeleteRoomProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const items = useRecords('items', { projectId: room.projectId, roomId: room.id });
  const [isMoving, setIsMoving] = useState(false);

  if (items.length === 0) {
    return (
      <DeleteButton
        label={t('rooms.delete')}
        confirmTitle={t('rooms.deleteQuestion')}
        confirmMessage={room.name}
        onDelete={() => submitWrite('deleteRoom', { id: room.id })}
        onDeleted={onDeleted}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="plain"
        tone="danger"
        label={t('rooms.delete')}
        onPress={() => setIsMoving(true)}
      />
      {isMoving && (
        <MoveItemsSheet room={room} onDeleted={onDeleted} onClose={() => setIsMoving(false)} />
      )}
    </>
  );
}

function MoveItemsSheet({ room, onDeleted, onClose }: DeleteRoomProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const form = useZodForm(formSchema, { id: room.id, moveItemsToRoomId: '' });

  async function handleSubmit(values: z.output<typeof formSchema>) {
    await submitWrite('deleteRoom', values);
    onDeleted();
  }

  return (
    <FormSheet
      title={t('rooms.delete')}
      subtitle={room.name}
      form={form}
      submitLabel={t('rooms.moveAndDelete')}
      isDestructive
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Notice message={t('errors.room_not_empty')} />
      <RoomField
        control={form.control}
        name="moveItemsToRoomId"
        label={t('rooms.moveItemsTo')}
        projectId={room.projectId}
        excludedRoomId={room.id}
      />
    </FormSheet>
  );
}
