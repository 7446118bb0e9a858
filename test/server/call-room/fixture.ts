import { isDeepStrictEqual } from 'node:util';

import { enterRoom, insertCurrentCall } from '../../support/call-room';
import { server } from '../../support/shared-server';
import { waitUntil } from '../../support/wait-until';

export const OFFER = { type: 'offer', attempt: 1, sdp: 'v=0' };

/** Creates a studio whose member and client, but not its admin, have a call now. */
export async function createCallFixture(callFields = {}) {
  const studio = await server.createStudio();
  return {
    ...studio,
    call: await insertCurrentCall(studio, [studio.member, studio.client], callFields),
  };
}

/** Like `createCallFixture`, with the member in the room as `host` and the client as `guest`. */
export async function createRoomFixture() {
  const fixture = await createCallFixture();
  const host = await enterRoom(fixture.member, fixture.call);
  const guest = await enterRoom(fixture.client, fixture.call);
  await waitForRoster(host, 'peerId', [host.peerId, guest.peerId]);
  return { ...fixture, host, guest };
}

export function sendSignal(sender, recipient, signal = OFFER) {
  return sender.socket.emitWithAck('call-room:signal', { toPeerId: recipient.peerId, signal });
}

/** Waits until the members of the last roster received have `expectedValues` in `field`. */
export function waitForRoster({ socket }, field, expectedValues) {
  return waitUntil(() => {
    const members = socket.listPayloads('call-room:roster').at(-1)?.members;
    return isDeepStrictEqual(
      members?.map((member) => member[field]),
      expectedValues,
    );
  });
}

export function expireLease(user) {
  return server.query(
    "update call_members set expires_at = now() - interval '1 second' where user_id = $1",
    [user.id],
  );
}

/** Has the server handle a heartbeat of `socket` now instead of within 25 seconds. */
export function triggerHeartbeat(socket) {
  server.services.io.sockets.sockets.get(socket.id).conn.emit('heartbeat');
}
