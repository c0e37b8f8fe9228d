import './phoneForm';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { adapter, BUILT_IN_ADDRESS } from './network';

process.env.EXPO_PUBLIC_API_URL = BUILT_IN_ADDRESS;
axios.defaults.adapter = adapter;
configure({ asyncUtilTimeout: 30_000 });

// Answers from a real server arrive between a test's steps, where no act() can wrap them.
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('act(')) reportError(message, ...rest);
};

// react-native-modal still uses it, and would warn for every sheet.
const reportWarning = console.warn;
console.warn = (message, ...rest) => {
  if (!/^InteractionManager/.test(message)) reportWarning(message, ...rest);
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () => {
  const { network } = jest.requireActual('./network');
  return {
    configure: () => undefined,
    addEventListener(listener) {
      network.listeners.add(listener);
      listener({ isConnected: network.isConnected });
      return () => network.listeners.delete(listener);
    },
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    __esModule: true,
    keychain,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device, after first unlock',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, secret) => void keychain.set(key, secret),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) =>
    jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-local-authentication', () => jest.requireActual('./phoneLock'));
jest.mock('expo-screen-capture', () => jest.requireActual('./phoneLock'));

jest.mock('expo-file-system', () => jest.requireActual('./phoneFiles'));
jest.mock('expo-document-picker', () => jest.requireActual('./phoneFiles'));
jest.mock('expo-sharing', () => jest.requireActual('./phoneFiles'));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
  openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })),
  dismissBrowser: jest.fn(async () => undefined),
}));

jest.mock('expo-notifications', () =>
  jest.requireActual('./notificationCentre'),
);

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));

// Nothing is laid out here, so the list is told that it has a tall window of ordinary rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(1200),
    measureFirstChildLayout: box(1200),
    measureItemLayout: box(64),
  };
});

jest.mock('expo-linking', () => ({
  createURL: (path) => `financehabit://${path}`,
}));

// Whole screens at once, so that no test depends on which half it catches. The browser journeys run the real one.
jest.mock('@/shared/components/BelowTheFold', () => ({
  BelowTheFold: ({ children }) => children,
}));
