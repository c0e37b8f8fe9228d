import { linkSandbox, skipCelebration } from '@finance-habit/server/testing';
import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openTab, see, signIn, startJourney, tap } from './support';
import { settled } from './support/navigation';

const MOST_TABS = 120;

async function start() {
  const { server, page } = await startJourney(
    { now: '2026-06-15T12:00:00Z' },
    { reducedMotion: 'reduce' },
    { celebrations: true },
  );
  const member = await server.signUp();
  await linkSandbox(member, 'drifting');
  await skipCelebration(member);
  return { page, member };
}

const hasFocus = (control: Locator) =>
  control.evaluate((element) => element === document.activeElement);

async function tabTo(page: Page, control: Locator) {
  await control.waitFor();
  for (let tabs = 0; !(await hasFocus(control)); tabs++) {
    expect(tabs, `Tab never reaches ${control}`).toBeLessThan(MOST_TABS);
    await page.keyboard.press('Tab');
  }
}

/** Tabs to a control, checks that the focus shows, and presses it. */
async function press(page: Page, role: string, name: string | RegExp) {
  const control = page.getByRole(role, { name, exact: true }).last();
  await tabTo(page, control);
  const outline = await control.evaluate(
    (element) => getComputedStyle(element).outlineStyle,
  );
  expect(outline, `the focus on ${name}`).not.toBe('none');
  await page.keyboard.press(role === 'radio' ? 'Space' : 'Enter');
}

async function typeIn(page: Page, label: string, value: string) {
  await tabTo(page, page.getByRole('textbox', { name: label, exact: true }));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(value);
}

test('the keyboard alone signs in, changes tab, uses a sheet and saves a form', async () => {
  const { page, member } = await start();
  await press(page, 'radio', 'I have an account');
  await typeIn(page, 'Email', member.email);
  await typeIn(page, 'Password', member.password);
  await page.keyboard.press('Enter');

  await press(page, 'tab', 'Settings');
  await press(page, 'button', /^Language/);
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  await settled(page);
  for (let tabs = 0; tabs < 6; tabs++) await page.keyboard.press('Tab');
  expect(await sheet.locator(':focus').count()).toBe(1);
  await page.keyboard.press('Escape');
  await sheet.waitFor({ state: 'detached' });
  const opener = page.getByRole('button', { name: /^Language/ });
  await expect.poll(() => hasFocus(opener), { timeout: 30_000 }).toBe(true);

  await press(page, 'button', /^Member/);
  await typeIn(page, 'Display name', 'Alex');
  await press(page, 'button', 'Save');
  await expect
    .poll(async () => (await member.sync()).user.displayName, {
      timeout: 30_000,
    })
    .toBe('Alex');
});

test("the browser's back button retraces screens and tabs", async () => {
  const { page, member } = await start();
  await signIn(page, member);
  await openTab(page, 'Transactions');
  await page.waitForURL(/screen=Transactions$/);
  await tap(page, /, −\$/);
  await page.waitForURL(/screen=Transaction$/);
  await see(page, 'Exclude');

  await page.goBack();
  await page.getByPlaceholder(/^Search/).waitFor();
  await page.getByRole('switch').first().waitFor({ state: 'detached' });
  await page.goBack();
  await page
    .getByTestId('tab-Home')
    .and(page.locator('[aria-selected=true]'))
    .waitFor();
});
