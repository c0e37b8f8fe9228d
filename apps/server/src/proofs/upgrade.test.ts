import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../db/engine';
import { restore } from '../db/restore';
import { startStandIn, uploadStatement } from '../testing';
import { TestMember } from '../testing/client';
import { scratchDatabase, scratchFile } from '../testing/databases';

// Release 0.1.0 wrote these files on this day, from invented statements and its sample bank.
// `shown.json` is what it then sent to each of the two members.
const FOLDER = fileURLToPath(new URL('release-0.1.0/', import.meta.url));
const NOW = '2027-01-06T18:00:00Z';
const KEY = Buffer.alloc(32, 1);

const unzipped = async (name) => gunzipSync(await readFile(FOLDER + name));
const shown = JSON.parse(String(await unzipped('shown.json.gz')));

async function dataFolder() {
  const database = await scratchFile();
  const file = await unzipped('finance-habit.sqlite.gz');
  await writeFile(database.location.file, file);
  return database;
}

async function backup() {
  const database = await scratchDatabase(true);
  const db = await connect(database.location);
  await restore(db, `${FOLDER}backup.gz`, async () => ({
    ofBackup: KEY,
    here: KEY,
  }));
  await db.destroy();
  return database;
}

async function serve({ location, drop }) {
  const keySource = { base64: KEY.toString('base64') };
  const server = await startStandIn({
    now: NOW,
    storage: { location, keySource },
  });
  onTestFinished(() => server.close().then(drop));
  return server;
}

async function signedIn(server, email) {
  const member = new TestMember(server.url, email);
  await member.signIn();
  return member;
}

const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

test.each([
  ['data folder', dataFolder],
  ['backup', backup],
])('a %s of release 0.1.0 opens whole, under the same ids', async (_, open) => {
  const server = await serve(await open());
  for (const [email, before] of Object.entries(shown)) {
    const member = await signedIn(server, email);
    const now = await member.sync();
    const { achievements, series, ...lists } = before;
    // A purchase that was refunded in full is now set aside by itself.
    const transactions = now.transactions.map((row) => ({
      ...row,
      excluded: row.excluded && row.excludedAs !== 'returned',
    }));
    for (const [name, records] of Object.entries(lists)) {
      expect(byId({ ...now, transactions }[name]), name).toMatchObject(
        byId(records),
      );
    }
    for (const [name, records] of Object.entries({ achievements, series })) {
      const kept = records.map((record) => expect.objectContaining(record));
      expect(now[name], name).toEqual(expect.arrayContaining(kept));
    }
    expect(now.merchantRules).toEqual([
      { id: before.habits[0].scopeValue, out: 'shopping' },
    ]);

    await server.restart();
    expect(await member.sync()).toEqual(now);
  }
});

test('its uploads can be undone and made again, and its feed goes on', async () => {
  const server = await serve(await dataFolder());
  const member = await signedIn(server, 'statements@example.com');
  const { uploads, transactions } = await member.sync();
  const grill = transactions.find((row) => row.userCategory === 'giving');
  const ofCard = async () =>
    (await member.sync()).transactions.filter(
      ({ accountId }) => accountId === grill.accountId,
    );
  const { id } = uploads.find(
    ({ accountIds, added }) => accountIds[0] === grill.accountId && added === 1,
  );
  await member.call('DELETE /uploads/:id', { params: { id } });
  const kept = { id: grill.id, userCategory: 'giving' };
  expect(await ofCard()).toMatchObject([
    { ...kept, amount: '45.00', pending: true },
    {},
    {},
    { description: 'QUILLON', category: 'travel' },
  ]);

  await uploadStatement(
    member,
    `Date,Description,Category,Amount,Status
2026-12-14,QUILLON,Travel,-120.00,Posted
2026-12-15,ALDER BAKERY,,-4.50,Posted
2026-12-15,ALDER BAKERY,,-4.50,Posted
2026-12-30,SALTMARSH GRILL,,-52.00,Posted`,
  );
  expect(await ofCard()).toMatchObject([
    { ...kept, amount: '52.00' },
    {},
    {},
    {},
  ]);

  server.setNow('2027-01-12T18:00:00Z');
  const sample = await signedIn(server, 'sample@example.com');
  const rows = (await sample.sync()).transactions;
  const posted = shown['sample@example.com'].transactions.filter(
    ({ pending }) => !pending,
  );
  const lastPosted = posted.at(0).date;
  expect(rows[0].date > '2027-01-06').toBe(true);
  expect(rows.map((row) => row.id)).toEqual(
    expect.arrayContaining(posted.map((row) => row.id)),
  );
  const lines = rows
    .filter(({ date }) => date <= lastPosted)
    .map(({ date, amount, description }) => [date, amount, description].join());
  expect(new Set(lines).size).toBe(lines.length);
});
