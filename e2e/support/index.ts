import {
  startStandIn,
  type StandInOptions,
} from '@finance-habit/server/testing';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { DEVICE, launchChromium, tap } from './browser';
import { settled } from './navigation';

export * from './browser';

export const PASSWORD = 'copper kettle at noon';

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
  const context = await browser.newContext({ ...DEVICE, ...device });
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error));
  if (!celebrations) {
    await page.addLocatorHandler(page.getByTestId('celebration'), async () => {
      // A tap on a sheet that is still sliding in can miss.
      await settled(page);
      await tap(page, /^(Not now|Ahora no)$/);
    });
  }
  await page.goto(server.url);
  return { server, context, page };
}

/** Two taps, from Welcome to Link Accounts. Returns the recovery code. */
export async function signUp(page: Page, email = 'member@example.com') {
  await page.getByLabel('Your name').fill('Member');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tap(page, 'Create account');
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await tap(page, 'I’ve saved it');
  return recoveryCode;
}
