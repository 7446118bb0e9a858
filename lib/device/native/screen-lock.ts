import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenLock } from '../screen-lock';

const MAX_BLUR_INTENSITY = 1;

/** `isEnrolledAsync` would be false on a phone that has only a passcode. */
async function isSetUp(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level !== LocalAuthentication.SecurityLevel.NONE;
}

export const screenLock: ScreenLock = {
  isSetUp,

  async requestUnlock({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
    });
    if (result.success) return 'unlocked';
    // The error code is not enough: Android also reports a busy sensor as `not_available`.
    return (await isSetUp()) ? 'failed' : 'not_set_up';
  },

  async setAppSwitcherPrivacy(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // The library ignores a repeated `prevent`, but a recreated activity's window has lost the flag.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
  },
};
