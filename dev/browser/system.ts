import type { AppState, System } from '@/lib/device/system';

import { showSystemDialog } from './dialog';
import { addListener } from './events';

function getAppState(): AppState {
  return document.visibilityState === 'visible' ? 'active' : 'background';
}

export function createSystem(deviceName: string): System {
  return {
    deviceName,
    getLanguageTags: () => [...navigator.languages],
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    getAppState,
    onAppStateChange: (listener) =>
      addListener(document, 'visibilitychange', () => listener(getAppState())),
    onNetworkChange(listener) {
      const removeOnlineListener = addListener(window, 'online', () => listener(true));
      const removeOfflineListener = addListener(window, 'offline', () => listener(false));
      return () => {
        removeOnlineListener();
        removeOfflineListener();
      };
    },
    async openSettings() {
      const hint = "Change this site's permissions from the icon in the browser's address bar.";
      await showSystemDialog('System settings', [hint], ['Close']);
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
