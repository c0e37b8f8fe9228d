import { linkSandbox } from '@finance-habit/server/testing';
import { expect, test } from 'vitest';
import { openTab, see, signIn, startJourney, tap } from './support';

test('with the server out of reach the app opens on its cache, and sends an edit on reconnecting', async () => {
  const { server, context, page } = await startJourney({
    now: '2026-06-15T12:00:00Z',
  });
  const member = await server.signUp();
  await linkSandbox(member, 'steady');
  const spent = async () => Number((await member.sync()).month?.spend);
  const before = await spent();
  await signIn(page, member);
  await page.waitForFunction(() => 'member:cache:head' in localStorage);

  // A phone has the app installed, so only its calls fail.
  await context.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await see(page, /Last updated Jun 15, 12:00/);
  const link = page.getByRole('button', { name: 'Link an account' });
  expect(await link.isDisabled()).toBe(true);

  await page.getByRole('button', { name: /^Spent: / }).click();
  await tap(page, /, −\$/);
  await page.getByRole('switch', { name: 'Exclude' }).click();
  await page.reload();
  await openTab(page, 'Transactions');
  // Dismissing the badge celebration may be waiting too.
  await see(page, /\d changes? waiting/);
  expect(await spent()).toBe(before);

  await context.setOffline(true);
  await context.unrouteAll();
  await context.setOffline(false);
  await expect.poll(spent, { timeout: 60_000 }).toBeLessThan(before);
  await page
    .getByText(/Last updated/)
    .last()
    .waitFor({ state: 'detached' });
});
