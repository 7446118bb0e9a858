import type { ScreenLock, UnlockResult } from '@/lib/device/screen-lock';

import { showSystemDialog } from './dialog';

const SCREEN_LOCK_KEY = 'screenLock';

const RESULTS_BY_BUTTON: Record<string, UnlockResult> = {
  Pass: 'unlocked',
  Fail: 'failed',
  'Not set up': 'not_set_up',
};

export function isScreenLockSetUp(): boolean {
  return sessionStorage.getItem(SCREEN_LOCK_KEY) !== 'off';
}

export function setScreenLockSetUp(isSetUp: boolean): void {
  sessionStorage.setItem(SCREEN_LOCK_KEY, isSetUp ? 'on' : 'off');
}

export const screenLock: ScreenLock = {
  isSetUp: async () => isScreenLockSetUp(),
  async requestUnlock({ message }) {
    if (!isScreenLockSetUp()) return 'not_set_up';
    const buttonLabels = Object.keys(RESULTS_BY_BUTTON);
    const pressedLabel = await showSystemDialog('Biometric prompt', [message], buttonLabels);
    return RESULTS_BY_BUTTON[pressedLabel] ?? 'failed';
  },
  // A browser has no app switcher.
  setAppSwitcherPrivacy: async () => {},
};
