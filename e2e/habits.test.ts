import { linkSandbox, skipCelebration } from '@finance-habit/server/testing';
import { it } from 'vitest';
import { see, signIn, startJourney, tap } from './support';

it('opens the week’s Move, and keeps a streak as days close', async () => {
  const { server, page } = await startJourney(
    { now: '2026-06-19T12:00:00Z' },
    { reducedMotion: 'reduce' },
  );
  const member = await server.signUp();
  await linkSandbox(member, 'drifting');
  await skipCelebration(member);
  await signIn(page, member);

  await tap(page, /^Move: Try a little less/);
  await see(page, /Spending \d+% less frees/);
  await tap(page, 'Back');

  await tap(page, /Start a habit/);
  await tap(page, /Cook at home/);
  await page.getByLabel('At most', { exact: true }).fill('9');
  await tap(page, 'Start habit');
  await see(page, 'Dining: at most 9 purchases a day');

  server.setNow('2026-06-22T08:00:00Z');
  await page.reload();
  await tap(page, /^Habit score/);
  await see(page, '3 streak days');
});
