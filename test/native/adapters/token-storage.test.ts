import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '@/lib/device/native/token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a token is stored for this device only, readable after the first unlock', async () => {
  await tokenStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
