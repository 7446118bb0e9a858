import { buildCall } from './call-builders';

/** Stores a video call that starts now and is organised by the first of `participants`. */
export async function insertCurrentCall(studio, participants, fields = {}) {
  const call = buildCall({
    participantIds: participants.map((user) => user.id),
    startsAt: new Date().toISOString(),
    ...fields,
  });
  await studio.insertRecords({ calls: [call] });
  return call;
}

/** Enters the call's room on a new socket, without media. A refusal is returned as `error`. */
export async function enterRoom(user, call, { serverUrl = undefined, ...fields } = {}) {
  const socket = await user.connectSocket(serverUrl);
  const input = { roomId: call.roomId, isMicrophoneOn: true, isCameraOn: true, ...fields };
  return { socket, ...(await socket.emitWithAck('call-room:enter', input)) };
}
