import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getState, listOf } from '@/store';
import {
  closeApp,
  currentScreen,
  goTo,
  openApp,
  setAirplaneMode,
  settle,
  startServer,
  tap,
} from '../../../test/harness';
import { eachMonth, openOnTrial } from '../../../test/harness/premiumMember';
import { openWithSmallLedger } from '../../../test/harness/smallLedger';

const HEADING = 'See further with Premium';
const DAY_MS = 86_400_000;
const tierOf = async (member) => (await member.sync()).user.tier;

it('opens what the member asked for once the trial starts, and says when it ends', async () => {
  await openWithSmallLedger();
  await tap('Analysis');
  await screen.findByText(HEADING);
  await tap('Start 14-day free trial');
  expect(await screen.findByLabelText('Spent: $310.50')).toBeOnTheScreen();
  expect(screen.getByText(/^Your trial ends Jun 29/)).toBeOnTheScreen();
});

it('changes nothing when a purchase is cancelled, fails or has nothing to restore', async () => {
  const { server, member } = await openWithSmallLedger();
  await goTo('Paywall');
  await tap('Restore purchases');
  await screen.findByText('No purchase was found to restore.');

  await tap('Get Premium');
  await tap('Cancel');
  expect(server.requests).not.toContain('POST /billing/purchase');

  server.inject({ route: 'POST /billing/purchase', status: 503 });
  await tap('Get Premium');
  await tap('Turn on Premium');
  await screen.findByText(/try again/i);
  expect(await tierOf(member)).toBe('free');
  expect(currentScreen()).toBe('Paywall');
});

it('offers only the trial where the server accepts no local purchase', async () => {
  const server = await startServer({ localBilling: false });
  await openApp(await server.signUp());
  await goTo('Paywall');
  await screen.findByText('Premium cannot be bought on this server.');
  expect(screen.queryByText('Get Premium')).toBeNull();
  await tap('Start 14-day free trial');
  await waitFor(() => expect(currentScreen()).toBe('Home'));
});

it('hides premium records when the trial ends offline, keeps badges, and returns them on upgrade', async () => {
  const { server } = await openOnTrial(
    '2026-03-20',
    eachMonth(['12'], 'SPOTIFY USA', '9.99'),
  );
  const earned = () =>
    listOf(getState(), 'achievements')
      .filter(({ unlockedAt }) => unlockedAt)
      .map(({ code }) => code);
  const onDevice = async () =>
    JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
  const premiumData = /stillToCome|weeklyAmount|cadenceDays/;
  await tap('What-if');
  await tap('Save scenario');
  await screen.findByText('Scenario saved');
  await waitFor(async () => expect(await onDevice()).toMatch(premiumData));
  const badges = earned();
  expect(badges).not.toEqual([]);

  setAirplaneMode(true);
  closeApp();
  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 15 * DAY_MS);
  server.setNow('2026-04-04T12:00:00Z');
  await openApp();
  await tap('What-if');
  await screen.findByText(/^Your trial has ended/);
  expect(await onDevice()).not.toMatch(premiumData);
  expect(earned()).toEqual(badges);

  setAirplaneMode(false);
  await tap('Get Premium');
  await tap('Turn on Premium');
  await screen.findByText('Subscriptions: 20% less');
  await settle();
  expect(earned()).toEqual(expect.arrayContaining(badges));
});
