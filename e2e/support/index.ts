import {
  startStandIn,
  type StandInOptions,
  type TestMember,
} from '@finance-habit/server/testing';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

export const PHONE = { width: 390, height: 844 };
export const PASSWORD = 'copper kettle at noon';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => BROWSERS.map((name) => join(folder, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('Install Chromium: it is not on PATH.');
  // Playwright lets every popup through, which no member's browser does.
  const ignoreDefaultArgs = ['--disable-popup-blocking'];
  return chromium.launch({ executablePath, ignoreDefaultArgs });
}

/** A stand-in serving the web build, and a phone-sized page on Welcome. An uncaught error in the page fails the test. */
export async function startJourney(
  options: StandInOptions = {},
  device: BrowserContextOptions = {},
  { celebrations = false } = {},
) {
  const server = await startStandIn({ web: true, ...options });
  const browser = await launchChromium();
  const errors: Error[] = [];
  onTestFinished(async () => {
    await browser.close();
    await server.close();
    expect(errors).toEqual([]);
  });
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    ...device,
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error));
  if (!celebrations) {
    await page.addLocatorHandler(page.getByTestId('celebration'), () =>
      tap(page, /^(Not now|Ahora no)$/),
    );
  }
  await page.goto(server.url);
  return { server, context, page };
}

/** Taps the button with this name in the topmost screen or sheet. */
export function tap(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByTestId(`tab-${name}`).click();
}

/** Waits until this text can be seen. */
export function see(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Two taps, from Welcome to Link Accounts. Returns the recovery code. */
export async function signUp(page: Page, email = 'member@example.com') {
  await page.getByLabel('Your name').fill('Member');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tap(page, 'Create account');
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await tap(page, "I've saved it");
  return recoveryCode;
}

/** From Welcome to Home. */
export async function signIn(
  page: Page,
  member: Pick<TestMember, 'email' | 'password'>,
) {
  await page.getByRole('radio', { name: 'I have an account' }).click();
  await page.getByLabel('Email').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await tap(page, 'Sign in');
  await page.getByTestId('tab-Home').waitFor();
}
