import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { expireSession, queueEdit } from '@/store';
import {
  closeApp,
  openApp,
  restartApp,
  serverTools,
  setAirplaneMode,
  settle,
  startingWith,
  startServer,
  tap,
  type,
} from '../harness';
import { BUILT_IN_ADDRESS, network } from '../harness/network';

const SecureStore = jest.requireMock('expo-secure-store');

afterEach(() => {
  process.env.EXPO_PUBLIC_API_URL = BUILT_IN_ADDRESS;
});

async function connect(address: string) {
  await type('Server address', address);
  await tap('Connect');
}

async function signIn(member: { email: string; password: string }) {
  await tap('I have an account');
  await type('Email', member.email);
  await type('Password', member.password);
  await tap('Sign in');
  await screen.findByText('Link your first account');
}

test('a build without an address asks for one, and takes only a safe one where our server answers', async () => {
  process.env.EXPO_PUBLIC_API_URL = '';
  const server = await startServer();
  const member = await server.signUp();
  network.others.set('http://money.example.com', server.url);
  network.others.set('http://printer.lan', `${server.url}/elsewhere`);
  network.others.set('http://nas.lan:4310', server.url);
  await openApp();

  for (const [address, problem] of [
    ['my server', /^Enter an address/],
    ['http://money.example.com', /must use https/],
    ['100.64.0.9', /^No server answered/],
    ['printer.lan', /isn’t a Finance Habit server/],
  ] as const) {
    await connect(address);
    await screen.findByText(problem);
  }
  await connect('nas.lan:4310');
  await screen.findByText('Server: nas.lan:4310');
  await signIn(member);

  await restartApp();
  await screen.findByText('Link your first account');
});

test('another server gets nothing that the last one left, also after a reinstall', async () => {
  const first = await startServer();
  await openApp(await first.signUp());
  setAirplaneMode(true);
  queueEdit('PATCH /me', { body: { displayName: 'Never sent' } });
  await settle();
  await act(expireSession);
  setAirplaneMode(false);
  const stored = async () =>
    JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
  expect(await stored()).toContain('Never sent');

  const second = await (await serverTools()).startStandIn();
  try {
    network.others.set('https://money.example.com', second.url);
    await tap(startingWith('Server: '));
    await connect('money.example.com');
    await screen.findByText('Server: money.example.com');
    expect(await stored()).not.toContain('Never sent');
    await signIn(await second.signUp());

    // Only the keychain outlives the app.
    closeApp();
    await AsyncStorage.clear();
    first.requests.length = 0;
    await openApp();
    await screen.findByText('Link your first account');
    expect(first.requests).toEqual([]);
  } finally {
    closeApp();
    await second.close();
  }
});

test('the sign-in is kept only in secure storage, and an unreadable one means signed out', async () => {
  const write = jest.spyOn(SecureStore, 'setItemAsync');
  const server = await startServer();
  const member = await server.signUp();
  await openApp();
  await signIn(member);
  await settle();

  const [, saved, options] = write.mock.lastCall;
  expect(options).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(disk)).not.toContain(JSON.parse(saved).refreshToken);

  jest
    .spyOn(SecureStore, 'getItemAsync')
    .mockRejectedValue(new Error('Locked'));
  await restartApp();
  await screen.findByLabelText('Email');
});
