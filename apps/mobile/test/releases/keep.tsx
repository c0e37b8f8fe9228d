import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { markRow } from '@/features/transactions/edits';
import { getState } from '@/store';
import { version } from '../../../../package.json';
import {
  goTo,
  openApp,
  serverTools,
  setAirplaneMode,
  settle,
  startServer,
} from '../harness';
import { STARTED_AT, tryEveryFeature } from './everyFeature';
import { DATABASE, factsOf, FIXTURES, saveRelease, storageAt } from './release';

// Run by hand at each release, and under Jest because the app itself must write the cache.
test(`keeps a database and a device written by ${version}`, async () => {
  const scratch = mkdtempSync(join(tmpdir(), 'finance-habit-'));
  const file = join(scratch, DATABASE);
  const server = await startServer({
    now: STARTED_AT,
    storage: storageAt(file),
  });
  const { members, now } = await tryEveryFeature(await serverTools(), server);

  await openApp(members[0]);
  await goTo('Compass');
  await waitFor(() => expect(getState().reports).not.toEqual({}));
  await settle();
  setAirplaneMode(true);
  const synced = [await members[0].sync(), await members[1].sync()];
  const row = synced[0].transactions.find(({ pending }) => !pending);
  markRow(row.id, { excluded: true });
  await settle();

  // A feature that adds a list or a view must be added to `tryEveryFeature`.
  const unused = Object.keys(synced[0]).filter((name) =>
    synced.every((held) => [held[name] ?? []].flat().length === 0),
  );
  expect({ unused }).toEqual({ unused: [] });

  // Fails if it exists: what a release wrote is never replaced.
  const folder = join(FIXTURES, version);
  mkdirSync(folder);
  // Closing the database moves its log into the one file.
  await server.restart();
  copyFileSync(file, join(folder, DATABASE));
  saveRelease(folder, {
    now,
    phoneTime: Date.now(),
    members: members.map(({ email, password }, index) => ({
      email,
      password,
      facts: factsOf(synced[index]),
    })),
    disk: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    keychain: [...Reflect.get(SecureStore, 'keychain')],
    queuedRowId: row.id,
  });
  rmSync(scratch, { recursive: true });
});
