import { samplePdf, sampleStatement } from '@finance-habit/server/testing';
import { test } from 'vitest';
import { see, signUp, startJourney, tap } from './support';

test('a locked PDF goes from its password to Home', async () => {
  const { page } = await startJourney({ now: '2026-06-15T12:00:00Z' });
  const rows = sampleStatement({ rows: 400, seed: 4, lastDay: '2026-06-14' });
  const buffer = await samplePdf(rows, 'harbour');
  await signUp(page);
  const opened = page.waitForEvent('popup');
  await tap(page, 'Link your first account');
  const sheet = await opened;
  await sheet
    .getByLabel('Upload a statement')
    .setInputFiles({ name: 'june.pdf', mimeType: 'application/pdf', buffer });

  const password = sheet.getByLabel('The PDF’s password');
  await password.fill('harbor');
  await tap(sheet, 'Open the PDF');
  await see(sheet, /^That password doesn’t open/);
  await password.fill('harbour');
  await password.press('Enter');
  await see(sheet, 'Adds up to the statement’s closing balance');
  const closed = sheet.waitForEvent('close');
  await Promise.race([
    closed,
    tap(sheet, 'Save 400 transactions').then(() => closed),
  ]);

  await tap(page, /^(Skip all|No, that’s all)/);
  await tap(page, /^Skip/);
  await page
    .getByRole('button', { name: /^Spent: \$[1-9]/ })
    .first()
    .waitFor();
});
