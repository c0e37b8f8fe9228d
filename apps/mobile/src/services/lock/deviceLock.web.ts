import type { DeviceLock } from './types';

// A page cannot hide itself from the app switcher, and anyone at the browser can read its storage.
export const deviceLock: DeviceLock | null = null;
