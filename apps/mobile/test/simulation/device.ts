import type { TestMember } from '@finance-habit/server/testing';
import { Disk } from './disk';
import type { Wire } from './wire';

// These keep no state, and loading them again at every launch would take most of a run.
for (const name of [
  'axios',
  'zustand',
  ...['calendar', 'habits', 'member', 'tiers'].map(
    (subject) => `@finance-habit/core/${subject}`,
  ),
]) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

/** Lets the apps do all that they can without the network or the clock. */
export function quiet() {
  return jest.advanceTimersByTimeAsync(1);
}

function loadApp() {
  return {
    store: jest.requireActual('@/store'),
    http: jest.requireActual('@/services/api/http').http,
    rows: jest.requireActual('@/features/transactions/edits'),
    habits: jest.requireActual('@/features/habits/edits'),
  };
}

/** One phone, running the app's own store, outbox, cache and client in a module registry of its own. */
export class Device {
  readonly disk = new Disk();
  app: ReturnType<typeof loadApp>;
  private readonly keychain = new Map<string, string>();
  private stop = () => undefined;
  private ids = 0;

  constructor(
    readonly name: string,
    private readonly wire: Wire,
  ) {}

  get state() {
    return this.app.store.getState();
  }

  list(name: string) {
    return this.app.store.listOf(this.state, name);
  }

  get nextId() {
    const text = this.name.slice(-4) + String(this.ids + 1).padStart(12, '0');
    return Buffer.from(text).toString('hex');
  }

  newId() {
    const id = this.nextId;
    this.ids++;
    return id;
  }

  /** Kills the app wherever it is, and opens it with only what is on the disk and in the keychain. */
  async launch() {
    this.kill();
    let isAlive = true;
    const whileAlive = <Calls extends object>(calls: Calls): Calls =>
      Object.fromEntries(
        Object.entries(calls).map(([name, work]) => [
          name,
          (...input) =>
            isAlive ? work(...input) : new Promise(() => undefined),
        ]),
      ) as Calls;

    const { keychain } = this;
    const natives = {
      'react-native': {
        Platform: { OS: 'ios' },
        AppState: { addEventListener: () => ({ remove: () => undefined }) },
      },
      '@react-native-async-storage/async-storage': whileAlive(
        this.disk.storage,
      ),
      'expo-crypto': {
        getRandomValues: () => Buffer.from(this.newId(), 'hex'),
      },
      'expo-secure-store': whileAlive({
        getItemAsync: async (key) => keychain.get(key) ?? null,
        setItemAsync: async (key, secret) => void keychain.set(key, secret),
        deleteItemAsync: async (key) => void keychain.delete(key),
      }),
    };
    jest.isolateModules(() => {
      for (const [name, standIn] of Object.entries(natives)) {
        jest.doMock(name, () => standIn);
      }
      this.app = loadApp();
    });
    const { adapter } = whileAlive({ adapter: this.wire.adapterFor(this) });
    this.app.http.defaults.adapter = adapter;
    const stopStore = this.app.store.startStore();
    this.stop = () => {
      isAlive = false;
      stopStore();
    };
    await quiet();
  }

  kill() {
    this.stop();
    this.disk.writesBeforeCrash = Infinity;
  }

  async signIn(member: TestMember) {
    await member.signIn();
    void this.app.store.beginSession(member.tokens);
    // The test's own calls must not use, and so confirm, the phone's tokens.
    member.tokens = { accessToken: '', refreshToken: '' };
    await quiet();
  }
}
