import { expect, test as browserTest } from '../browser/fixtures';
import { restrictToRelay } from './loopback-browser';
import { startTurnServer } from './turn-server';

export { expect };

export const test = browserTest.extend({
  turnServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const turnServer = await startTurnServer();
      await provide(turnServer);
      await turnServer.stop();
    },
    { scope: 'worker' },
  ],
  serverOptions: [
    ({ turnServer }, provide) => provide({ settings: { turn: turnServer.settings } }),
    { scope: 'worker' },
  ],
  openDevice: ({ openDevice }, provide) =>
    provide(async (user, options) => {
      const device = await openDevice(user, options);
      await restrictToRelay(device.page);
      return device;
    }),
});

export async function joinCall(
  { page, t, openRoute, pressButton },
  call,
  labelKey = 'callRoom.lobby.join',
) {
  await openRoute(`/calls/${call.id}/room`);
  await expect(page.getByTestId('local-video')).toBeAttached();
  await pressButton(t(labelKey));
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Runs in the page. Returns the frames played and the audio energy received by each remote tile. */
async function readTileCounters() {
  const receivers = window.peerConnections.flatMap((connection) => connection.getReceivers());
  const videos = [...document.querySelectorAll('[data-testid=remote-video]')];
  return Promise.all(
    videos.map(async (video) => {
      const audioTrack = video.srcObject?.getAudioTracks()[0];
      const stats = await receivers.find(({ track }) => track === audioTrack)?.getStats();
      const report = [...(stats?.values() ?? [])].find(({ type }) => type === 'inbound-rtp');
      const isAudible = !video.paused && !video.muted;
      return {
        frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
        audioEnergy: (isAudible && report?.totalAudioEnergy) || 0,
      };
    }),
  );
}

/** Waits until that many tiles are playing new frames, and new audio that is not silence. */
export async function expectMediaFlow(
  { page },
  expected: { videoCount: number; audioCount: number },
) {
  let previousCounters = await page.evaluate(readTileCounters);

  async function countFlowingTiles() {
    const counters = await page.evaluate(readTileCounters);
    const countRising = (field) =>
      counters.filter((tile, index) => tile[field] > previousCounters[index]?.[field]).length;
    const counts = {
      videoCount: countRising('frameCount'),
      audioCount: countRising('audioEnergy'),
    };
    previousCounters = counters;
    return counts;
  }

  // The interval spans at least one beep of Chromium's generated microphone.
  await expect.poll(countFlowingTiles, { intervals: [1_200] }).toEqual(expected);
}
