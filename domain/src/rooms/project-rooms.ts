import { compareStrings } from '../core/compare';
import { DomainError } from '../core/domain-error';
import { requireRecord, type RecordReader } from '../core/record-reader';
import type { Room } from './records';

export function sortRooms(rooms: readonly Room[]): Room[] {
  return [...rooms].sort(
    (first, second) => first.sortOrder - second.sortOrder || compareStrings(first.id, second.id),
  );
}

export function requireProjectRoom(records: RecordReader, roomId: string, projectId: string): Room {
  const room = requireRecord(records, 'rooms', roomId);
  if (room.projectId === projectId) return room;
  throw new DomainError('room_in_other_project', `Room ${roomId} is not in project ${projectId}`, {
    fields: { roomId: 'room_in_other_project' },
  });
}
