import { linkSandbox } from '@finance-habit/server/testing';
import { expect, test } from 'vitest';
import { openTab, see, signIn, startJourney, tap } from './support';

test('a goal brings a plan, which is started and followed up 28 days later', async () => {
  const { page, server } = await startJourney({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  await linkSandbox(member, 'drifting');
  await signIn(page, member);

  await openTab(page, 'Progress');
  await tap(page, /^(Set a|New) goal/);
  await page.getByRole('radio', { name: 'Spend less' }).click();
  await see(page, /You usually spend \$\d+ a month/);
  await page.getByLabel('Name').fill('Cook more');
  const suggested = await page.getByLabel('Monthly target').inputValue();
  await page.getByLabel('Monthly target').fill('9000');
  await tap(page, 'Set goal');
  await see(page, 'Choose a monthly level below what you usually spend.');
  await page.getByLabel('Monthly target').fill(suggested);
  await tap(page, 'Set goal');
  await tap(page, /^Cook more/);

  await see(page, 'Closes the gap');
  await tap(page, /^Change: Keep to/);
  await tap(page, /^Swap for another step/);
  await see(page, 'The plan has been redrawn');
  await tap(page, /^Start: Keep to/);
  await see(page, /^\$0 of \$\d+ used/);

  server.setNow('2026-07-12T12:00:00Z');
  const followUps = async () =>
    (await member.sync()).insights.filter(({ rule }) => rule === 'followUp');
  expect(await followUps()).toEqual([]);

  server.setNow('2026-07-15T12:00:00Z');
  await page.goto(server.url);
  await openTab(page, 'Insights');
  const card = page.getByTestId('insight-followUp').last();
  await card
    .getByText(/From June 16 to July 13 you spent .+ for Cook more/)
    .waitFor();
  const [followUp] = await followUps();
  await card.getByRole('button', { name: /^Why\?/ }).click();
  await see(page, new RegExp(`${followUp!.relatedTxIds.length} transactions`));
});
