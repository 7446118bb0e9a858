import { io } from 'socket.io-client';

import { waitUntil } from './wait-until';

/** Connects a socket that records the events it receives. Rejects if the handshake is refused. */
export async function connectTestSocket(serverUrl: string, accessToken?: string) {
  const socket = io(serverUrl, {
    auth: { token: accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  const listPayloads = (name: string) =>
    events.filter((event) => event.name === name).map((event) => event.payload);

  /** Returns the payload of the first matching event, received already or still to come. */
  async function waitForEvent(name: string, isMatch = (_payload) => true) {
    const { payload } = await waitUntil(() =>
      events.find((event) => event.name === name && isMatch(event.payload)),
    );
    return payload;
  }

  return Object.assign(socket, { events, listPayloads, waitForEvent });
}
