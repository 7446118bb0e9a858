import { sortRooms } from '@traklin/domain/rooms/project-rooms';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui/select';
import { useField, type FieldProps } from '@/hooks/use-field';
import { useRecords } from '@/hooks/use-records';

import { CreateRoomSheet } from './create-room-sheet';

interface RoomFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The field is disabled while this is empty. */
  projectId: string;
  excludedRoomId?: string;
}

/** Selects one of the project's rooms, or creates a room and selects it. */
export function RoomField<Values extends FieldValues>({
  control,
  name,
  label,
  projectId,
  excludedRoomId,
}: RoomFieldProps<Values>) {
  const { t } = useTranslation();
  const rooms = useRecords('rooms', { projectId });
  const { value, onChange, error } = useField(control, name);
  const [isCreating, setIsCreating] = useState(false);
  const options = sortRooms(rooms)
    .filter((room) => room.id !== excludedRoomId)
    .map((room) => ({ value: room.id, label: room.name }));

  return (
    <>
      <Select
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        error={error}
        disabled={projectId === ''}
        action={{ label: t('rooms.new'), icon: 'add', onPress: () => setIsCreating(true) }}
      />
      {isCreating && (
        <CreateRoomSheet
          projectId={projectId}
          onCreated={onChange}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
