import type { SocketServer } from '../sockets/rooms';

export const SYNC_WINDOW_MS = 100;
export const MAX_IMMEDIATE_EVENT_COUNT = 10;

export type EmitSync = (rooms: readonly string[]) => void;

/**
 * Returns a function that sends the `sync` event to `rooms`. Events past the first few of a window
 * are merged into one at its end. Every broadcast is a NOTIFY on one connection, so without a bound
 * a burst of writes would delay messages and call signalling.
 */
export function createSyncEmitter(io: SocketServer): EmitSync {
  const delayedRooms = new Set<string>();
  let eventCount = 0;

  function endWindow(): void {
    if (delayedRooms.size > 0) io.to([...delayedRooms]).emit('sync');
    delayedRooms.clear();
    eventCount = 0;
  }

  return (rooms) => {
    // Socket.IO reads an empty list of rooms as every socket.
    if (rooms.length === 0) return;
    if (eventCount === 0) setTimeout(endWindow, SYNC_WINDOW_MS);
    eventCount++;
    if (eventCount <= MAX_IMMEDIATE_EVENT_COUNT) io.to([...rooms]).emit('sync');
    else for (const room of rooms) delayedRooms.add(room);
  };
}
