import { sampleStatement } from '@finance-habit/server/testing';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { en } from '../apps/mobile/src/i18n/en';
import { es } from '../apps/mobile/src/i18n/es';
import { PHONE, startJourney, tap } from './support';
import { accessFaults, cutText, smallTargets } from './support/audit';
import { enlargeText } from './support/largeText';
import { goTo, registeredScreens, settled } from './support/navigation';
import { FIRST_DAY, seasonedMember } from './support/seasonedMember';
import { stopsFor } from './support/stops';

const SMALL_PHONE = { width: 320, height: 640 };

type Check = (page: Page, ownNames: string[]) => Promise<string[]>;

/** Runs `check` on every screen, the main sheets and the linking page. */
async function tour(
  language: 'en' | 'es',
  viewport: object,
  check: Check,
  { largeText = false } = {},
) {
  const text = { en, es }[language];
  const { server, context, page } = await startJourney(
    { now: FIRST_DAY },
    { viewport, locale: language, reducedMotion: 'reduce' },
    { celebrations: true },
  );
  if (largeText) await enlargeText(context);
  const hosts = new Set<string>();
  context.on('request', (request) => hosts.add(new URL(request.url()).origin));
  const member = await seasonedMember(server, language);
  const { transactions } = await member.sync();
  const ownNames = [...new Set(transactions.map((row) => row.merchantName))];
  const faults: string[] = [];
  const unvisited = new Set<string>();

  async function inspect(place: string, shown = page) {
    await settled(shown);
    const found = await check(shown, ownNames);
    faults.push(...found.map((fault) => `${place}: ${fault}`));
  }

  async function visit({ screen, params, sheets = [] }) {
    await goTo(page, screen, params);
    await inspect(screen);
    const crash = page.getByText(text.common.crash.body);
    expect(await crash.count(), `${screen} crashed`).toBe(0);
    unvisited.delete(screen);
    for (const opener of sheets) {
      await page
        .getByRole('button', { name: opener, exact: true })
        .or(page.getByRole('radio', { name: opener, exact: true }))
        .last()
        .click();
      await page.getByRole('dialog').waitFor();
      await inspect(`${screen}, ${opener}`);
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
  }

  await page.reload();
  await page.getByRole('radio').last().click();
  for (const screen of await registeredScreens(page)) {
    if (screen === 'Welcome') await inspect(screen);
    else await visit({ screen });
  }
  await tap(page, text.common.back);
  await page.getByLabel(text.welcome.email).fill(member.email);
  await page
    .getByLabel(text.welcome.password, { exact: true })
    .fill(member.password);
  await page.keyboard.press('Enter');
  await page.getByText(text.home.recent).waitFor();

  for (const screen of await registeredScreens(page)) unvisited.add(screen);
  expect(unvisited).toContain('Home');
  for (const stop of await stopsFor(member, text)) await visit(stop);

  await goTo(page, 'LinkAccounts');
  const opened = page.waitForEvent('popup');
  await tap(page, text.links.linkAnother);
  const linking = await opened;
  await linking.setViewportSize(viewport);
  await linking.waitForURL(/\/link/);
  await inspect('Linking page', linking);
  await linking.locator('input[type=file]').setInputFiles({
    name: 'everyday.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      sampleStatement({ rows: 60, seed: 4, lastDay: '2026-05-28' }),
    ),
  });
  await linking.locator('select').first().waitFor();
  await inspect('Upload preview', linking);

  expect.soft([...unvisited], 'screens missing from stops.ts').toEqual([]);
  expect.soft([...hosts]).toEqual([server.url]);
  expect(faults).toEqual([]);
}

test('every screen asks only our server, and is accessible in light and dark', () =>
  tour('en', PHONE, async (page) => {
    const faults = await accessFaults(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await settled(page);
    const dark = await accessFaults(page, ['color-contrast']);
    await page.emulateMedia({ colorScheme: 'light' });
    return [...faults, ...dark.map((fault) => `in dark, ${fault}`)];
  }));

test('in Spanish on a small phone, no text is cut and every control fits a thumb', () =>
  tour('es', SMALL_PHONE, async (page, ownNames) => [
    ...(await cutText(page, ownNames)),
    ...(await smallTargets(page)),
  ]));

test('at 200% text, no text is cut', () =>
  tour('es', PHONE, cutText, { largeText: true }));
