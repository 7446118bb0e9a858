import { sortRooms } from '@traklin/domain/rooms/project-rooms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/option-sheet';
import { PickerButton } from '@/components/ui/picker-button';
import { useFormat } from '@/hooks/use-format';
import { getTargetProjectId } from '@/lib/exports/options';

import type { OptionProps } from './option-props';

export function RoomFilter({ job: { target, options, source }, onChange }: OptionProps) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { roomIds } = options;
  const rooms = sortRooms(source.records.list('rooms', { projectId: getTargetProjectId(target) }));
  const selectedNames = rooms.filter(({ id }) => roomIds.includes(id)).map(({ name }) => name);

  function toggleRoom(roomId: string) {
    const otherIds = roomIds.filter((id) => id !== roomId);
    onChange({ roomIds: roomIds.includes(roomId) ? otherIds : [...otherIds, roomId] });
  }

  return (
    <>
      <PickerButton
        label={t('exports.rooms')}
        icon="chevron-down"
        valueText={joinParts(...selectedNames) || t('exports.allRooms')}
        onPress={() => setIsOpen(true)}
        onClear={roomIds.length > 0 ? () => onChange({ roomIds: [] }) : undefined}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title={t('exports.rooms')}
          options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValues={roomIds}
          onSelect={toggleRoom}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
