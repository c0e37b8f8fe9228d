import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  LinkingPage,
  linkSandbox,
  sampleStatement,
  startStandIn,
  uploadStatement,
} from '../../testing';

const NOW = '2026-06-15T12:00:00Z';
const server = await startStandIn();
beforeEach(() => server.setNow(NOW));
afterAll(() => server.close());

const statement = sampleStatement({
  rows: 300,
  seed: 1,
  lastDay: '2026-06-14',
});

test('a sample profile brings three accounts, with its transfers paired', async () => {
  const member = await server.signUp();
  await linkSandbox(member, 'saver');
  const { links, accounts, transactions, month } = await member.sync();
  expect(links).toMatchObject([{ source: 'sandbox', status: 'connected' }]);
  expect(accounts.map(({ type }) => type).sort()).toEqual([
    'checking',
    'credit',
    'savings',
  ]);
  expect(month.asOf).toBe('2026-06-15');
  const moves = transactions.filter(({ description }) =>
    /ONLINE TRANSFER|AUTOPAY PAYMENT/.test(description),
  );
  expect(moves.length).toBeGreaterThan(60);
  expect(moves.filter((row) => !row.transferPairId)).toEqual([]);
  expect(transactions.filter((row) => row.category === 'other')).toEqual([]);
});

test('fetching day by day gives the same rows as catching up once', async () => {
  const [daily, away] = [await server.signUp(), await server.signUp()];
  await linkSandbox(daily);
  await linkSandbox(away);
  const { length: before } = (await away.sync()).transactions;
  for (let day = 16; day <= 30; day++) {
    server.setNow(`2026-06-${day}T12:00:00Z`);
    await daily.call('GET /links');
  }
  const rowsOf = async (member) =>
    (await member.sync()).transactions
      .map((row) => `${row.date} ${row.amount} ${row.pending}`)
      .sort();
  expect(await rowsOf(daily)).toEqual(await rowsOf(away));
  expect((await rowsOf(away)).length).toBeGreaterThan(before + 15);
});

test('a re-login pauses the feed, and signing in brings the missed days', async () => {
  const member = await server.signUp();
  await linkSandbox(member, 'newcomer', { behaviour: 'reloginTomorrow' });
  server.setNow('2026-06-25T12:00:00Z');
  const paused = await member.sync();
  expect(paused.links[0].status).toBe('reauth_required');
  expect(paused.month.asOf).toBe('2026-06-15');

  const page = await LinkingPage.open(member, paused.links[0].id);
  expect((await page.show()).text).toContain('Sign in to Sandbox Bank again');
  await page.reconnect();
  const resumed = await member.sync();
  expect(resumed.links[0].status).toBe('connected');
  expect(resumed.month.asOf).toBe('2026-06-25');
});

test('the bank can fail', async () => {
  const member = await server.signUp();
  await linkSandbox(member, 'newcomer', { behaviour: 'outage' });
  expect((await member.call('GET /links')).links[0].status).toBe('error');
});

test('a statement asks to clear sample data, and what was earned on it goes', async () => {
  const [member, plain] = [await server.signUp(), await server.signUp()];
  await linkSandbox(member, 'saver');
  const page = await LinkingPage.open(member);
  const files = { 'bank.csv': statement };
  expect((await page.save(files)).text).toContain('never mix');
  expect((await member.sync()).links[0].source).toBe('sandbox');

  await page.save(files, { replace: true, files: { 0: { currency: 'USD' } } });
  await uploadStatement(plain, statement);
  const [cleared, clean] = [await member.sync(), await plain.sync()];
  expect(cleared.links).toMatchObject([{ source: 'statement' }]);
  expect(cleared.transactions).toHaveLength(300);
  expect(unlocked(cleared)).toEqual(unlocked(clean));
});

test('a best streak made on sample data goes with it, also after a rule edit', async () => {
  const member = await server.signUp();
  await linkSandbox(member);
  const { id } = await member.call('POST /habits', {
    body: {
      name: 'No trips',
      scope: 'category',
      scopeValue: 'travel',
      limitType: 'count',
      limit: '5',
      period: 'day',
    },
  });
  server.setNow('2026-06-20T12:00:00Z');
  const edit = { params: { id }, body: { limit: '4' } };
  expect((await member.call('PATCH /habits/:id', edit)).bestStreak).toBe(5);
  const [link] = (await member.sync()).links;
  await member.call('DELETE /links/:id', { params: { id: link.id } });
  expect((await member.sync()).habits).toMatchObject([{ bestStreak: 0 }]);
});

test('the sample bank asks before removing statements, whose badges outlive it', async () => {
  const member = await server.signUp();
  await uploadStatement(member, statement);
  const earned = unlocked(await member.sync());
  expect(earned.length).toBeGreaterThan(0);
  const page = await LinkingPage.open(member);
  expect((await page.sandbox('saver')).text).toContain(
    'Remove your statements?',
  );
  expect((await member.sync()).transactions).toHaveLength(300);

  await page.sandbox('saver', { replace: true });
  const [{ id }] = (await member.sync()).links;
  await member.call('DELETE /links/:id', { params: { id } });
  const after = await member.sync();
  expect(after).toMatchObject({ links: [], accounts: [], transactions: [] });
  expect(unlocked(after)).toEqual(earned);
});

function unlocked({ achievements }) {
  return achievements
    .filter(({ unlockedAt }) => unlockedAt)
    .map(({ code }) => code)
    .sort();
}
