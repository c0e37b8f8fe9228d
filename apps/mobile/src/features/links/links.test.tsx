import { screen, waitFor } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import {
  currentScreen,
  goTo,
  openApp,
  serverTools,
  setAirplaneMode,
  startServer,
  tap,
  type,
} from '../../../test/harness';

jest.mock('expo-linking', () => ({
  createURL: (path) => `financehabit://${path}`,
}));

const MARCH = 'Date,Description,Amount\n2026-03-14,ALDER BAKERY,-4.50';
const JUNE = 'Date,Description,Amount\n2026-06-14,ALDER BAKERY,-6.00';

beforeEach(() => jest.clearAllMocks());

async function start() {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  return { server, member: await server.signUp(), ...(await serverTools()) };
}

function gone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Taps a button, and gives the linking page that it opened. */
async function openSheet(button) {
  await tap(button);
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled());
  const { LinkingPage } = await serverTools();
  return new LinkingPage(openBrowserAsync.mock.lastCall[0]);
}

test('in onboarding a finished link closes the sheet and leads on by itself', async () => {
  const { member } = await start();
  await openApp(member);
  await goTo('LinkAccounts', { onboarding: true });
  const page = await openSheet('Link your first account');
  const { html } = await page.sandbox('newcomer');
  await waitFor(() => expect(currentScreen()).toBe('FirstGoal'));
  if (Platform.OS === 'ios') expect(dismissBrowser).toHaveBeenCalled();
  else expect(html).toContain('Back to the app');
});

test('a sheet that is closed unfinished leaves the list empty', async () => {
  const { server, member } = await start();
  await openApp(member);
  await goTo('LinkAccounts');
  openBrowserAsync.mockResolvedValueOnce({ type: 'cancel' });
  await openSheet('Link your first account');
  await waitFor(() => expect(server.requests).toContain('GET /links'));
  expect(screen.getByText('Start with your spending')).toBeOnTheScreen();
  expect((await member.sync()).links).toEqual([]);
});

test('the re-login banner on Home goes once the member has signed in again', async () => {
  const { member, linkSandbox } = await start();
  await linkSandbox(member, 'newcomer', { behaviour: 'relogin' });
  await openApp(member);
  await screen.findByText('Sandbox Bank needs you to sign in again');
  await (await openSheet('Sign in again')).reconnect();
  await gone(/needs you to/);
});

test('stale data asks for a statement, whose upload can be undone', async () => {
  const { member, uploadStatement } = await start();
  await uploadStatement(member, MARCH, { name: 'Everyday' });
  await openApp(member);
  await screen.findByText('As of March 14. Update your data');
  await goTo('LinkAccounts');
  await (await openSheet(/^Add statement/)).save({ 'june.csv': JUNE });
  await waitFor(() => expect(currentScreen()).toBe('Recap'));

  await goTo('LinkAccounts');
  await screen.findByText('Through Jun 14 · 1 gap');
  await tap('Uploads: Everyday');
  await tap('Undo june.csv');
  await tap('Undo upload');
  await gone('june.csv');
  expect((await member.sync()).transactions).toHaveLength(1);
});

test('an account can be renamed and closed, and its link removed after a question', async () => {
  const { member, uploadStatement } = await start();
  await uploadStatement(member, MARCH, { name: 'Everyday' });
  await openApp(member);
  await goTo('LinkAccounts');
  await tap('Through Mar 14');
  await type('Name', 'Old account');
  await tap('Closed');
  await tap('Save');
  await waitFor(() => expect(currentScreen()).toBe('LinkAccounts'));
  expect((await member.sync()).accounts).toMatchObject([
    { name: 'Old account', closed: true },
  ]);

  await tap('Remove Everyday');
  expect((await member.sync()).links).toHaveLength(1);
  await tap('Remove link');
  await screen.findByText('Start with your spending');
  expect((await member.sync()).transactions).toEqual([]);
});

test('an account names its missing days, and its currency can be corrected', async () => {
  const { member, uploadStatement } = await start();
  await uploadStatement(member, MARCH, { name: 'Everyday' });
  const [{ id, itemId }] = (await member.sync()).accounts;
  await uploadStatement(member, JUNE, { linkId: itemId });
  await openApp(member);
  await goTo('LinkedAccount', { id });
  await tap(/^Mar 15.*Jun 13/);
  await tap(/^Currency/);
  await tap('EUR');
  await tap('Save');
  await waitFor(async () =>
    expect((await member.sync()).accounts).toMatchObject([
      { currency: 'EUR', coverage: [{ from: '2026-03-14', to: '2026-06-14' }] },
    ]),
  );
});

test('offline, nothing can be linked or removed', async () => {
  const { member, uploadStatement } = await start();
  await uploadStatement(member, MARCH, { name: 'Everyday' });
  await openApp(member);
  await goTo('LinkAccounts');
  setAirplaneMode(true);
  await screen.findByText('Linking needs a connection.');
  for (const name of [/^Link another/, /^Add statement:/, /^Remove Everyday/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
