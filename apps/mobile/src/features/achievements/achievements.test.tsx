import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  currentScreen,
  goTo,
  openApp,
  openTab,
  restartApp,
  serverTools,
  setAirplaneMode,
  settle,
  startServer,
  tap,
} from '../../../test/harness';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

async function aMember() {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  return server.signUp();
}

it('invites a member without accounts to link one', async () => {
  await openApp(await aMember());
  await goTo('Achievements');
  await screen.findByText('Your history may have earned some already');
  await tap('Link your first account');
  expect(currentScreen()).toBe('LinkAccounts');
});

it('celebrates a backfill once, even when dismissed offline', async () => {
  const member = await aMember();
  await (await serverTools()).linkSandbox(member, 'saver');
  const { achievements } = await member.sync();
  await openApp(member);
  await screen.findByText(`${achievements.length} badges already`);
  expect(screen.getByText(/^Your usual month is \$/)).toBeVisible();
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  setAirplaneMode(true);
  await tap('Not now');
  await waitFor(() => expect(screen.queryByTestId('celebration')).toBeNull());
  await restartApp();
  await openTab('Progress');
  await screen.findByText('Since you joined');
  expect(screen.queryByTestId('celebration')).toBeNull();

  setAirplaneMode(false);
  await settle();
  const after = (await member.sync()).achievements;
  expect(after.filter(({ celebrated }) => !celebrated)).toEqual([]);
});

it('opens the proof from the timeline, and a locked tier from there', async () => {
  const member = await aMember();
  await (await serverTools()).linkSandbox(member, 'saver');
  await openApp(member);
  await tap('See your progress');
  await tap('See all: Achievements');
  await tap('Timeline');
  await tap(/^Fee free · 3 months/);
  await screen.findByText(/^As it stood when it was earned/);
  expect(screen.getAllByText('$0.00 in fees')).toHaveLength(3);

  await tap(/^Fee free · 12 months, Locked/);
  await screen.findByText(/^It could be yours on /);
  expect(screen.queryByText('Share')).toBeNull();
  await settle();
});

it('holds the starting point back until the check-up is over', async () => {
  const member = await aMember();
  const { uploadStatement, statementFor } = await serverTools();
  await uploadStatement(member, statementFor('2026-01-01', '2026-06-14'));
  await openApp(member);
  await openTab('Progress');
  await screen.findByText('Finish the check-up');
  expect(screen.queryByTestId('celebration')).toBeNull();

  await member.call('PATCH /check-up', { body: { isDue: false } });
  await settle();
  await tap('See your progress');
  await tap(/^May made it 4 months on track in a row/);
  await screen.findByText(/^You spent \$1,6\d\d, against a usual month/);
  expect(currentScreen()).toBe('Milestone');
  await settle();
});
