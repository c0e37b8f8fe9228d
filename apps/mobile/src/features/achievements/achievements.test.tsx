import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  currentScreen,
  goTo,
  openApp,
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
  await screen.findByText(`Your history already earned ${achievements.length}`);
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  setAirplaneMode(true);
  await tap('Not now');
  await waitFor(() => expect(screen.queryByTestId('celebration')).toBeNull());
  await restartApp();
  await screen.findByText('Next badge');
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
  await tap('See your badges');
  await tap('Timeline');
  await tap(/^Fee free · 3 months/);
  await screen.findByText(/^As it stood when it was earned/);
  expect(screen.getAllByText('$0.00 in fees')).toHaveLength(3);

  await tap(/^Fee free · 12 months, Locked/);
  await screen.findByText(/^Decided .+ at the earliest$/);
  expect(screen.queryByText('Share')).toBeNull();
  await settle();
});
