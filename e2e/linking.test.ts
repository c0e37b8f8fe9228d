import { sampleStatement } from '@finance-habit/server/testing';
import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import {
  openTab,
  PASSWORD,
  see,
  signIn,
  signUp,
  startJourney,
  tap,
} from './support';

const NOW = '2026-06-15T12:00:00Z';

async function openSheet(page: Page, button: string) {
  const opened = page.waitForEvent('popup');
  await tap(page, button);
  return opened;
}

function csvFile(name: string, text: string) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function finish(sheet: Page, button: string | RegExp) {
  const closed = sheet.waitForEvent('close');
  // The page closes itself, sometimes before the click has reported back.
  await Promise.race([closed, tap(sheet, button).then(() => closed)]);
}

async function spentOnHome(page: Page) {
  await openTab(page, 'Home');
  const figure = page.getByRole('button', { name: /^Spent: / }).first();
  return Number((await figure.getAttribute('aria-label')).replace(/\D/g, ''));
}

test('from Welcome to a compass on the sandbox bank in six taps', async () => {
  const { page, context } = await startJourney(
    { now: NOW },
    {},
    { celebrations: true },
  );
  let taps = 0;
  await context.exposeFunction('countTap', () => taps++);
  await context.addInitScript(() =>
    addEventListener('pointerdown', () => window.countTap(), true),
  );
  await page.reload();

  await signUp(page);
  await finish(await openSheet(page, 'Link your first account'), /^Drifting/);
  await tap(page, /^Skip/);
  await page.getByTestId('celebration').waitFor();
  await tap(page, 'Not now');

  await see(page, /^Drifting$/);
  await see(page, /more than usual has gone on dining/);
  expect(taps).toBe(6);
});

test('an uploaded statement reaches the compass, takes edits, adds nothing twice and outlives a restart', async () => {
  const { page, server } = await startJourney({ now: NOW, onDisk: true });
  const rows = sampleStatement({ rows: 1200, seed: 4, lastDay: '2025-12-28' });
  const file = csvFile('everyday.csv', rows);
  await signUp(page);
  const sheet = await openSheet(page, 'Link your first account');
  await sheet.getByLabel('Upload a statement').setInputFiles(file);
  await see(sheet, '1,200 new, 0 already here');
  await sheet
    .getByLabel('Or another currency')
    .selectOption('GBP · British Pound');
  await see(sheet, /£/);
  await finish(sheet, 'Save 1,200 transactions');
  await tap(page, 'No, that’s all');
  await tap(page, /^Skip/);

  await see(page, 'As of December 28, 2025');
  const spent = await spentOnHome(page);
  await openTab(page, 'Transactions');
  await see(page, '1,200 transactions');
  await page.getByPlaceholder(/^Search/).fill('xfinity');
  await page
    .getByRole('button', { name: /Xfinity|Comcast/ })
    .first()
    .click();
  await page.getByRole('switch', { name: 'Exclude' }).click();
  await tap(page, 'Back');
  await expect.poll(() => spentOnHome(page)).toBe(spent - 6500);

  await openTab(page, 'Transactions');
  await page.getByPlaceholder(/^Search/).fill('geico');
  await page.getByRole('button', { name: /Geico/i }).first().click();
  await tap(page, /Category/);
  await page.getByRole('radio', { name: 'Transfer' }).click();
  await tap(page, 'Back');
  const edited = spent - 6500 - 11840;
  await expect.poll(() => spentOnHome(page)).toBe(edited);

  await server.restart();
  await tap(page, 'Manage: Accounts');
  const again = await openSheet(page, 'Link another account');
  await again.getByLabel('Upload a statement').setInputFiles(file);
  await see(again, '0 new, 1,200 already here');
  await finish(again, 'Done: nothing new to add');

  // With the device's copy gone, everything shown comes from the restarted server.
  await page.evaluate(() => localStorage.clear());
  await page.goto(server.url);
  await signIn(page, { email: 'member@example.com', password: PASSWORD });
  expect(await spentOnHome(page)).toBe(edited);
  await openTab(page, 'Transactions');
  await see(page, '1,200 transactions');
});

test('a file that names no currency is offered that of the browser’s region', async () => {
  const { page } = await startJourney({ now: NOW }, { locale: 'en-GB' });
  await signUp(page);
  const sheet = await openSheet(page, 'Link your first account');
  const rows = 'Date,Description,Amount\n2026-06-01,ALDER BAKERY,-4.50';
  await sheet
    .getByLabel('Upload a statement')
    .setInputFiles(csvFile('a.csv', rows));
  await see(sheet, '£4.50');
  await tap(sheet, 'Use GBP · British Pound');
  await finish(sheet, 'Save 1 transaction');
});

test('the page asks about an unclear date, and shows markup as text', async () => {
  const { page, server } = await startJourney({ now: NOW });
  const member = await server.signUp();
  await signIn(page, member);
  await tap(page, 'Link your first account');
  const sheet = await openSheet(page, 'Link your first account');
  const rows = 'Date,Description,Amount\n03/04/2026,<b>ALDER</b> BAKERY,-4.50';
  await sheet
    .getByLabel('Upload a statement')
    .setInputFiles(csvFile('a.csv', rows));
  await see(sheet, '<b>ALDER</b> BAKERY');
  await tap(sheet, /^3 April 2026/);
  await tap(sheet, 'Use USD · US Dollar');
  await see(sheet, 'Save 1 transaction');
  await sheet.getByRole('textbox', { name: 'Name' }).fill('Everyday');
  await finish(sheet, 'Save 1 transaction');
  expect(await member.sync()).toMatchObject({
    accounts: [{ name: 'Everyday' }],
    transactions: [{ date: '2026-04-03', amount: '4.50' }],
  });
});

test('a file that changes on disk after its preview is saved as it was shown', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'finance-habit-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'card.csv');
  await writeFile(
    path,
    'Date,Description,Amount\n2026-06-10,ALDER BAKERY,-4.50',
  );
  const { page } = await startJourney({ now: NOW });
  await signUp(page);
  const sheet = await openSheet(page, 'Link your first account');
  await sheet.getByLabel('Upload a statement').setInputFiles(path);
  await see(sheet, 'What kind of account is this?');
  await utimes(path, new Date(NOW), new Date(NOW));
  await tap(sheet, 'Credit card');
  await sheet.getByLabel('Account type').waitFor();
  await tap(sheet, /^Use USD/);
  await finish(sheet, 'Save 1 transaction');
  await see(page, 'No, that’s all');
});
