import { screen } from '@testing-library/react-native';
import {
  goTo,
  openApp,
  settle,
  startServer,
  startingWith,
  tap,
} from '../harness';

it('shows the paywall for track 2, then opens the lesson on a trial that ends 14 days later', async () => {
  const server = await startServer({ now: '2026-06-10T12:00:00Z' });
  const member = await server.signUp();
  await openApp(member);
  await tap(/Games/);

  await tap(/Your cushion/);
  await screen.findByText('See further with Premium');
  expect(screen.queryByText('Question 1 of 5')).toBeNull();

  await tap('Start 14-day free trial');
  await screen.findByText('What is an emergency fund for?');
  expect((await member.sync()).user).toMatchObject({
    tier: 'trial',
    trialEndsAt: '2026-06-24T12:00:00.000Z',
  });
  await goTo('Paywall');
  expect(
    (await screen.findAllByText(/Your trial ends Jun 2[45]/)).length,
  ).toBeGreaterThan(0);
});

it('plays a free lesson with each answer explained, and saves the score', async () => {
  const member = await (await startServer()).signUp();
  await openApp(member);
  await goTo('Games');
  await tap(/Reading a price/);

  await tap('The 500 g bag');
  await screen.findByText('The answer is: The 1 kg bag');
  expect(screen.getByText(/works out at 4 a kilo/)).toBeOnTheScreen();
  for (const right of ['25%', '96', 'Paying for delivery', 'The 120 pair']) {
    await tap('Next question');
    await tap(startingWith(right));
    await screen.findByText('That’s right');
  }
  await tap('See your score');
  await screen.findByText('4 of 5');

  await settle();
  expect((await member.sync()).gameProgress).toMatchObject([
    { trackId: 'everyday', lessonId: 'prices', bestScore: 4 },
  ]);
});
