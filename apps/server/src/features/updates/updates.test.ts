import { afterEach, beforeEach, expect, test } from 'vitest';
import { forgetExpired } from '../../pipeline/dayClose';
import {
  AMBIGUOUS_STATEMENT,
  LinkingPage,
  linkSandbox,
  sendStatements,
  startStandIn,
  statementFor,
  uploadStatement,
} from '../../testing';

const WEEK = statementFor('2026-06-05', '2026-06-14');
const PHOTO = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70]);
const ANSWERS = {
  files: { 0: { answers: { dateOrder: 'dmy' }, currency: 'USD' } },
};

let standIn;
let member;

beforeEach(async () => {
  standIn = await startStandIn({ now: '2026-06-15T09:00:00Z' });
  member = await standIn.signUp();
  await uploadStatement(member, statementFor('2026-01-01', '2026-06-07'));
});
afterEach(() => standIn.close());

const keptFiles = () =>
  standIn.services.vault.db.selectFrom('waiting_files').selectAll().execute();
const rowCount = async () => (await member.sync()).transactions.length;

test('a statement that continues an account is saved at once, and only once', async () => {
  expect(await sendStatements(member, { 'week.csv': WEEK })).toEqual({
    status: 201,
    reply: { added: 7, isNews: true, waiting: 0 },
  });
  const { accounts, cursor } = await member.sync();
  expect(accounts.map(({ coverage }) => coverage)).toEqual([
    [{ from: '2026-01-01', to: '2026-06-14' }],
  ]);
  expect(await sendStatements(member, { 'copy.csv': WEEK })).toEqual({
    status: 201,
    reply: { added: 0, isNews: false, waiting: 0 },
  });
  expect((await member.sync()).cursor).toBe(cursor);
});

test('a key is told only how many rows were added, and its use is listed', async () => {
  const { key } = await member.call('POST /upload-keys');
  const files = { 'week.csv': WEEK, 'other.csv': AMBIGUOUS_STATEMENT };
  expect(await sendStatements(member, files, key)).toEqual({
    status: 202,
    reply: { added: 7 },
  });
  const { uploadKeys } = await member.call('GET /upload-keys');
  expect(uploadKeys[0].lastUsedAt).toBe('2026-06-15T09:00:00.000Z');
});

test('a file that needs an answer waits sealed, once, and is answered on the linking page', async () => {
  const before = await rowCount();
  for (const name of ['other.csv', 'again.csv']) {
    const sent = await sendStatements(member, { [name]: AMBIGUOUS_STATEMENT });
    expect(sent.status).toBe(202);
  }
  expect((await member.sync()).waitingStatements).toMatchObject([
    { fileName: 'other.csv', expiresAt: '2026-06-22T09:00:00.000Z' },
  ]);
  const [kept, ...others] = await keptFiles();
  expect([kept.sealed.includes('BAKERY'), others]).toEqual([false, []]);
  expect(await rowCount()).toBe(before);

  const page = await LinkingPage.onWaiting(member);
  expect((await page.preview({})).text).toContain('03/04/2026');
  expect((await page.save({})).status).toBe(200);
  expect((await page.save({}, ANSWERS)).status).toBe(201);
  expect(await rowCount()).toBe(before + 2);
  expect((await member.sync()).waitingStatements).toEqual([]);
  expect(await keptFiles()).toEqual([]);
});

test.each([
  ['a caution', WEEK.replace(/^2026-06-10.*\n/m, '')],
  ['another currency', WEEK.replaceAll('USD', 'EUR')],
])('a file with %s waits', async (_, content) => {
  const before = await rowCount();
  expect((await sendStatements(member, { 'a.csv': content })).status).toBe(202);
  expect(await rowCount()).toBe(before);
});

test('a short export of two known accounts keeps them apart', async () => {
  const exportOf = (...days) =>
    [
      'Date,Description,Amount,Account Number',
      ...days.flatMap((day) => [
        `2026-06-${day},CORNER BAKERY,-4.50,11112222`,
        `2026-06-${day},HARBOUR FERRY,-9.00,33334444`,
      ]),
    ].join('\n');
  const other = await standIn.signUp();
  await uploadStatement(other, exportOf(10, 11, 12, 13), { type: 'checking' });
  const sent = await sendStatements(other, { 'week.csv': exportOf(14) });
  expect(sent).toMatchObject({ status: 201, reply: { added: 2 } });
  const { accounts, transactions } = await other.sync();
  const rowsIn = ({ id }) => transactions.filter((row) => row.accountId === id);
  expect(accounts.map((account) => rowsIn(account).length)).toEqual([5, 5]);
});

test('a statement never replaces sample data unasked', async () => {
  await linkSandbox(member);
  expect((await sendStatements(member, { 'a.csv': WEEK })).status).toBe(202);
  expect((await member.sync()).links).toMatchObject([{ source: 'sandbox' }]);
});

test('a file that is no statement is refused by name, and nothing is kept', async () => {
  const before = await rowCount();
  const files = { 'week.csv': WEEK, 'beach.jpg': PHOTO };
  expect(await sendStatements(member, files)).toMatchObject({
    status: 422,
    reply: { message: expect.stringMatching(/^beach\.jpg: /) },
  });
  expect([await rowCount(), await keptFiles()]).toEqual([before, []]);
  expect((await sendStatements(member, {})).status).toBe(400);
});

test.each([
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-da'],
  ['application/json', '{}'],
])('a broken upload of type %s is a 400', async (type, body) => {
  const authorization = `Bearer ${member.tokens.accessToken}`;
  const response = await fetch(`${standIn.url}/statements`, {
    method: 'POST',
    headers: { authorization, 'content-type': type },
    body,
  });
  expect(response.status).toBe(400);
});

test('a waiting file goes when it is discarded, or after a week', async () => {
  const second = AMBIGUOUS_STATEMENT.replace('4.50', '5.50');
  await sendStatements(member, {
    'a.csv': AMBIGUOUS_STATEMENT,
    'b.csv': second,
  });
  const page = await LinkingPage.onWaiting(member);
  const [{ id }] = (await member.sync()).waitingStatements;
  await member.call('DELETE /statements/:id', { params: { id } });
  expect(await keptFiles()).toHaveLength(1);
  expect((await page.save({}, ANSWERS)).status).toBe(410);

  const later = '2026-06-22T09:00:00Z';
  standIn.setNow(later);
  await forgetExpired(standIn.services.vault.db, Date.parse(later));
  expect((await member.sync()).waitingStatements).toEqual([]);
  expect(await keptFiles()).toEqual([]);
});

test('no more files wait than one upload may hold', async () => {
  const files = (count, from) =>
    Object.fromEntries(
      Array.from({ length: count }, (_, n) => [
        `${n}.csv`,
        AMBIGUOUS_STATEMENT.replace('4.50', `${from + n}.50`),
      ]),
    );
  expect((await sendStatements(member, files(36, 10))).status).toBe(202);
  expect((await sendStatements(member, files(1, 90))).status).toBe(409);
  expect(await keptFiles()).toHaveLength(36);
});
