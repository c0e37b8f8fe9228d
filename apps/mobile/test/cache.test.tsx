import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { afterPaint } from '@/services/frames';
import { getState, listOf, queueEdit } from '@/store';
import { withTransactions } from '@/store/records';
import { publish, saveRecords } from '@/store/slices/recordsSlice';
import { fetchReport } from '@/store/slices/reportsSlice';
import {
  closeApp,
  openApp,
  openTab,
  restartApp,
  serverTools,
  setAirplaneMode,
  setPhoneTime,
  settle,
  startServer,
} from './harness';
import { NOW, openWithSmallLedger } from './harness/smallLedger';

const rows = () => listOf(getState(), 'transactions');

async function everythingStored() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('');
}

test('a history of several pages syncs whole and comes back the same offline', async () => {
  const server = await startServer({ now: NOW });
  const member = await server.signUp();
  const { sampleStatement, uploadStatement } = await serverTools();
  const statement = { rows: 7000, seed: 1, lastDay: '2026-06-14' };
  await uploadStatement(member, sampleStatement(statement));
  await openApp(member);
  const synced = rows();
  expect(synced).toHaveLength(7000);

  setAirplaneMode(true);
  await restartApp();
  expect(JSON.stringify(rows().map(({ id, amount }) => id + amount))).toBe(
    JSON.stringify(synced.map(({ id, amount }) => id + amount)),
  );
  expect(rows()[6999]).toEqual(synced[6999]);
});

test('a damaged month is named offline, and fetched again online', async () => {
  await openWithSmallLedger();
  closeApp();
  await AsyncStorage.setItem('member:cache:2026-05', '{"fields":["id');
  setAirplaneMode(true);
  await openApp();
  await openTab('Transactions');
  await screen.findByText('7 transactions · May and earlier need a connection');

  setAirplaneMode(false);
  await screen.findByText('9 transactions');
});

test.each(['not JSON', 'null', '{"version":0}', '[1]'])(
  'the app starts when everything stored reads %s',
  async (damage) => {
    await openWithSmallLedger();
    closeApp();
    for (const key of await AsyncStorage.getAllKeys()) {
      await AsyncStorage.setItem(key, damage);
    }
    await openApp();
    await screen.findByLabelText('Spent: $310.50');
    expect(rows()).toHaveLength(9);
  },
);

test('a device with no room still shows what was synced', async () => {
  const { member, onServer } = await openWithSmallLedger();
  const [{ id }] = await onServer('safeway');
  const write = jest.mocked(AsyncStorage.setItem);
  const roomy = write.getMockImplementation();
  write.mockRejectedValue(new Error('Full'));
  const edit = { params: { id }, body: { excluded: true } };
  await member.call('PATCH /transactions/:id', edit);
  await settle();
  write.mockImplementation(roomy);

  expect(getState().syncError).toBeNull();
  await restartApp();
  await screen.findByLabelText('Spent: $214.50');
  expect(rows().find((row) => row.id === id).excluded).toBe(true);
});

describe('a queued edit is kept and sent', () => {
  async function queueOffline(beforeEdit = async () => undefined) {
    const { onServer } = await openWithSmallLedger();
    const [{ id }] = await onServer('safeway');
    setAirplaneMode(true);
    await settle();
    await beforeEdit();
    const edit = { params: { id }, body: { excluded: true } };
    queueEdit('PATCH /transactions/:id', edit);
    await settle();
    closeApp();
    return async function expectSent() {
      setAirplaneMode(false);
      await openApp();
      await screen.findByLabelText('Spent: $214.50');
    };
  }

  test.each([
    '{"version":1,',
    '{"rows":[7],"fields":null}',
    '{"memberId":"ID","value":[7],"version":1,"rest":{"confirmed":{"views":{"user":{}}}}}',
  ])('when the whole cache reads %s', async (damage) => {
    let memberId;
    const expectSent = await queueOffline(async () => {
      ({ memberId } = getState().session);
    });
    for (const key of await AsyncStorage.getAllKeys()) {
      if (!key.startsWith('member:')) continue;
      await AsyncStorage.setItem(key, damage.replace('ID', memberId));
    }
    await expectSent();
  });

  test("when there is room for it only in the cache's place", async () => {
    const write = jest.mocked(AsyncStorage.setItem);
    const roomy = write.getMockImplementation();
    const expectSent = await queueOffline(async () => {
      write.mockImplementation(async (key, value) => {
        if (/member:cache/.test(await everythingStored())) {
          throw new Error('Full');
        }
        return roomy(key, value);
      });
    });
    write.mockImplementation(roomy);
    await expectSent();
  });
});

test('the cache keeps the newest months within 4 MB', async () => {
  await openWithSmallLedger();
  setAirplaneMode(true);
  await settle();
  const [model] = rows();
  const many = Array.from({ length: 6000 }, (_, index) => ({
    ...model,
    id: `row-${index}`,
    date: `${2025 - Math.floor(index / 500)}-01-01`,
    description: String(index).padEnd(1000, 'x'),
  }));
  publish({ confirmed: withTransactions(getState().confirmed, many) });
  await saveRecords();

  expect((await everythingStored()).length).toBeLessThan(4_000_000);
  await restartApp();
  expect(rows().map(({ id }) => id)).toEqual(
    many.slice(0, 3000).map(({ id }) => id),
  );
  expect(getState().missingThrough).toBe('2019-01');
});

test('a trial that ends offline takes its records and reports off the device', async () => {
  await openWithSmallLedger();
  const { lists, views } = getState().confirmed;
  const trialEndsAt = '2026-06-16T12:00:00Z';
  publish({
    confirmed: {
      lists: { ...lists, extras: [{ id: 'paid-record', premium: true }] },
      views: { ...views, user: { ...views.user, tier: 'trial', trialEndsAt } },
    },
  });
  const report = {
    route: 'GET /transactions',
    query: { search: 'paid-report' },
  };
  await fetchReport(JSON.stringify(report), true);
  setAirplaneMode(true);
  await saveRecords();
  await afterPaint();
  await restartApp();
  expect(getState().isPremium).toBe(true);
  expect(await everythingStored()).toMatch(/paid-record/);
  expect(await everythingStored()).toMatch(/paid-report/);

  closeApp();
  setPhoneTime(Date.now() + 2 * 86_400_000);
  await openApp();

  expect(getState().isPremium).toBe(false);
  expect(getState().records.lists.extras).toEqual([]);
  expect(await everythingStored()).not.toMatch(/paid-re/);
  expect(rows()).toHaveLength(9);
});
