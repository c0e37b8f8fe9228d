import { afterAll, beforeAll, expect, test } from 'vitest';
import { sampleStatement, startStandIn, uploadStatement } from '../../testing';
import { PAGE_ROWS } from './transactionPage';

let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ now: '2027-01-06T09:00:00Z' });
});
afterAll(() => standIn.close());

async function memberWith(rows) {
  const member = await standIn.signUp();
  const lastDay = '2027-01-05';
  await uploadStatement(member, sampleStatement({ rows, seed: 1, lastDay }));
  return member;
}

const since = (member, cursor) =>
  member.call('GET /sync', { query: { cursor } });
const edit = (member, id, body, headers = {}) =>
  member.call('PATCH /transactions/:id', { params: { id }, body, headers });

test('a sync with nothing new carries nothing', async () => {
  const member = await memberWith(300);
  const page = await since(member, (await member.sync()).cursor);
  expect(page).toMatchObject({
    transactions: [],
    accounts: [],
    deleted: {},
    reset: false,
  });
  expect(page).not.toHaveProperty('compass');
});

test('an edit brings its row and the figures derived from it', async () => {
  const member = await memberWith(300);
  const before = await member.sync();
  const row = before.transactions.find(
    ({ category }) => category === 'housing',
  );
  await edit(member, row.id, { excluded: true });
  const page = await since(member, before.cursor);
  expect(page.transactions).toContainEqual(
    expect.objectContaining({ id: row.id, excluded: true }),
  );
  expect(page.transactions.length).toBeLessThan(5);
  expect(Number(page.month.spend)).toBeCloseTo(before.month.spend - row.amount);
  expect(page.compass.spent).toBe(page.month.spend);
});

test('pages hold every row once, and an edit between pages is not missed', async () => {
  const member = await memberWith(PAGE_ROWS * 2 + 500);
  let page = await since(member);
  const [newest] = page.transactions;
  const ids = page.transactions.map(({ id }) => id);
  await edit(member, newest.id, { userCategory: 'giving' });
  let pages = 1;
  for (; page.hasMore; pages++) {
    page = await since(member, page.cursor);
    ids.push(...page.transactions.map(({ id }) => id));
  }
  expect(pages).toBe(3);
  expect([ids.length, new Set(ids).size]).toEqual([6500, 6500]);
  expect((await since(member, page.cursor)).transactions).toContainEqual(
    expect.objectContaining({ id: newest.id, userCategory: 'giving' }),
  );
});

test('removing a link deletes its rows on other devices', async () => {
  const member = await memberWith(300);
  const { cursor, links, accounts } = await member.sync();
  await member.call('DELETE /links/:id', { params: { id: links[0].id } });
  const page = await since(member, cursor);
  expect(page.deleted.transactions).toHaveLength(300);
  expect(page.deleted.accounts).toEqual([accounts[0].id]);
  expect([page.compass, page.month]).toEqual([null, null]);
});

test("a damaged cursor, or another member's, starts from nothing", async () => {
  const member = await memberWith(300);
  const other = await standIn.signUp();
  for (const cursor of ['nonsense', (await other.sync()).cursor]) {
    const page = await since(member, cursor);
    expect([page.reset, page.transactions.length]).toEqual([true, 300]);
  }
});

test('a new language words the records again, without resending the rows', async () => {
  const member = await memberWith(300);
  const before = await member.sync();
  await member.call('PATCH /me', { body: { language: 'es' } });
  const page = await since(member, before.cursor);
  expect(page.compass.reason).not.toBe(before.compass.reason);
  expect(page.transactions).toEqual([]);
});

test('records are worded as the device spells dates and money, and again when that changes', async () => {
  const member = await memberWith(300);
  let cursor;
  const summaryOn = async (device) => {
    const headers = { 'accept-language': device };
    const page = await member.call('GET /sync', { headers, query: { cursor } });
    cursor = page.cursor;
    return page.insights?.find(({ rule }) => rule === 'summary')?.body;
  };
  expect(await summaryOn('es-MX,en-US')).toMatch(/to [A-Z]\w+ \d+, 20.* \$\d/);
  expect(await summaryOn('en-US')).toBeUndefined();
  expect(await summaryOn('en-GB,en;q=0.9')).toMatch(
    /to \d+ [A-Z]\w+ 20.* US\$\d/,
  );
  expect(await summaryOn('en-ZZ')).toMatch(/to [A-Z]\w+ \d+, 20/);
  expect(await summaryOn('en-;;')).toMatch(/to \d+ [A-Z]\w+ 20.* \$\d/);
});

test('an edit sent again does not undo a later one', async () => {
  const member = await memberWith(300);
  const [{ id }] = (await member.sync()).transactions;
  const headers = { 'idempotency-key': 'first' };
  await edit(member, id, { userCategory: 'travel' }, headers);
  await edit(member, id, { userCategory: 'health' });
  const again = await edit(member, id, { userCategory: 'travel' }, headers);
  expect(again.userCategory).toBe('health');
});

test('search finds a merchant, newest first', async () => {
  const member = await memberWith(300);
  const { transactions } = await member.sync();
  const { merchantName } = transactions.find(
    (row) => row.category === 'housing',
  );
  const query = { search: merchantName.toUpperCase(), limit: 2 };
  const expected = transactions.filter(
    (row) => row.merchantName === merchantName,
  );
  expect(await member.call('GET /transactions', { query })).toEqual({
    count: expected.length,
    transactions: expected.slice(0, 2),
  });
});
