import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createLocalPush } from '@/dev/phone/push';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const message = { id: 'call-1', title: 'Site review', body: 'In 10 minutes', path: '/calls/1' };

async function showAndEmit(eventType) {
  const push = createLocalPush();
  const listener = jest.fn();
  push.onMessage(listener);
  await push.show(message);
  const [notification] = notifee.displayNotification.mock.lastCall;
  await notifee.onForegroundEvent.mock.lastCall[0]({ type: eventType, detail: { notification } });
  return listener;
}

test('tapping a notification delivers its message', async () => {
  expect(await showAndEmit(EventType.PRESS)).toHaveBeenCalledWith(message);
});

test('dismissing a notification delivers nothing', async () => {
  expect(await showAndEmit(EventType.DISMISSED)).not.toHaveBeenCalled();
});

test('register resolves false when permission is denied', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await createLocalPush().register()).toBe(false);
});
