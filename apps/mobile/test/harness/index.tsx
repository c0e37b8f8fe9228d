import type * as Testing from '@finance-habit/server/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '@/App';
import { keepTokens } from '@/services/api';
import { navigationRef, type TabName } from '@/shared/routes';
import { getState, sync } from '@/store';
import { network } from './network';

declare const outside: { loadServer: () => Promise<typeof Testing> };

let server: Testing.StandIn | undefined;
let app: ReturnType<typeof render> | undefined;

const realNow = Date.now.bind(Date);
const appListeners = new Set<(state: AppStateStatus) => void>();

AppState.addEventListener = (_, hear) => {
  appListeners.add(hear);
  return { remove: () => void appListeners.delete(hear) };
};

afterEach(async () => {
  closeApp();
  await server?.close();
  server = undefined;
  network.isConnected = true;
  network.others.clear();
  jest.restoreAllMocks();
  await AsyncStorage.clear();
  Reflect.get(SecureStore, 'keychain').clear();
});

/** Everything that `@finance-habit/server/testing` exports, such as `linkSandbox`. */
export function serverTools() {
  return outside.loadServer();
}

/** A new stand-in, closed when the test ends. */
export async function startServer(options?: Testing.StandInOptions) {
  server = await (await serverTools()).startStandIn(options);
  network.url = server.url;
  return server;
}

/** Opens the app and waits for its first sync. With a member, the device is already signed in. */
export async function openApp(member?: Testing.TestMember) {
  if (member) {
    await member.signIn();
    await keepTokens(member.tokens);
  }
  await launchApp();
  await settle();
}

/** Opens the app without waiting for the server. */
export async function launchApp() {
  app = render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export function closeApp() {
  app?.unmount();
  app = undefined;
}

/** Keeps only what is on the device's storage. */
export async function restartApp() {
  closeApp();
  await openApp();
}

/** Sends queued edits and syncs, as pulling down does. */
export async function settle() {
  void sync();
  await waitFor(() => expect(getState().isSyncing).toBe(false));
}

export function setAirplaneMode(isOn: boolean) {
  network.isConnected = !isOn;
  act(() => network.listeners.forEach((hear) => hear({ isConnected: !isOn })));
}

/** As the system tells the app that it has left the screen, or returned. */
export async function setAppState(state: AppStateStatus) {
  await act(async () => appListeners.forEach((hear) => hear(state)));
}

/** Sets the phone's clock, which runs on from there. */
export function setPhoneTime(instant: string | number) {
  const shift = new Date(instant).getTime() - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
}

function isInSheet(element) {
  return !!element && (element.type === 'Modal' || isInSheet(element.parent));
}

/** Taps the last control with this name, or else this text, once it is enabled. An open sheet comes first. */
export async function tap(name: string | RegExp) {
  const target = await waitFor(() => {
    const controls = screen.queryAllByRole(/button|radio|checkbox|switch/, {
      name,
    });
    const all = controls.length ? controls : screen.getAllByText(name);
    const found = all.findLast(isInSheet) ?? all.at(-1);
    expect(found).toBeEnabled();
    return found;
  });
  fireEvent.press(target);
  // An edit shows once it is stored.
  await act(async () => undefined);
}

export async function type(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label);
  fireEvent.changeText(fields.at(-1), text);
}

export async function openTab(name: TabName) {
  await goTo('Tabs', { screen: name }, { pop: true });
}

export async function goTo(
  ...route: Parameters<typeof navigationRef.navigate>
) {
  await act(async () => navigationRef.navigate(...route));
}

/** A pattern for a control whose name starts with this text. */
export function startingWith(text: string) {
  return new RegExp(`^${text.replace(/[^\w\s]/g, '\\$&')}`);
}

export async function goBack() {
  await act(async () => navigationRef.goBack());
}

export function currentScreen() {
  return navigationRef.getCurrentRoute()?.name;
}
