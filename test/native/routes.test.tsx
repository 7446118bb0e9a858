import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { getSampleCredentials } from '@/dev/sample/people';

import { startApp } from '../support/native/render-app';

const { apiUrl, screens } = JSON.parse(process.env.SAMPLE_SERVER);

// One language for each preset covers both directions in half the time.
const language = Platform.OS === 'ios' ? 'en' : 'he';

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

/** A string outside <Text> is an error on a phone and passes unnoticed in a browser. */
function findStringsOutsideText(nodes) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : findStringsOutsideText(node.children);
  });
}

test('the screen catalogue covers every route under app/', () => {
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
    expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
    expect(screen).toHavePathname(getPathname(route));
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
  });
});

test('Projects lists the synced projects', async () => {
  const app = await startApp({ apiUrl, language, credentials: getSampleCredentials('member') });
  await app.renderRoute('/');
  app.stop();

  expect(screen.getByText(/Rothschild Penthouse/)).toBeOnTheScreen();
});
