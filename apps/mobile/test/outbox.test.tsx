import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getState, queueEdit } from '@/store';
import {
  currentScreen,
  goBack,
  goTo,
  openTab,
  restartApp,
  setAirplaneMode,
  settle,
  tap,
  type,
} from './harness';
import { openTransaction, openWithSmallLedger } from './harness/smallLedger';

const PATCH = 'PATCH /transactions/:id';
const excludeSwitch = () => screen.getByRole('switch', { name: 'Exclude' });
const outboxEmptied = () =>
  waitFor(() => expect(getState().outbox).toEqual([]));

test('offline edits show at once, survive a restart and are replayed in order', async () => {
  const { onServer } = await openWithSmallLedger();
  setAirplaneMode(true);
  await openTransaction('Safeway');
  for (const category of ['Dining', 'Travel']) {
    await tap(/^Category/);
    await tap(category);
  }
  await tap('Exclude');
  await settle();

  await restartApp();
  await screen.findByText(/3 changes waiting/);
  await screen.findByLabelText(/^Safeway.*Travel.*Excluded/);
  expect(await onServer('safeway')).toMatchObject([{ excluded: false }]);

  setAirplaneMode(false);
  await outboxEmptied();
  await screen.findByLabelText('Spent: $214.50');
  expect(await onServer('safeway')).toMatchObject([
    { userCategory: 'travel', excluded: true },
  ]);
});

test('an edit stays on screen while a slow sync brings older data', async () => {
  const { server, onServer } = await openWithSmallLedger();
  await openTransaction('Safeway');
  server.inject({ route: 'GET /sync', delayMs: 300 });
  server.inject({ route: PATCH, delayMs: 300 });
  const settled = settle();
  await tap('Exclude');

  await waitFor(() => expect(server.requests).toContain(PATCH));
  expect(excludeSwitch()).toBeChecked();
  await settled;
  expect(excludeSwitch()).toBeChecked();
  expect(await onServer('safeway')).toMatchObject([{ excluded: true }]);
});

test.each([{ status: 503 }, { drop: 'request' }] as const)(
  'an edit is sent again by itself after %j',
  async (fault) => {
    const { server, onServer } = await openWithSmallLedger();
    server.inject({ route: PATCH, ...fault });
    await openTransaction('Safeway');
    await tap('Exclude');

    await outboxEmptied();
    expect(server.requests.filter((key) => key === PATCH)).toHaveLength(2);
    expect(await onServer('safeway')).toMatchObject([{ excluded: true }]);
  },
);

test('an edit whose answer was lost is not applied twice', async () => {
  const { server, member, onServer } = await openWithSmallLedger();
  const [{ id }] = await onServer('safeway');
  server.inject({ route: PATCH, drop: 'reply' });
  await openTransaction('Safeway');
  await tap('Exclude');
  await waitFor(() => expect(getState().syncError).not.toBeNull());
  setAirplaneMode(true);
  await member.call(PATCH, { params: { id }, body: { excluded: false } });

  setAirplaneMode(false);
  await outboxEmptied();
  expect(excludeSwitch()).not.toBeChecked();
});

test('a refused edit is dropped visibly, and the next still goes', async () => {
  const { onServer } = await openWithSmallLedger();
  setAirplaneMode(true);
  queueEdit(PATCH, { params: { id: 'gone' }, body: { excluded: true } });
  await openTransaction('Safeway');
  await tap('Exclude');
  setAirplaneMode(false);

  await screen.findByText('A change wasn’t saved');
  await outboxEmptied();
  expect(await onServer('safeway')).toMatchObject([{ excluded: true }]);

  await restartApp();
  await screen.findByText('A change wasn’t saved');
});

test('a 403 undoes the edit and opens the paywall', async () => {
  const { server } = await openWithSmallLedger();
  await openTransaction('Safeway');
  server.inject({ route: PATCH, status: 403 });
  await tap('Exclude');

  await outboxEmptied();
  expect(currentScreen()).toBe('Paywall');
  await goBack();
  expect(excludeSwitch()).not.toBeChecked();
});

test('a form shows its refusal inline, and asks before losing what was typed', async () => {
  const { member } = await openWithSmallLedger();
  await goTo('DisplayName');
  await type('Display name', 'n'.repeat(61));
  await tap('Save');
  await screen.findByText(/60/);
  expect(getState().refusals).toEqual([]);

  await tap('Close');
  await tap('Keep editing');
  await type('Display name', 'Robin');
  await tap('Save');
  await waitFor(() =>
    expect(screen.queryByLabelText('Display name')).not.toBeOnTheScreen(),
  );
  expect((await member.sync()).user.displayName).toBe('Robin');
});

test('signing out warns about unsent edits, then leaves nothing on the device', async () => {
  await openWithSmallLedger();
  setAirplaneMode(true);
  await openTransaction('Safeway');
  await tap('Exclude');
  await openTab('Settings');
  await tap('Sign out');
  await screen.findByText('1 change hasn’t been sent');
  await tap('Discard and sign out');

  await screen.findByLabelText('Email');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']),
  );
});

/** Puts `write` in place of the disk's writes to the outbox. Returns a function that mends the disk. */
function troubleDisk(write: () => Promise<void>) {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const store = setItem.getMockImplementation();
  const mend = () => void setItem.mockImplementation(store);
  setItem.mockImplementation(async (key, value) => {
    if (key.startsWith('outbox:')) await write();
    return store(key, value);
  });
  return mend;
}

test('an edit shows, and its form closes, only once it is on the disk', async () => {
  await openWithSmallLedger();
  setAirplaneMode(true);
  await goTo('DisplayName');
  let finish;
  const mend = troubleDisk(() => new Promise((done) => (finish = done)));
  await type('Display name', 'Robin');
  await tap('Save');
  await waitFor(() => expect(finish).toBeDefined());
  mend();
  await settle();
  const shown = [getState().records.views.user.displayName, currentScreen()];
  finish();
  expect(shown).toEqual([expect.not.stringMatching('Robin'), 'DisplayName']);

  await waitFor(() => expect(currentScreen()).not.toBe('DisplayName'));
  await restartApp();
  expect(getState().records.views.user.displayName).toBe('Robin');
});

test('an edit that the disk refuses is flagged, and stored once there is room', async () => {
  await openWithSmallLedger();
  setAirplaneMode(true);
  await openTransaction('Safeway');
  const mend = troubleDisk(() => Promise.reject(new Error('disk is full')));
  await tap('Exclude');
  await screen.findAllByText('This device is out of space');
  await settle();
  mend();
  expect(excludeSwitch()).toBeChecked();

  await settle();
  expect(getState().isOutboxAtRisk).toBe(false);
  await restartApp();
  expect(getState().outbox).toHaveLength(1);
});
