import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { readLine } from '../db/backupFile';
import { connect } from '../db/engine';
import { rotateKey } from '../db/rotateKey';
import { newKey, seal, unseal } from '../db/sealing';
import {
  openSite,
  runCommand,
  scratchFile,
  startServerProcess,
  startStandIn,
  TestMember,
  uploadStatement,
} from '../testing';

const SECRETS = /zanzibar|quillfeather|marmalade|87654/i;
const STATEMENT = `Date,Description,Amount
2026-11-14,ZANZIBAR TEAHOUSE,-876.54
2026-12-14,ZANZIBAR TEAHOUSE,-876.54`;

async function siteWithMember(database) {
  const site = await openSite(database);
  onTestFinished(site.close);
  const server = await site.serve();
  const member = await TestMember.signUp(server.url, {
    email: 'quillfeather@example.com',
    displayName: 'Quillfeather',
  });
  await uploadStatement(member, STATEMENT, { fileName: 'marmalade.csv' });
  const [{ id }] = (await member.sync()).transactions;
  const body = { userCategory: 'dining', alwaysForMerchant: true };
  await member.call('PATCH /transactions/:id', { params: { id }, body });
  return { site, server, member };
}

async function filesBeside({ file }) {
  const names = await readdir(dirname(file));
  return Promise.all(
    names.map((name) => readFile(join(dirname(file), name), 'latin1')),
  );
}

const readable = (row) =>
  Object.values(row)
    .map((value) => (Buffer.isBuffer(value) ? value.toString('latin1') : value))
    .join(' ');

test('no name, merchant or amount is readable in the tables, a backup or the log', async () => {
  const { site, server, member } = await siteWithMember();
  expect(JSON.stringify(await member.sync())).toMatch(SECRETS);

  const db = await connect(site.location);
  for (const table of (await db.introspection.getTables()).map(
    ({ name }) => name,
  )) {
    const rows = await db.selectFrom(table).selectAll().execute();
    expect(rows.map(readable).join()).not.toMatch(SECRETS);
  }
  await db.destroy();

  const backup = join(site.folder, 'backup');
  await runCommand(site.env, 'backup', backup);
  const lines = gunzipSync(await readFile(backup))
    .toString()
    .trim()
    .split('\n');
  expect(lines.length).toBeGreaterThan(5);
  expect(
    lines.map((line) => readable(readLine(line).row ?? {})).join(),
  ).not.toMatch(SECRETS);
  expect(server.output()).toBe(`Finance Habit is at ${server.url}\n`);
});

test('nor in the SQLite file or its journal', async () => {
  const { site } = await siteWithMember(scratchFile());
  const files = await filesBeside(site.location);
  expect(files.join()).toContain('$argon2id$');
  expect(files.join()).not.toMatch(SECRETS);
});

test('a deleted account is gone from the SQLite file and its journal', async () => {
  const { site, member } = await siteWithMember(scratchFile());
  const { id } = await member.call('GET /me');
  expect((await filesBeside(site.location)).join()).toContain(id);
  await member.call('DELETE /me', { body: { password: member.password } });
  expect((await filesBeside(site.location)).join().includes(id)).toBe(false);
});

test('an emptied database file is refused by name', async () => {
  const site = await openSite(scratchFile());
  onTestFinished(site.close);
  await writeFile(site.location.file, '');
  await expect(site.serve()).rejects.toThrow('is empty (0 bytes)');
  expect((await stat(site.location.file)).size).toBe(0);
});

test('the first run makes a private key, and without it nothing starts or changes', async () => {
  const site = await openSite(scratchFile());
  onTestFinished(site.close);
  const env = { ...site.env, SERVER_KEY: '' };
  await (await startServerProcess(env)).stop();
  const keyFile = join(env.DATA_DIR, 'server.key');
  expect((await stat(keyFile)).mode & 0o777).toBe(0o600);
  const before = await readFile(site.location.file);

  await writeFile(keyFile, newKey().toString('base64'));
  await expect(startServerProcess(env)).rejects.toThrow(
    'not the one that sealed',
  );
  await rm(keyFile);
  await expect(startServerProcess(env)).rejects.toThrow('key is missing');
  expect(existsSync(keyFile)).toBe(false);
  expect(before.equals(await readFile(site.location.file))).toBe(true);
});

test("a newer release's database is refused untouched", async () => {
  const { site, server } = await siteWithMember(scratchFile());
  await server.stop();
  const db = await connect(site.location);
  await sql`insert into kysely_migration values ('999-future', '2030-01-01')`.execute(
    db,
  );
  await db.destroy();
  const before = await filesBeside(site.location);
  await expect(site.serve()).rejects.toThrow('written by a newer release');
  expect((await filesBeside(site.location)).join() === before.join()).toBe(
    true,
  );
});

test('after rotation only the new key opens the data, and nobody is signed out', async () => {
  const { site, server, member } = await siteWithMember();
  const { tokens } = member;
  const keyFile = join(site.folder, 'new.key');
  expect((await runCommand(site.env, 'rotate-key', keyFile)).stderr).toContain(
    'Stop every server',
  );
  expect(existsSync(keyFile)).toBe(false);
  await server.stop();
  expect((await runCommand(site.env, 'rotate-key', keyFile)).status).toBe(0);
  await expect(site.serve()).rejects.toThrow('not the one that sealed');
  site.env.SERVER_KEY = await readFile(keyFile, 'utf8');
  member.url = (await site.serve()).url;
  expect((await member.sync()).transactions).toHaveLength(2);
  expect(member.tokens).toBe(tokens);
});

test('a server that missed a rotation makes no account', async () => {
  const standIn = await startStandIn({ log: undefined });
  onTestFinished(standIn.close);
  const { db, serverKey } = standIn.services.vault;
  await rotateKey(db, serverKey, newKey());
  await expect(standIn.signUp()).rejects.toMatchObject({ status: 500 });
  expect(await db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('an account left under an earlier key survives a rotation, and returns with that key', async () => {
  const standIn = await startStandIn();
  onTestFinished(standIn.close);
  const { db, serverKey } = standIn.services.vault;
  await standIn.signUp();
  const user = () => db.selectFrom('users').selectAll().executeTakeFirst();
  const { id, wrapped_key } = await user();
  const own = unseal(serverKey, wrapped_key, id);
  const [earlier, later] = [newKey(), newKey()];
  await db
    .updateTable('users')
    .set({ wrapped_key: seal(earlier, own, id) })
    .execute();
  expect(await rotateKey(db, serverKey, later)).toBe(1);
  expect(await rotateKey(db, later, earlier)).toBe(0);
  expect(unseal(earlier, (await user()).wrapped_key, id)).toEqual(own);
});
