import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';

import { redirectSystemPath } from '@/app/+native-intent';
import { incomingShares, shareSheet } from '@/lib/device/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(), getSharedPayloads: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));

test('a file is shared with its type and an iPad anchor', async () => {
  await shareSheet.shareFile({ path: 'cache/a b.pdf', mimeType: 'application/pdf', title: 'Loft' });

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///app/Caches/a%20b.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Loft',
    anchor: { x: expect.any(Number), y: expect.any(Number) },
  });
});

test('a shared URL is preferred to the text shared with it', () => {
  Sharing.getSharedPayloads.mockReturnValue([
    { shareType: 'text', value: 'A lamp' },
    { shareType: 'url', value: 'https://shop.example/lamp' },
  ]);

  expect(incomingShares.getSharedText()).toBe('https://shop.example/lamp');
});

test('shared text is returned unchanged', () => {
  Sharing.getSharedPayloads.mockReturnValue([
    { shareType: 'text', value: 'See shop.example/lamp' },
  ]);

  expect(incomingShares.getSharedText()).toBe('See shop.example/lamp');
});

test('there is no shared text without a payload', () => {
  Sharing.getSharedPayloads.mockReturnValue([]);

  expect(incomingShares.getSharedText()).toBeNull();
});

test('an incoming link notifies the share listener', () => {
  const listener = jest.fn();
  incomingShares.onChange(listener);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  handleUrl({ url: 'traklin://expo-sharing' });

  expect(listener).toHaveBeenCalled();
});

test('a share that launches the app opens the home route', () => {
  expect(redirectSystemPath({ path: 'traklin://expo-sharing', initial: true })).toBe('/');
});

test('a share to the running app keeps the current route', () => {
  expect(redirectSystemPath({ path: 'traklin://expo-sharing', initial: false })).toBeNull();
});

test('a link to a route is not redirected', () => {
  expect(redirectSystemPath({ path: 'traklin://calls/1', initial: true })).toBe(
    'traklin://calls/1',
  );
});
