import { expect, test } from 'vitest';
import {
  openTab,
  PASSWORD,
  see,
  signIn,
  signUp,
  startJourney,
  tap,
} from './support';

test('a new member signs up, uses the back button, reloads, signs out and returns', async () => {
  const { page } = await startJourney();
  const email = 'robin@example.com';
  expect(await signUp(page, email)).toMatch(/^\w{4}(-\w{4})+$/);
  await see(page, 'Start with your spending');

  await page.goBack();
  await see(page, 'See where you stand');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: email }).click();
  await page.getByLabel('Display name').fill('Robin');
  await page.goBack();
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await page.getByRole('button', { name: `Robin ${email}` }).waitFor();

  await page.reload();
  await tap(page, 'Sign out');
  await page.getByLabel('Email').waitFor();
  await page.waitForFunction(() => localStorage.length === 1);
  expect(await page.evaluate(() => localStorage.key(0))).toBe('preferences');

  await signIn(page, { email, password: PASSWORD });
  await see(page, 'See where you stand');
});
