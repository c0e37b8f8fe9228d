import {
  sampleStatement,
  uploadStatement,
} from '@finance-habit/server/testing';
import { expect, test } from 'vitest';
import { openTab, see, signIn, startJourney } from './support';

test('a long list scrolls all the way to its oldest row', async () => {
  const { server, page } = await startJourney({ now: '2026-06-15T12:00:00Z' });
  const member = await server.signUp();
  const csv = sampleStatement({ rows: 900, seed: 1, lastDay: '2026-06-14' });
  const [header, ...rows] = csv.split(/\r?\n/);
  const oldest = `${rows[0].slice(0, 10)},ZEBRA ANTIQUES,-12.34,`;
  await uploadStatement(member, [header, oldest, ...rows].join('\n'));
  await signIn(page, member);
  await openTab(page, 'Transactions');
  await see(page, '901 transactions');

  const last = page.getByRole('button', { name: /^Zebra Antiques/ });
  expect(await last.count()).toBe(0);
  await page.mouse.move(200, 500);
  const afterAFlick = () =>
    page.mouse.wheel(0, 20_000).then(() => last.count());
  await expect.poll(afterAFlick, { timeout: 60_000 }).toBe(1);
});
