import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../ports/storage';

export function createSecureStorage(
  location: Pick<SecureStore.SecureStoreOptions, 'keychainService' | 'accessGroup'> = {},
): SecureStorage {
  // The default accessibility fails on a locked iPhone, where a call can start the app.
  const options = {
    ...location,
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}

export const secureStorage = createSecureStorage();
