import type { Push, PushMessage } from '@/lib/device/push';

const listeners = new Set<(message: PushMessage) => void>();

export const push: Push = {
  register: async () => (await Notification.requestPermission()) === 'granted',
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async show(message) {
    if (Notification.permission !== 'granted') return;
    const notification = new Notification(message.title, { body: message.body, tag: message.id });
    notification.onclick = () => {
      window.focus();
      for (const listener of listeners) listener(message);
    };
  },
};
