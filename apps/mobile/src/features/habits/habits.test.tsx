import { screen } from '@testing-library/react-native';
import {
  currentScreen,
  goTo,
  openApp,
  serverTools,
  setAirplaneMode,
  settle,
  startServer,
  tap,
  type,
} from '../../../test/harness';

async function openHabits() {
  const server = await startServer({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  await (await serverTools()).linkSandbox(member, 'drifting');
  await openApp(member);
  await goTo('Habits');
  const habits = async () => (await member.call('GET /habits')).habits;
  return { server, member, habits };
}

it('checks a custom rule inline, saves it, edits it and deletes it', async () => {
  const { habits } = await openHabits();
  await tap(/Your own rule/);
  await type('At most', 'lots');
  await tap('Start habit');
  await screen.findByText('Give the habit a name.');
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('lots')).toBeOnTheScreen();

  await type('Name', 'Small treats');
  await tap('Category: Choose');
  await tap('Dining');
  await tap('Amount');
  await type('At most', '12,50');
  await screen.findByText(/counts towards every streak badge/);
  await tap('Start habit');
  await screen.findByText('Dining: at most $12.50 a week');

  await tap('Edit Small treats');
  await type('At most', '20');
  await screen.findByText(/restarts the current streak/);
  await tap('Save');
  await screen.findByText('Dining: at most $20.00 a week');
  await settle();
  expect(await habits()).toMatchObject([{ limit: '20.00' }]);

  await tap('Edit Small treats');
  await tap('Delete habit');
  await tap('Delete');
  await settle();
  expect(currentScreen()).toBe('Habits');
  expect(await habits()).toEqual([]);
});

it('shows a habit made offline at once, and sends it on reconnecting', async () => {
  const { habits } = await openHabits();
  setAirplaneMode(true);
  await tap(/Brew at home/);
  await tap('Start habit');
  await screen.findByLabelText('Current streak: 0 weeks');
  expect(await habits()).toEqual([]);
  setAirplaneMode(false);
  await settle();
  expect(await habits()).toMatchObject([{ name: 'Brew at home', limit: '3' }]);
});

it('itemises the score, with the points that a streak adds', async () => {
  const { server, member } = await openHabits();
  await member.call('POST /habits', {
    body: {
      name: 'No fees',
      scope: 'category',
      scopeValue: 'taxes',
      limitType: 'count',
      limit: '0',
      period: 'day',
    },
  });
  server.setNow('2026-06-18T12:00:00Z');
  await settle();
  await goTo('Score');
  expect(
    await screen.findByRole('button', { name: /3 streak days/ }),
  ).toHaveTextContent(/\+30/);
});
