import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createSystem } from '@/lib/device/native/system';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'he-IL' }, { languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Asia/Jerusalem' }],
}));

let system;

beforeEach(() => {
  system = createSystem('http://127.0.0.1:4600');
});

test("reachability is checked against the studio's own server", async () => {
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityUrl).toBe('http://127.0.0.1:4600/health');
  expect(await reachabilityTest({ status: 200 })).toBe(true);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  system.onNetworkChange(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
])('app state %s is reported as %s', (status, expected) => {
  const listener = jest.fn();
  system.onAppStateChange(listener);

  AppState.addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expected);
});

test("languages and time zone come from the phone's settings", () => {
  expect(system.getLanguageTags()).toEqual(['he-IL', 'en-US']);
  expect(system.getTimeZone()).toBe('Asia/Jerusalem');
});
