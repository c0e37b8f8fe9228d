import { linkSandbox, skipCelebration } from '@finance-habit/server/testing';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import {
  HOME_HOST,
  isInstalled,
  openTab,
  PUBLIC_HOST,
  see,
  signIn,
  startJourney,
  tap,
} from './support';

const NOW = '2026-06-15T12:00:00Z';

/** Chromium lets the old worker fall idle first, which can take half a minute. */
const HANDOVER = { timeout: 100_000 };

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const opened = await Promise.all(
      (await caches.keys()).map((name) => caches.open(name)),
    );
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app can be installed, keeps only its own files, and reopens with the server stopped', async () => {
  const { server, context, page } = await startJourney({ now: NOW });
  const member = await server.signUp();
  await linkSandbox(member, 'steady');
  await skipCelebration(member);
  await isInstalled(page);
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  // Every journey runs in a private window.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);
  expect((await devTools.send('Page.getAppManifest')).errors).toEqual([]);

  await signIn(page, member);
  await page.waitForFunction(() => 'member:cache:head' in localStorage);
  const built = readdirSync('dist/web', { recursive: true }).map(
    (name) => `/${name}`,
  );
  expect(built).toEqual(expect.arrayContaining(await cachedPaths(page)));

  await server.close();
  await devTools.send('Network.clearBrowserCache');
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(`${server.url}/?screen=Transactions`);
  await see(reopened, /Last updated Jun 15, 12:00/);
  await reopened.getByRole('button', { name: /, −\$/ }).first().waitFor();
});

/** Gives the build in `root` a main script of another name, which says which build it is. */
function publish(root: string, build: string) {
  const read = (name: string) => readFileSync(join('dist/web', name), 'utf8');
  const [script] = read('index.html').match(/\/_expo[^"]+\/index-\w+\.js/)!;
  const renamed = `/${build}.js`;
  rmSync(root, { recursive: true, force: true });
  cpSync('dist/web', root, {
    recursive: true,
    filter: (path) => !path.endsWith('.gz') && !path.endsWith(script),
  });
  writeFileSync(
    join(root, renamed),
    `globalThis.build = '${build}';${read(script)}`,
  );
  writeFileSync(
    join(root, 'index.html'),
    read('index.html').replace(script, renamed),
  );
  writeFileSync(
    join(root, 'service-worker.js'),
    read('service-worker.js')
      .replace(script, renamed)
      .replaceAll('revision:"', `revision:"${build}`),
  );
}

test('a new build is offered once it has arrived whole, and replaces the old one', async () => {
  const webRoot = mkdtempSync(join(tmpdir(), 'finance-habit-'));
  onTestFinished(() => rmSync(webRoot, { recursive: true }));
  publish(webRoot, 'first');
  const { page, context, server } = await startJourney({ webRoot });
  const running = (build: string) =>
    page.waitForFunction(
      (wanted) => globalThis.build === wanted,
      build,
      HANDOVER,
    );
  await isInstalled(page);

  publish(webRoot, 'broken');
  rmSync(join(webRoot, 'broken.js'));
  const outcome = await page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    await new Promise((settled) => (installing.onstatechange = settled));
    return installing.state;
  });
  expect(outcome).toBe('redundant');
  await page.reload();
  await running('first');

  publish(webRoot, 'second');
  await page.reload();
  await see(page, 'A new version is ready.');
  await running('first');
  await tap(page, 'Restart');
  await running('second');
  await see(page, 'Create account');
  await expect.poll(() => cachedPaths(page)).not.toContain('/first.js');

  publish(webRoot, 'third');
  await page.reload();
  await see(page, 'A new version is ready.');
  await page.reload();
  await see(page, 'A new version is ready.');
  await page.close();
  async function buildAtNextStart() {
    const reopened = await context.newPage();
    await reopened.goto(server.url);
    const build = await reopened.evaluate(() => globalThis.build);
    await reopened.close();
    return build;
  }
  await expect
    .poll(buildAtNextStart, { ...HANDOVER, interval: 2_000 })
    .toBe('third');
});

test('a goal is saved on a home network’s plain address, which a public name is refused', async () => {
  const { server, page } = await startJourney({ now: NOW });
  const member = await server.signUp();
  await linkSandbox(member, 'steady');
  await page.goto(server.url.replace('127.0.0.1', PUBLIC_HOST));
  await see(page, 'This address isn’t safe');

  await page.goto(server.url.replace('127.0.0.1', HOME_HOST));
  expect(await page.evaluate('isSecureContext')).toBe(false);
  await signIn(page, member);
  await openTab(page, 'Progress');
  await tap(page, /^(Set a|New) goal/);
  await page.getByRole('radio', { name: 'Spend less' }).click();
  await see(page, /You usually spend/);
  await page.getByLabel('Name').fill('Cook more');
  await tap(page, 'Set goal');
  await expect
    .poll(async () => (await member.sync()).goals)
    .toMatchObject([{ name: 'Cook more' }]);
});
