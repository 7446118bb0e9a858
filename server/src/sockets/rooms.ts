import { isStaff, type Actor } from '@traklin/domain/core/roles';
import type { ClientToServerEvents, ServerToClientEvents } from '@traklin/domain/socket-events';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

interface SocketData {
  userId: string;
  studioId: string;
  sessionId: string;
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type UserSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

export const getUserRoom = (userId: string) => `user:${userId}`;
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
export const getStaffRoom = (studioId: string) => `staff:${studioId}`;
export const getClientsRoom = (studioId: string) => `clients:${studioId}`;

export function getRoleRoom(user: Omit<Actor, 'id'>): string {
  return isStaff(user) ? getStaffRoom(user.studioId) : getClientsRoom(user.studioId);
}

/** Addresses one socket. One in this process is reached without a PostgreSQL notification. */
export function getSocketEmitter(io: SocketServer, socketId: string) {
  return io.sockets.sockets.has(socketId) ? io.local.to(socketId) : io.to(socketId);
}
