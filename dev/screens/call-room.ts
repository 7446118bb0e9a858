import type { BrowserDevice } from '../automation/browser-device';
import { SAMPLE_CALL_IDS } from '../sample/call-ids';
import type { Screen } from './screen';
import { waitForVideo } from './wait-for-video';

const ROOM_ROUTE = `/calls/${SAMPLE_CALL_IDS.current}/room`;

/** Only the admin joins, so no screen opens a peer connection. */
async function joinCall({ page, t, pressButton }: BrowserDevice) {
  await pressButton(t('callRoom.lobby.join'));
  await page.getByRole('timer').waitFor();
}

async function joinOffline({ t, pressButton, setOffline }: BrowserDevice) {
  await setOffline(true);
  await pressButton(t('callRoom.lobby.join'));
}

export const callRoomScreens: Screen[] = [
  {
    name: 'call-room-lobby',
    role: 'admin',
    route: ROOM_ROUTE,
    steps: waitForVideo,
  },
  { name: 'call-room-cancelled', role: 'admin', route: `/calls/${SAMPLE_CALL_IDS.cancelled}/room` },
  { name: 'call-room-waiting', role: 'admin', route: ROOM_ROUTE, steps: joinCall },
  {
    name: 'call-room-people',
    role: 'admin',
    route: ROOM_ROUTE,
    async steps(device) {
      await joinCall(device);
      await device.pressButton(device.t('callRoom.people'));
    },
  },
  {
    name: 'call-room-camera-denied',
    role: 'client',
    route: '/calls',
    async steps({ page, t, openRoute }) {
      await page.context().clearPermissions();
      await page.context().grantPermissions(['microphone']);
      await openRoute(ROOM_ROUTE);
      await page.getByText(t('callRoom.inputs.denied.camera')).waitFor();
    },
  },
  { name: 'call-room-offline', role: 'member', route: ROOM_ROUTE, steps: joinOffline },
  {
    name: 'call-room-phone',
    role: 'client',
    route: ROOM_ROUTE,
    async steps(device) {
      await joinOffline(device);
      await device.pressButton(device.t('callRoom.phone.title'));
    },
  },
];
