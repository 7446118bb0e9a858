import type { RoomRefusal } from '@traklin/domain/call-room/errors';
import type { RoomMember, Roster } from '@traklin/domain/call-room/protocol';
import { eq, sql } from 'drizzle-orm';

import { calls } from '../calls/tables';
import type { Database } from '../database/connection';
import { prepareQuery } from '../database/prepared-query';
import type { CallerContext } from '../feature';
import { listIds } from '../records/by-kind';
import { listViewers } from '../records/viewers';
import type { Services } from '../services';
import { getSocketEmitter, getUserRoom } from '../sockets/rooms';
import { isLiveMember } from './leases';
import { callMembers, type MemberRow } from './tables';

export type RoomKey = Pick<MemberRow, 'callId' | 'roomId'>;

function toRoomMember({
  peerId,
  userId,
  socketId,
  isMicrophoneOn,
  isCameraOn,
}: MemberRow): RoomMember {
  return { peerId, userId, isMicrophoneOn, isCameraOn, isConnected: socketId !== null };
}

/** The version is the database's time in microseconds, the one clock that all processes share. */
export async function loadRoster(db: Database, { callId, roomId }: RoomKey): Promise<Roster> {
  const rows = await prepareQuery(db, 'load_roster', () =>
    db
      .select({
        version: sql`extract(epoch from statement_timestamp()) * 1000000`.mapWith(Number),
        member: callMembers,
      })
      .from(calls)
      .leftJoin(callMembers, isLiveMember(eq(callMembers.callId, calls.id)))
      .where(eq(calls.id, sql.placeholder('callId')))
      .orderBy(callMembers.entryOrder),
  ).execute({ callId });
  return {
    roomId,
    version: rows[0]?.version ?? 0,
    members: rows.flatMap(({ member }) => (member ? toRoomMember(member) : [])),
  };
}

/** Sends the committed roster to everyone who may see the call, which includes their lobbies. */
export async function publishRoster(
  { services, studio }: Pick<CallerContext, 'services' | 'studio'>,
  room: RoomKey,
): Promise<Roster> {
  const { db, io } = services;
  const [roster, viewers] = await Promise.all([
    loadRoster(db, room),
    listViewers({ db, studio }, 'calls', room.callId),
  ]);
  // Socket.IO reads an empty list of rooms as every socket.
  if (viewers.length > 0) io.to(listIds(viewers).map(getUserRoom)).emit('call-room:roster', roster);
  return roster;
}

export function emitEjection(
  { io }: Services,
  { socketId, peerId }: MemberRow,
  refusal: RoomRefusal,
): void {
  if (socketId) getSocketEmitter(io, socketId).emit('call-room:ejected', { peerId, refusal });
}
