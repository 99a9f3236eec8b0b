import type * as SecureStore from 'expo-secure-store';

import type { KeyStore } from '@/lib/core/services/keyStore';

export function createDeviceKeyStore(secureStore: typeof SecureStore): KeyStore {
  // A reminder action opens the database while the phone is locked, and a key must never reach a backup.
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getKey: (keyName) => secureStore.getItemAsync(keyName, options),
    setKey: (keyName, hexKey) => secureStore.setItemAsync(keyName, hexKey, options),
    deleteKey: (keyName) => secureStore.deleteItemAsync(keyName, options),
  };
}
