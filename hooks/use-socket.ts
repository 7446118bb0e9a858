import type { ServerToClientEvents } from '@traklin/domain/socket-events';
import { useEffect } from 'react';
import type { Socket } from 'socket.io-client';

import { useAppClient } from './use-app-client';

export function useSocketEvent<Event extends keyof ServerToClientEvents>(
  event: Event,
  handler: (...payload: Parameters<ServerToClientEvents[Event]>) => void,
): void {
  // Socket.IO's listener types do not resolve for a generic event name.
  const socket: Socket = useAppClient().socket;

  useEffect(() => {
    socket.on<string>(event, handler);
    return () => void socket.off<string>(event, handler);
  }, [socket, event, handler]);
}
