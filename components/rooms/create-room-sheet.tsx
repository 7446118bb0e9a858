import { roomFieldsSchema } from '@traklin/domain/rooms/inputs';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useCreateId } from '@/hooks/use-create-id';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

interface CreateRoomSheetProps {
  projectId: string;
  onCreated?: (roomId: string) => void;
  onClose: () => void;
}

export function CreateRoomSheet({ projectId, onCreated, onClose }: CreateRoomSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const createId = useCreateId();
  const form = useZodForm(roomFieldsSchema, { name: '' });

  async function saveRoom(values: z.output<typeof roomFieldsSchema>) {
    const id = createId();
    await submitWrite('createRoom', { ...values, id, projectId });
    onCreated?.(id);
  }

  return (
    <FormSheet title={t('rooms.new')} form={form} onSubmit={saveRoom} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('rooms.name')} autoFocus />
    </FormSheet>
  );
}
