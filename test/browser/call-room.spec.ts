import { expect, test } from '../support/browser/fixtures';
import { enterRoom, insertCurrentCall } from '../support/call-room';

// No test here joins a room that has another member. Peer connections belong in test/media.

test.use({ studioFields: { phone: '+972 3-555-0100' } });

async function openLobby(studio, openDevice, deviceOptions = {}) {
  const call = await insertCurrentCall(studio, [studio.member, studio.client]);
  const device = await openDevice(studio.client, deviceOptions);
  await device.openRoute(`/calls/${call.id}/room`);
  await expect(device.page.getByText('No one else is here yet')).toBeVisible();
  return { call, ...device };
}

test("a waiting person's banner opens a lobby that follows who is in", async ({
  studio,
  openDevice,
}) => {
  const { call, page, pressButton } = await openLobby(studio, openDevice);
  await pressButton('Back');

  const { socket, peerId } = await enterRoom(studio.member, call);
  await page.getByText(/Test member.* is waiting in the call/).click();
  await expect(page.getByText('1 person is in the call')).toBeVisible();

  await socket.emitWithAck('call-room:leave', { peerId });
  await expect(page.getByText('No one else is here yet')).toBeVisible();
});

test('without camera permission the lobby explains and joins with audio', async ({
  studio,
  openDevice,
}) => {
  const { page, pressButton } = await openLobby(studio, openDevice, {
    permissions: ['microphone'],
  });
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await pressButton('Join with audio');

  await expect(page.getByRole('timer')).toHaveText(/\d\d:\d\d/);
  await expect(page.getByRole('button', { name: 'Mute', exact: true })).toBeVisible();
});

test('cancelling a running call ends it and frees the camera and microphone', async ({
  studio,
  openDevice,
}) => {
  const { call, page, pressButton } = await openLobby(studio, openDevice);
  await expect(page.getByTestId('local-video')).toHaveJSProperty('paused', false);
  const stream = await page.getByTestId('local-video').evaluateHandle((video) => video.srcObject);
  await pressButton('Join now');
  await expect(page.getByRole('timer')).toBeVisible();

  await studio.member.call('cancelCall', { id: call.id });

  await expect(page.getByRole('heading', { name: 'This call was cancelled' })).toBeVisible();
  const trackStates = await stream.evaluate((value) =>
    value.getTracks().map((track) => track.readyState),
  );
  expect(trackStates).toEqual(['ended', 'ended']);
});

test('a client who cannot connect can phone the studio', async ({ studio, openDevice }) => {
  const { page, pressButton, setOffline } = await openLobby(studio, openDevice);
  await page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });
  await setOffline(true);

  await pressButton('Join now');
  await pressButton('Phone instead');
  await pressButton(/Test Studio/);

  await expect.poll(() => page.evaluate(() => window.openedUrl)).toBe('tel:+97235550100');
});
