import { router, type Href } from 'expo-router';

import { setScreenLockSetUp } from './screen-lock';
import { receiveSharedText } from './sharing';

const automation = {
  openRoute(path: string) {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path as Href);
  },
  receiveSharedText,
  setScreenLockSetUp,
};

declare global {
  interface Window {
    automation: typeof automation;
  }
}

/** Lets browser tests and scripts do what a deep link or the operating system does on a phone. */
export function exposeAutomation(): void {
  window.automation = automation;
}
