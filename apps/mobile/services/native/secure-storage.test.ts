import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
}));

it('stores secrets for this device only', async () => {
  await nativeSecureStorage.setItem('session', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});
