import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { screenLock } from '@/lib/device/native/screen-lock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async () => mockPrivacyCalls.push('blur'),
  allowScreenCaptureAsync: async () => mockPrivacyCalls.push('allow'),
  preventScreenCaptureAsync: async () => mockPrivacyCalls.push('prevent'),
}));

const mockPrivacyCalls = [];

test('a phone with only a passcode has a screen lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

  expect(await screenLock.isSetUp()).toBe(true);
});

test.each([
  [{ success: true }, 'BIOMETRIC_STRONG', 'unlocked'],
  [{ success: false, error: 'user_cancel' }, 'BIOMETRIC_STRONG', 'failed'],
  [{ success: false, error: 'not_available' }, 'SECRET', 'failed'],
  [{ success: false, error: 'passcode_not_set' }, 'NONE', 'not_set_up'],
])('result %j at security level %s is reported as %s', async (result, level, expected) => {
  authenticateAsync.mockResolvedValue(result);
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await screenLock.requestUnlock({ message: 'Unlock', cancelLabel: 'Cancel' })).toBe(
    expected,
  );
});

test('app switcher privacy blurs on iOS and sets the window flag anew on Android', async () => {
  await screenLock.setAppSwitcherPrivacy(true);

  expect(mockPrivacyCalls).toEqual(Platform.OS === 'ios' ? ['blur'] : ['allow', 'prevent']);
});
