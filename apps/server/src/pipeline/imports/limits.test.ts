import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { LinkingPage, startStandIn, uploadStatement } from '../../testing';
import { LIMITS } from './limits';

const USUAL = { ...LIMITS };

let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ now: '2027-01-06T09:00:00Z' });
});
afterEach(() => Object.assign(LIMITS, USUAL));
afterAll(() => standIn.close());

const statement = (month, days = 3) =>
  ['Date,Description,Amount']
    .concat(
      Array.from(
        { length: days },
        (_, day) => `${month}-1${day + 3},FERNLEAF GROCER,-${day + 1}.50`,
      ),
    )
    .join('\n');

test.each([
  ['rows', 5, 'at most 5 transactions'],
  ['uploadedRows', 52, 'Undo some older uploads'],
  ['accounts', 1, 'at most 1 accounts'],
])(
  'past the limit on %s, an upload is refused and nothing changes',
  async (limit, most, words) => {
    const member = await standIn.signUp();
    LIMITS[limit] = most;
    await uploadStatement(member, statement('2026-11'));
    const apart = { accounts: { 0: { target: 'new' } } };
    await expect(
      uploadStatement(member, statement('2026-12'), apart),
    ).rejects.toThrow(words);
    expect((await member.sync()).transactions).toHaveLength(3);
  },
);

test('a member past the limit can still upload what adds nothing', async () => {
  const member = await standIn.signUp();
  await uploadStatement(member, statement('2026-11'));
  Object.assign(LIMITS, { rows: 1, accounts: 0 });
  await uploadStatement(member, statement('2026-11', 2));
});

test("an upload's files are counted together", async () => {
  LIMITS.rowsPerUpload = 5;
  const page = await LinkingPage.open(await standIn.signUp());
  const files = {
    'a.csv': statement('2026-11'),
    'b.csv': statement('2026-12'),
  };
  expect(await page.preview(files)).toMatchObject({
    status: 413,
    text: expect.stringContaining('at most 5 rows'),
  });
});

test('neither a chosen period nor another file stretches a history past 60 years', async () => {
  const member = await standIn.signUp();
  const words = 'at most 60 years';
  const upload = (month, choices) =>
    uploadStatement(member, statement(month), choices);
  await expect(upload('2026-11', { from: '1966-01-05' })).rejects.toThrow(
    words,
  );
  await upload('2026-11');
  await expect(upload('1966-10')).rejects.toThrow(words);
  await upload('1966-12');
});
