import {
  unclearStatement,
  uploadStatement,
} from '@finance-habit/server/testing';
import { expect, test } from 'vitest';
import { see, signIn, startJourney, tap } from './support';

test('the check-up works offline, takes a double tap as one answer, and shows what changed', async () => {
  const { page, server, context } = await startJourney({
    now: '2026-06-15T12:00:00Z',
  });
  const member = await server.signUp();
  const statement = unclearStatement('2026-05-12,THISTLE MOTORS,-7000.00');
  await uploadStatement(member, statement, { currency: 'USD' });
  await signIn(page, member);
  await tap(page, 'Start the check-up');
  await see(page, 'Question 1 of 3');
  await context.setOffline(true);

  await see(page, '$3,000 in 3 payments');
  await tap(page, 'Saving or investing');
  await see(page, 'Question 2 of 3');
  await tap(page, 'A one-off');
  await see(page, 'Question 3 of 3');
  await tap(page, 'Go back');
  await see(page, 'Question 2 of 3');
  await page.getByRole('button', { name: 'Not sure' }).dblclick({ delay: 110 });
  await see(page, 'Question 3 of 3');
  await tap(page, 'Housing');
  await see(page, 'Your usual month is $4,246, not $5,246');
  await tap(page, 'No, that’s all');

  await context.setOffline(false);
  await expect
    .poll(async () => (await member.sync()).checkUp, { timeout: 20_000 })
    .toEqual({ isDue: false });
  expect((await member.sync()).merchantRules).toEqual([
    { id: 'quillonvest', in: 'investing', out: 'investing' },
    { id: 'zorvex', out: 'housing' },
  ]);
});
