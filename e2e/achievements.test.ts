import { linkSandbox } from '@finance-habit/server/testing';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { openTab, see, signIn, startJourney, tap } from './support';

test('a long history is celebrated once, and each badge shows its proof', async () => {
  const { server, page } = await startJourney(
    { now: '2026-06-15T12:00:00Z' },
    { permissions: ['clipboard-read', 'clipboard-write'] },
    { celebrations: true },
  );
  const member = await server.signUp();
  await linkSandbox(member, 'saver');
  const { achievements } = await member.sync();
  await signIn(page, member);

  await see(page, `${achievements.length} badges already`);
  await tap(page, 'See your progress');
  await tap(page, 'See all: Achievements');
  await see(page, 'Within reach');
  await tap(page, /^Keeper · 5%, Earned/);
  await see(page, /% of income$/);

  await tap(page, 'Share');
  await tap(page, 'Copy as text');
  await see(page, 'Copied');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    'I earned “Keeper · 5%” in Finance Habit. Kept 5% of income over three months.',
  );
  const download = page.waitForEvent('download');
  await tap(page, 'Share picture');
  const picture = await readFile(await (await download).path());
  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect(picture.readUInt32BE(16)).toBe(1080);

  await page.goto(server.url);
  await openTab(page, 'Progress');
  await see(page, 'Since you joined');
  expect(await page.getByTestId('celebration').count()).toBe(0);
});

test('a locked badge says what is missing and leads there', async () => {
  const { server, page } = await startJourney({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  await linkSandbox(member, 'steady');
  await signIn(page, member);

  await openTab(page, 'Progress');
  await tap(page, 'See all: Achievements');
  await tap(page, 'Streak · 7 days, Locked');
  await see(page, 'Keep any habit for 7 days in a row.');
  await see(page, 'Start a habit to begin.');
  await tap(page, 'Open habits');
  await expect.poll(() => page.title()).toMatch(/^Habits/);
});
