import { linkSandbox, skipCelebration } from '@finance-habit/server/testing';
import { expect, test } from 'vitest';
import { see, signIn, startJourney, tap } from './support';

test('a drifting member reads why, scrubs the month and looks back at a day', async () => {
  const { page, server } = await startJourney({ now: '2026-06-12T12:00:00Z' });
  const member = await server.signUp();
  await linkSandbox(member, 'drifting');
  await skipCelebration(member);
  await signIn(page, member);

  await tap(page, /^Spending compass\. .* dining\b/);
  await see(page, /^Dining: \d+% less$/);

  const chart = page.getByRole('slider', { name: 'The month, day by day' });
  const spoken = () => expect.poll(() => chart.getAttribute('aria-valuetext'));
  await chart.scrollIntoViewIfNeeded();
  const box = await chart.boundingBox();
  await page.mouse.move(box.x + box.width / 2, box.y + 80);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 2, box.y + 80, { steps: 5 });
  await page.mouse.up();
  await spoken().toMatch(/^Tue, Jun 30\. Likely: .* Likely range: /);
  await chart.press('ArrowLeft');
  await spoken().toMatch(/^Mon, Jun 29\./);

  await tap(page, /^June 3\. /);
  await see(page, 'Spent by Jun 3');
  await see(page, /× 3\/30 =/);
});
