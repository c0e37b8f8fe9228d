import * as SecureStore from 'expo-secure-store';
import type { Vault } from './types';

// Readable by a background sync while the phone is locked, and never copied to another phone.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const vault: Vault = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, secret) => SecureStore.setItemAsync(key, secret, options),
  erase: (key) => SecureStore.deleteItemAsync(key, options),
};
