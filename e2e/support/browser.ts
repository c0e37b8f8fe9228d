import type { TestMember } from '@finance-habit/server/testing';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Page } from 'playwright-core';

// The benchmark shares this file, so it imports nothing from the test runner.

export const PHONE = { width: 390, height: 844 };
export const DEVICE = { viewport: PHONE, locale: 'en-US', timezoneId: 'UTC' };

/** Both names lead to loopback, and neither is a secure context. */
export const HOME_HOST = 'nas.lan';
export const PUBLIC_HOST = 'money.example';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => BROWSERS.map((name) => join(folder, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('Install Chromium: it is not on PATH.');
  // Playwright lets every popup through, which no member's browser does.
  const ignoreDefaultArgs = ['--disable-popup-blocking'];
  const rules = [HOME_HOST, PUBLIC_HOST].map((host) => `MAP ${host} 127.0.0.1`);
  const args = ['--no-proxy-server', `--host-resolver-rules=${rules.join()}`];
  return chromium.launch({ executablePath, ignoreDefaultArgs, args });
}

/** Waits until the service worker holds the whole build. */
export function isInstalled(page: Page) {
  return page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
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
