import { readdirSync } from 'node:fs';

import { reloadAppAsync } from 'expo';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { getSampleCredentials } from '@/dev/sample/people';
import { getTranslator } from '@/lib/i18n/instances';

import { findNativeFaults } from '../support/native/native-faults';
import { startApp } from '../support/native/render-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const { apiUrl, screens } = JSON.parse(process.env.SAMPLE_SERVER);

// One language for each preset covers both directions in half the time.
const language = Platform.OS === 'ios' ? 'en' : 'he';
const t = getTranslator(language);

function listUnique(values) {
  return [...new Set(values)];
}

function getPathname(route) {
  return route.split('?')[0];
}

/** Turns `(signed-in)/items/[id]/index.tsx` into a pattern that matches `/items/<id>`. */
function buildRoutePattern(routeFile) {
  const segments = routeFile
    .replace(/\.tsx$/, '')
    .split('/')
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => (segment.startsWith('[') ? '[0-9a-f-]{36}' : segment));
  return new RegExp(`^/${segments.join('/')}$`);
}

test('the screen catalog covers every route under app/', () => {
  const routeFiles = readdirSync('app', { recursive: true }).filter((file) =>
    /(^|\/)[^_+/][^/]*\.tsx$/.test(file),
  );
  const uncoveredFiles = routeFiles.filter(
    (file) => !screens.some(({ route }) => buildRoutePattern(file).test(getPathname(route))),
  );

  expect(uncoveredFiles).toEqual([]);
});

describe.each(listUnique(screens.map(({ role }) => role)))('as %s', (role) => {
  const routes = screens.filter((entry) => entry.role === role).map(({ route }) => route);
  const consoleError = jest.spyOn(console, 'error');
  let app;

  beforeAll(async () => {
    const credentials = role === 'signedOut' ? undefined : getSampleCredentials(role);
    app = await startApp({ apiUrl, language, credentials });
  });
  afterAll(() => app.stop());

  test.each(listUnique(routes))('%s renders', async (route) => {
    await app.renderRoute(route);

    expect(app.takeCrashReports()).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
    expect(findNativeFaults(screen.toJSON())).toEqual([]);
    expect(screen).toHavePathname(getPathname(route));
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
  });
});

describe('a signed-in admin', () => {
  let app;

  beforeAll(async () => {
    app = await startApp({ apiUrl, language, credentials: getSampleCredentials('admin') });
  });
  afterAll(() => app.stop());

  test('sees the synced projects', async () => {
    await app.renderRoute('/');

    expect(screen.getByText(/Rothschild Penthouse/)).toBeOnTheScreen();
  });

  test('sees a tile for each member after joining a call', async () => {
    const members = ['own', 'other'].map((peerId) => ({ peerId, isConnected: true }));
    const roster = { version: Number.MAX_SAFE_INTEGER, members };
    app.client.emitEvent = async () => ({ peerId: 'own', roster });
    await app.renderRoute(screens.find(({ name }) => name === 'call-room-lobby').route);
    await app.pressText(t('callRoom.lobby.join'));

    expect(screen.getAllByRole('img')).toHaveLength(2);
    expect(findNativeFaults(screen.toJSON())).toEqual([]);
  });

  test('can restart the app after the time zone changes', async () => {
    const appStateListeners = new Set();
    let timeZone = 'Asia/Jerusalem';
    app.device.system.getTimeZone = () => timeZone;
    app.device.system.onAppStateChange = (listener) => {
      appStateListeners.add(listener);
      return () => appStateListeners.delete(listener);
    };
    await app.renderRoute('/more');

    timeZone = 'Europe/Rome';
    act(() => appStateListeners.forEach((listener) => listener('active')));
    await app.pressText(t('navigation.timeZoneChange.restart'));

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
