import { insertCurrentCall } from '../support/call-room';
import { expect, expectMediaFlow, joinCall, test } from '../support/media/fixtures';

function expectFullMesh(devices) {
  const peerCount = devices.length - 1;
  return Promise.all(
    devices.map((device) =>
      expectMediaFlow(device, { videoCount: peerCount, audioCount: peerCount }),
    ),
  );
}

/** Joins all `users` at the same moment and waits until media flows between every pair. */
async function startCall(studio, openDevice, users) {
  const call = await insertCurrentCall(studio, users);
  const devices = [];
  for (const user of users) devices.push(await openDevice(user));
  await Promise.all(devices.map((device) => joinCall(device, call)));
  await expectFullMesh(devices);
  return { call, devices };
}

const listConnectionStates = ({ page }) =>
  page.evaluate(() => window.peerConnections.map((connection) => connection.connectionState));

test.beforeEach(({ turnServer }) => turnServer.startProcess());

test("three browsers receive each other's frames and audio, also after one rejoins", async ({
  studio,
  openDevice,
}) => {
  const { call, devices } = await startCall(studio, openDevice, [
    studio.admin,
    studio.member,
    studio.client,
  ]);
  const [leavingDevice, ...remainingDevices] = devices;

  await leavingDevice.pressButton('Leave call');
  for (const { page } of remainingDevices)
    await expect(page.getByTestId('remote-video')).toHaveCount(1);
  await joinCall(leavingDevice, call);

  await expectFullMesh(devices);
});

test('the others see when someone mutes and turns the camera off', async ({
  studio,
  openDevice,
}) => {
  const { devices } = await startCall(studio, openDevice, [studio.member, studio.client]);
  const [member, client] = devices;

  await client.pressButton('Mute');
  await client.pressButton('Turn camera off');

  await expect(
    member.page.getByRole('img', { name: /Test client.*Muted.*Camera off/ }),
  ).toBeVisible();
  const enabledStates = await client.page.evaluate(() =>
    window.peerConnections
      .at(-1)
      .getSenders()
      .map(({ track }) => track.enabled),
  );
  expect(enabledStates).toEqual([false, false]);
});

test('someone who joined with audio only can add the camera during the call', async ({
  studio,
  openDevice,
}) => {
  const call = await insertCurrentCall(studio, [studio.member, studio.client]);
  const member = await openDevice(studio.member);
  const client = await openDevice(studio.client);
  await client.page.evaluate(() => {
    const { mediaDevices } = navigator;
    mediaDevices.getUserMedia = (constraints) =>
      constraints.video
        ? Promise.reject(new DOMException('The camera is in use', 'NotReadableError'))
        : MediaDevices.prototype.getUserMedia.call(mediaDevices, constraints);
  });
  await joinCall(member, call);
  await joinCall(client, call, 'callRoom.lobby.joinWithAudio');
  await expectMediaFlow(client, { videoCount: 1, audioCount: 1 });
  await expectMediaFlow(member, { videoCount: 0, audioCount: 1 });

  await client.page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await client.pressButton('Turn camera on');
  await client.pressButton('Try again');

  await expectFullMesh([member, client]);
});

test('a lost socket does not interrupt the media', async ({ studio, openDevice }) => {
  const { devices } = await startCall(studio, openDevice, [studio.member, studio.client]);
  const [, client] = devices;
  const expectedStates = await listConnectionStates(client);

  await client.setOffline(true);
  await expect(client.page.getByText('Reconnecting…')).toBeVisible();
  await client.setOffline(false);
  await expect(client.page.getByText('Reconnecting…')).toBeHidden();

  await expectFullMesh(devices);
  expect(await listConnectionStates(client)).toEqual(expectedStates);
});

test('a call continues behind the app lock', async ({ studio, openDevice }) => {
  const call = await insertCurrentCall(studio, [studio.member, studio.client]);
  const member = await openDevice(studio.member);
  const client = await openDevice(studio.client);
  await client.openRoute('/settings');
  await client.page.getByRole('switch', { name: 'App lock' }).check();
  for (const device of [member, client]) await joinCall(device, call);

  await client.setAppState('background');
  await client.page.clock.setSystemTime(Date.now() + 60_000);
  await client.setAppState('active');

  await expect(client.unlockPrompt).toBeVisible();
  await expectFullMesh([member, client]);
});

test('a relay outage is explained, and the call recovers by itself', async ({
  studio,
  openDevice,
  turnServer,
}) => {
  const { devices } = await startCall(studio, openDevice, [studio.member, studio.client]);

  await turnServer.killProcess();
  for (const { page, t } of devices) {
    await expect(page.getByRole('alert')).toContainText(t('callRoom.failures.relay_unreachable'));
    await expect(page.getByRole('button', { name: 'Phone instead' })).toBeVisible();
  }
  await turnServer.startProcess();

  await expectFullMesh(devices);
  for (const { page } of devices) await expect(page.getByRole('alert')).toBeHidden();
});

test('removing a participant closes their connections on both sides', async ({
  studio,
  openDevice,
}) => {
  const { call, devices } = await startCall(studio, openDevice, [studio.member, studio.client]);

  await studio.member.call('updateCall', { id: call.id, participantIds: [studio.member.id] });

  for (const device of devices) {
    await expect
      .poll(async () => new Set(await listConnectionStates(device)))
      .toEqual(new Set(['closed']));
  }
});
