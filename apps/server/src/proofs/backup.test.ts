import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  linkSandbox,
  openSite,
  runCommand,
  scratchDatabase,
  scratchFile,
  TestMember,
} from '../testing';

let source;
let member;
let backup;
let before;

// On PostgreSQL runs, the source is still SQLite: that is how a site moves.
beforeAll(async () => {
  source = await openSite(scratchFile());
  member = await TestMember.signUp((await source.serve()).url);
  await linkSandbox(member, 'saver');
  before = await member.sync();
  backup = join(source.folder, 'backup');
  expect((await runCommand(source.env, 'backup', backup)).status).toBe(0);
});
afterAll(() => source.close());

async function emptySite(
  database = scratchDatabase(true),
  key = source.serverKey,
) {
  const site = await openSite(database, key);
  onTestFinished(site.close);
  return site;
}

async function restored(file, database) {
  const site = await emptySite(database);
  expect((await runCommand(site.env, 'restore', file)).stdout).toContain('1');
  return {
    site,
    device: new TestMember((await site.serve()).url, member.email),
  };
}

test('a backup taken while serving restores whole, and moves back again', async () => {
  const { site, device } = await restored(backup);
  const { transactions, accounts, achievements } = before;
  expect(await device.sync()).toMatchObject({
    transactions,
    accounts,
    achievements,
  });
  const page = await device.call('GET /sync', {
    query: { cursor: before.cursor },
  });
  expect(page.reset).toBe(true);

  const second = join(site.folder, 'backup');
  await runCommand(site.env, 'backup', second);
  const back = await restored(second, scratchFile());
  expect((await back.device.sync()).transactions).toEqual(transactions);
});

test('a backup never overwrites a file, and a restore never overwrites members', async () => {
  expect((await runCommand(source.env, 'backup', backup)).stderr).toContain(
    'already exists',
  );
  expect((await runCommand(source.env, 'restore', backup)).stderr).toContain(
    'already has members',
  );
});

test.each([
  [
    'ends early',
    (bytes) => bytes.subarray(0, bytes.length / 2),
    'Nothing was restored',
  ],
  [
    'lost its last lines',
    (bytes) =>
      gzipSync(
        gunzipSync(bytes).toString().split('\n').slice(0, -4).join('\n'),
      ),
    'cut short',
  ],
  [
    'is something else',
    () => gzipSync('{"a":1}\n'),
    'not a finance-habit backup',
  ],
])('a backup that %s restores nothing', async (_, damage, message) => {
  const site = await emptySite();
  const damaged = join(site.folder, 'damaged');
  await writeFile(damaged, damage(await readFile(backup)));
  expect(await runCommand(site.env, 'restore', damaged)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
  expect((await runCommand(site.env, 'restore', backup)).status).toBe(0);
});

test('the wrong key restores nothing', async () => {
  const site = await emptySite(undefined, Buffer.alloc(32));
  expect((await runCommand(site.env, 'restore', backup)).stderr).toContain(
    'not the one that sealed',
  );
});
