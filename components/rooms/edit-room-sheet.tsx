import { buildEdit } from '@traklin/domain/core/edit';
import { roomFieldsSchema } from '@traklin/domain/rooms/inputs';
import type { Room } from '@traklin/domain/rooms/records';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useZodForm } from '@/hooks/use-zod-form';

import { DeleteRoomButton } from './delete-room-button';

/** `room` is the room as it was when the sheet opened. */
export function EditRoomSheet({ room, onClose }: { room: Room; onClose: () => void }) {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit();
  const form = useZodForm(roomFieldsSchema, { name: room.name });

  return (
    <FormSheet
      title={t('rooms.edit')}
      actions={<DeleteRoomButton room={room} onDeleted={onClose} />}
      form={form}
      onSubmit={(values) => saveEdit('updateRoom', buildEdit(room, values))}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('rooms.name')} />
    </FormSheet>
  );
}
