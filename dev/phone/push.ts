import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';

import type { Push, PushMessage } from '@/lib/device/push';

/** Raises local notifications, so it reaches only a running app. */
export function createLocalPush(): Push {
  const listeners = new Set<(message: PushMessage) => void>();

  async function handleEvent({ type, detail: { notification } }: Event) {
    if (type !== EventType.PRESS || !notification) return;
    const { id = '', title = '', body = '', data } = notification;
    for (const listener of listeners) listener({ id, title, body, path: String(data?.path) });
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async show({ id, title, body, path }) {
      const channel = { id: 'default', name: 'Traklin', importance: AndroidImportance.HIGH };
      await notifee.displayNotification({
        id,
        title,
        body,
        data: { path },
        android: {
          channelId: await notifee.createChannel(channel),
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
