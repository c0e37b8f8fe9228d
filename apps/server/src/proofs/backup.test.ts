import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { writeLine } from '../db/backupFile';
import { connect } from '../db/engine';
import {
  linkSandbox,
  openSite,
  runCommand,
  scratchDatabase,
  scratchFile,
  send,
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

test('a restore ends every sign-in, also those in a backup that lists them', async () => {
  const db = await connect(source.location);
  const row = await db.selectFrom('sessions').selectAll().executeTakeFirst();
  await db.destroy();
  const lines = gunzipSync(await readFile(backup))
    .toString()
    .split(/(?<=\n)/);
  const older = join(source.folder, 'older');
  await writeFile(
    older,
    gzipSync(
      lines.toSpliced(-1, 0, writeLine({ table: 'sessions', row })).join(''),
    ),
  );
  const { device } = await restored(older);
  const body = member.tokens;
  const refreshed = await send(device.url, 'POST /auth/refresh', { body });
  expect(refreshed.status).toBe(401);
  await device.signIn();
});

test('a restore under a running server is refused, and works once it stops', async () => {
  const site = await emptySite();
  const server = await site.serve();
  expect(await runCommand(site.env, 'restore', backup)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Stop every server'),
  });
  await server.stop();
  expect((await runCommand(site.env, 'restore', backup)).status).toBe(0);
});

test('a backup with a passphrase needs nothing else, whether or not the new site has a key', async () => {
  const BACKUP_PASSPHRASE = 'seven herons on the weir';
  const carrying = join(source.folder, 'carrying');
  await runCommand({ ...source.env, BACKUP_PASSPHRASE }, 'backup', carrying);
  expect(gunzipSync(await readFile(carrying)).toString()).not.toContain(
    source.env.SERVER_KEY,
  );
  for (const SERVER_KEY of ['', Buffer.alloc(32, 7).toString('base64')]) {
    const site = await emptySite();
    Object.assign(site.env, { SERVER_KEY, KEY_FILE: join(site.folder, 'key') });
    const restore = (passphrase) =>
      runCommand(
        { ...site.env, BACKUP_PASSPHRASE: passphrase },
        'restore',
        carrying,
      );
    expect((await restore('a guess')).stderr).toContain("backup's passphrase");
    expect((await restore(BACKUP_PASSPHRASE)).status).toBe(0);
    const device = new TestMember((await site.serve()).url, member.email);
    expect((await device.sync()).transactions).toEqual(before.transactions);
  }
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
