import type { Room } from '@traklin/domain/rooms/records';

import { ExportSheet } from './export-sheet';

/** For staff only. */
export function RoomExportSheet({ room, onClose }: { room: Room; onClose: () => void }) {
  const scope = { projectId: room.projectId, roomId: room.id };

  return (
    <ExportSheet
      targets={[
        { kind: 'itemSchedule', ...scope },
        { kind: 'specSheets', ...scope },
      ]}
      subtitle={room.name}
      onClose={onClose}
    />
  );
}
