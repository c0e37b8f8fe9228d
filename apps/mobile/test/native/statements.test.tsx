import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import {
  currentScreen,
  goTo,
  openApp,
  openTab,
  serverTools,
  setAirplaneMode,
  setAppState,
  settle,
  startingWith,
  startServer,
  tap,
} from '../harness';
import {
  disk,
  getResolvedSharedPayloadsAsync,
  offered,
} from '../harness/phoneFiles';

const IS_IOS = Platform.OS === 'ios';
const LENT = IS_IOS ? 'file:///group/June.csv' : 'content://bank/files/7';
const OPENED = IS_IOS
  ? 'file:///app/Documents/Inbox/June%202026.csv'
  : 'content://mail/attachments/June%202026.csv';

let server;
let member;
let tools;
let week;

beforeEach(async () => {
  jest.clearAllMocks();
  disk.clear();
  server = await startServer({ now: '2026-06-15T12:00:00Z' });
  member = await server.signUp();
  tools = await serverTools();
  await tools.uploadStatement(
    member,
    tools.statementFor('2026-01-01', '2026-06-07'),
  );
  week = tools.statementFor('2026-06-05', '2026-06-14');
});

const uploadedNames = async () =>
  (await member.call('GET /uploads')).uploads.map(({ fileName }) => fileName);
const ownCopies = () =>
  [...disk.keys()].filter((uri) => /^file:\/\/\/(app|cache)/.test(uri));

function pick(name, text) {
  const uri = `file:///cache/DocumentPicker/${name}`;
  disk.set(uri, text);
  offered.picked.push({ uri, name });
}

function openAddress(url) {
  const { calls } = Linking.addEventListener.mock;
  return act(async () => calls.forEach(([, hear]) => hear({ url })));
}

async function expectRecapOf(fileName) {
  await screen.findByText('7 new transactions');
  expect(currentScreen()).toBe('Recap');
  expect(await uploadedNames()).toContain(fileName);
  expect(ownCopies()).toEqual([]);
}

// First, because an app hears once of the address that launched it.
test('a file opened with the app while it is closed ends in the recap', async () => {
  disk.set(OPENED, week);
  Linking.getInitialURL.mockResolvedValueOnce(OPENED);
  await openApp(member);
  await expectRecapOf('June 2026.csv');
  expect(disk.has(OPENED)).toBe(!IS_IOS);
});

test('the picker leads to the recap, which can be undone', async () => {
  await openApp(member);
  await goTo('Update');
  pick('week.csv', week);
  await tap('Choose a statement');
  await expectRecapOf('week.csv');

  await tap(/^Undo week/);
  await tap('Undo upload');
  await waitFor(() => expect(currentScreen()).toBe('Home'));
  expect(await uploadedNames()).toEqual(['statement.csv']);
});

test('a shared file is sent once, though the app hears of it twice', async () => {
  await openApp(member);
  disk.set(LENT, week);
  offered.shared = [{ value: LENT, name: 'June.csv' }];
  await Promise.all([
    openAddress('financehabit://expo-sharing'),
    setAppState('active'),
  ]);
  await expectRecapOf('June.csv');
  expect(
    server.requests.filter((key) => key === 'POST /statements'),
  ).toHaveLength(1);
});

test('a shared link is never fetched, and the app’s own files are never sent', async () => {
  await openApp(member);
  offered.shared = [{ value: 'https://bank.example/statement' }];
  await setAppState('active');
  await openAddress('file:///app/Library/database');
  await settle();
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  expect([currentScreen(), offered.shared]).toEqual(['Home', []]);
});

test('offline, a file is held and says so, and goes on reconnecting', async () => {
  await openApp(member);
  setAirplaneMode(true);
  disk.set(OPENED, week);
  await openAddress(OPENED);
  await screen.findByText('Linking needs a connection.');
  expect(screen.getByRole('button', { name: 'Add it' })).toBeDisabled();
  setAirplaneMode(false);
  await tap('Add it');
  await expectRecapOf('June 2026.csv');
});

test('a file that is no statement says why, and one that is known says so', async () => {
  await openApp(member);
  await goTo('Update');
  pick('notes.txt', 'Buy milk');
  await tap('Choose a statement');
  await screen.findByText(/^notes\.txt: /);
  pick('old.csv', tools.statementFor('2026-05-01', '2026-06-07'));
  await tap('Choose another');
  await screen.findByText('Nothing new');
  expect(ownCopies()).toEqual([]);
});

test('a file that needs an answer opens the linking page on it', async () => {
  await openApp(member);
  await goTo('Update');
  pick('other.csv', tools.AMBIGUOUS_STATEMENT);
  await tap('Choose a statement');
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled());
  const page = new tools.LinkingPage(openBrowserAsync.mock.lastCall[0]);
  expect((await page.preview({})).text).toContain('03/04/2026');
  await tap('Discard other.csv');
  await settle();
  expect((await member.sync()).waitingStatements).toEqual([]);
});

test('a key from Settings brings a statement, whose recap waits on Home', async () => {
  await openApp(member);
  await openTab('Settings');
  await tap(startingWith('Upload keys'));
  await tap('Make a key');
  const key = (await screen.findByTestId('upload-key')).props.children;
  await tap('I’ve copied it');
  await tools.sendStatements(member, { 'week.csv': week }, key);
  await settle();
  await screen.findByText(/^Last used/);
  await tap(/^Revoke the key/);
  await tap('Revoke key');
  await waitFor(() => expect(screen.queryByText(/^Key ending/)).toBeNull());
  expect(
    (await tools.sendStatements(member, { 'a.csv': week }, key)).status,
  ).toBe(401);

  await openTab('Home');
  await tap('See what changed');
  await expectRecapOf('week.csv');
  await tap('Done');
  await waitFor(() =>
    expect(screen.queryAllByText('See what changed')).toHaveLength(0),
  );
});
