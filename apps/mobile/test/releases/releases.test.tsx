import { syncedLists, syncedViews } from '@finance-habit/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TABS } from '@/navigation/Tabs';
import { getState } from '@/store';
import {
  goTo,
  openApp,
  openTab,
  restartApp,
  serverTools,
  setAirplaneMode,
  setPhoneTime,
  startServer,
} from '../harness';
import {
  DATABASE,
  factsOf,
  FIXTURES,
  ownFacts,
  readRelease,
  storageAt,
} from './release';

const DAY_MS = 86_400_000;
const REPORTS = [
  'GET /analysis',
  'GET /cashflow',
  'GET /compass',
  'GET /export.csv',
  'GET /goals/outlook',
  'GET /scenarios/basis',
] as const;

const scratch = mkdtempSync(join(tmpdir(), 'finance-habit-'));
afterAll(() => rmSync(scratch, { recursive: true }));

describe.each(readdirSync(FIXTURES))('what release %s wrote', (version) => {
  const release = readRelease(join(FIXTURES, version));

  async function openDatabase() {
    const file = join(mkdtempSync(join(scratch, version)), DATABASE);
    copyFileSync(join(FIXTURES, version, DATABASE), file);
    const server = await startServer({
      now: release.now,
      storage: storageAt(file),
    });
    const { TestMember } = await serverTools();
    const members = release.members.map(
      ({ email, password }) => new TestMember(server.url, email, password),
    );
    return { server, members };
  }

  test('the database opens with every record, report and friendship', async () => {
    const { members } = await openDatabase();
    for (const [index, member] of members.entries()) {
      expect(factsOf(await member.sync())).toMatchObject(
        ownFacts(release.members[index].facts, release.now),
      );
      for (const route of REPORTS) await member.call(route);
      expect(await member.call('GET /friends/comparisons')).toMatchObject({
        comparisons: [{ similarity: expect.any(Number) }],
      });
    }
  });

  test('the database takes an edit, and closes days into a new month', async () => {
    const { server, members } = await openDatabase();
    const [member, friend] = members;
    const before = await member.sync();
    const params = { id: release.queuedRowId };
    const body = { userCategory: 'giving' } as const;
    await member.call('PATCH /transactions/:id', { params, body });

    const later = new Date(Date.parse(release.now) + 20 * DAY_MS).toISOString();
    server.setNow(later);
    const after = await member.sync();
    const today = later.slice(0, 10);
    expect(after.compass.date).toBe(today);
    expect((await friend.sync()).user.today).toBe(today);
    expect(after.transactions.find(({ id }) => id === params.id)).toMatchObject(
      body,
    );
    for (const name of ['goals', 'habits', 'achievements']) {
      const ids = (held) => held[name].map(({ id }) => id);
      expect(ids(after)).toEqual(expect.arrayContaining(ids(before)));
    }
  });

  test('the phone opens offline with everything, then sends its queued edit', async () => {
    const { members } = await openDatabase();
    await AsyncStorage.multiSet(release.disk);
    for (const [key, secret] of release.keychain) {
      await SecureStore.setItemAsync(key, secret);
    }
    setPhoneTime(release.phoneTime);
    setAirplaneMode(true);
    await openApp();

    await screen.findByText(/1 change waiting/);
    const { lists, views } = getState().confirmed;
    expect(factsOf({ ...lists, ...views })).toMatchObject(
      release.members[0].facts,
    );
    const { records } = getState();
    for (const [name, schema] of Object.entries(syncedLists)) {
      for (const record of records.lists[name] ?? []) schema.parse(record);
    }
    for (const [name, schema] of Object.entries(syncedViews)) {
      schema.nullish().parse(records.views[name]);
    }

    for (const { name } of TABS) await openTab(name);
    const first = (list: string) => ({ id: lists[list][0].id });
    for (const route of [
      ...'Compass Goals Habits Achievements Planning Score LinkAccounts Notifications'
        .split(' ')
        .map((name) => [name]),
      ['Goal', first('goals')],
      ['Insight', first('insights')],
      ['Transaction', first('transactions')],
      ['Achievement', { code: lists.achievements[0].code }],
    ]) {
      await goTo(...route);
      expect(screen.getAllByText(/1 change waiting/)).not.toEqual([]);
    }
    await restartApp();
    expect(getState().records).toEqual(records);

    setAirplaneMode(false);
    await waitFor(() => expect(getState().outbox).toEqual([]));
    const { transactions, compass } = await members[0].sync();
    const row = transactions.find(({ id }) => id === release.queuedRowId);
    expect(row.excluded).toBe(true);
    expect(getState().records.views.compass).toEqual(compass);
  });
});
