import { linkSandbox, skipCelebration } from '@finance-habit/server/testing';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openTab, see, signIn, startJourney, tap } from './support';
import { goTo, settled } from './support/navigation';

const PATCH = 'PATCH /transactions/:id';

async function signedInTab() {
  const { server, context, page } = await startJourney({
    now: '2026-06-15T12:00:00Z',
  });
  const member = await server.signUp();
  await linkSandbox(member, 'steady');
  await skipCelebration(member);
  const { transactions } = await member.sync();
  await signIn(page, member);
  await page.waitForFunction(() => 'member:cache:head' in localStorage);
  return {
    member,
    context,
    first: page,
    rows: transactions.filter(({ date }) => date.startsWith('2026-04')),
    async newTab() {
      const tab = await context.newPage();
      await tab.goto(server.url);
      await tab.getByTestId('tab-Home').waitFor();
      return tab;
    },
    goOffline: () =>
      context.route('**/*', (route) =>
        route.request().resourceType() === 'xhr'
          ? route.abort()
          : route.continue(),
      ),
  };
}

async function returnTo(tab: Page) {
  await tap(tab, 'Use it here');
  await tab.locator('[data-testid=tab-Home], input').first().waitFor();
}

/** The server answers this tab's next such call at once, but the tab hears only on `release`. */
async function holdReply(tab: Page, url: string) {
  let hold;
  const isHeld = new Promise<() => Promise<void>>((done) => (hold = done));
  await tab.route(
    url,
    async (route) => {
      const response = await route.fetch();
      hold(() => route.fulfill({ response }));
    },
    { times: 1 },
  );
  return {
    isHeld,
    async release() {
      const deliver = await isHeld;
      await deliver();
      await settled(tab);
    },
  };
}

async function excludeSwitch(tab: Page, { id }: { id: string }) {
  await goTo(tab, 'Transaction', { id });
  return tab.getByRole('switch', { name: 'Exclude' });
}

async function exclude(tab: Page, row: { id: string }) {
  await (await excludeSwitch(tab, row)).click();
  await tab.getByRole('switch', { name: 'Exclude', checked: true }).waitFor();
}

test('offline edits made in two tabs all outlive closing both', async () => {
  const { member, context, first, rows, newTab, goOffline } =
    await signedInTab();
  await goOffline();
  await exclude(first, rows[0]);
  const second = await newTab();
  await exclude(second, rows[1]);
  await returnTo(first);
  await exclude(first, rows[2]);
  await first.close();
  await second.close();

  await context.unrouteAll();
  await newTab();
  const excluded = async () =>
    (await member.sync()).transactions.filter((row) => row.userAside).length;
  await expect.poll(excluded, { timeout: 60_000 }).toBe(3);
});

test('a tab that was behind leaves no old month in the cache', async () => {
  const { member, first, rows, newTab, goOffline } = await signedInTab();
  const change = (body: object) =>
    member.call(PATCH, { params: { id: rows[0].id }, body });
  await change({ userCategory: 'giving' });
  const late = await holdReply(first, '**/sync*');
  await first.evaluate(() => dispatchEvent(new Event('online')));
  await late.isHeld;
  await change({ excluded: true });
  const second = await newTab();
  await excludeSwitch(second, rows[0]);
  await second.getByRole('switch', { checked: true }).last().waitFor();
  await late.release();

  const synced = second.waitForResponse('**/sync*');
  await second.evaluate(() => dispatchEvent(new Event('online')));
  await synced;
  await settled(second);
  await goOffline();
  const cached = await excludeSwitch(await newTab(), rows[0]);
  expect(await cached.isChecked()).toBe(true);
});

test('a refresh answered late in one tab does not sign the other out', async () => {
  const { first, newTab } = await signedInTab();
  const late = await holdReply(first, '**/auth/refresh');
  await first.reload();
  await late.isHeld;
  const second = await newTab();
  async function reloadStatus() {
    const refreshed = second.waitForResponse('**/auth/refresh');
    await second.reload();
    return (await refreshed).status();
  }
  for (let rotations = 0; rotations < 2; rotations++) {
    const synced = second.waitForResponse('**/sync*');
    await reloadStatus();
    await synced;
  }
  await late.release();
  expect(await reloadStatus()).toBe(200);
});

test('signing out offline leaves nothing on show in another tab', async () => {
  const { first, newTab, goOffline } = await signedInTab();
  await goOffline();
  const second = await newTab();
  await openTab(second, 'Settings');
  await tap(second, 'Sign out');
  await see(second, 'Email');

  await returnTo(first);
  expect(await first.getByTestId('tab-Home').count()).toBe(0);
  await see(first, 'Email');
});
