import { router, type Href } from 'expo-router';

import type { KeyValueStorage } from '@/lib/device/storage';
import { MANIFEST_KEY } from '@/store/replica/manifest';

import { setScreenLockSetUp } from './screen-lock';
import { receiveSharedText } from './sharing';

function createAutomation(keyValueStorage: KeyValueStorage) {
  return {
    openRoute(path: string) {
      if (router.canDismiss()) router.dismissAll();
      router.navigate(path as Href);
    },
    isReplicaStored: async () => (await keyValueStorage.getItem(MANIFEST_KEY)) !== null,
    receiveSharedText,
    setScreenLockSetUp,
  };
}

declare global {
  interface Window {
    automation: ReturnType<typeof createAutomation>;
  }
}

/** Lets browser tests and scripts do what a deep link or the operating system does on a phone. */
export function exposeAutomation(keyValueStorage: KeyValueStorage): void {
  window.automation = createAutomation(keyValueStorage);
}
