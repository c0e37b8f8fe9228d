import type { Vault } from './types';

// A browser has no keychain. Only this origin can read its local storage.
export const vault: Vault = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, secret) => localStorage.setItem(key, secret),
  erase: async (key) => localStorage.removeItem(key),
};
