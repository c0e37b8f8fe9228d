import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aHistory, anAccount, aRow, SEEDED } from '../testing';
import {
  DIMENSION_CATEGORIES,
  DIMENSIONS,
  friendCodeProblem,
  monthlyPersonality,
  PERSONALITY_CODES,
  similarityOf,
  twinAmong,
} from '.';

const spent = (category, amount, more = {}) =>
  aRow('2026-03-01', amount, 'Shop', { category, ...more });

const read = (
  rows,
  { from = '2026-01-01', to = '2026-03-31', last = null } = {},
) => monthlyPersonality(aHistory(rows, [anAccount(from, to)]), last);

const mixes = fc
  .array(fc.nat(5000), { minLength: 8, maxLength: 8 })
  .filter((amounts) => amounts.some(Boolean));

const rowsOf = (amounts) =>
  DIMENSIONS.map((name, at) =>
    spent(DIMENSION_CATEGORIES[name][0], amounts[at]),
  );

test('each dimension has a personality of its own', () => {
  const codes = DIMENSIONS.map(
    (name) => read([spent(DIMENSION_CATEGORIES[name][0], 50)]).code,
  );
  expect(codes).toEqual(PERSONALITY_CODES);
});

test('what stands out names it, even when groceries cost more', () => {
  expect(read(rowsOf([300, 100, 100, 80, 250, 40, 30, 100]))).toMatchObject({
    code: 'explorer',
    traits: ['travel', 'groceries', 'varied'],
    vector: [0.3, 0.1, 0.1, 0.08, 0.25, 0.04, 0.03, 0.1],
  });
});

test('it needs 60 covered days, and spending in some dimension', () => {
  const rows = [spent('dining', 20)];
  expect(read(rows, { from: '2026-02-01' })).toBeNull();
  expect(read(rows, { from: '2026-01-31' }).code).toBe('socialiser');
  expect(read([spent('housing', 900)])).toBeNull();
});

test('the window holds for a month, but a correction shows at once', () => {
  const trip = spent('travel', 900, { date: '2026-03-20' });
  const rows = [spent('dining', 20), trip];
  const last = '2026-03-10';
  expect(read(rows, { last }).code).toBe('socialiser');
  expect(read(rows, { last, to: '2026-04-01' }).code).toBe('explorer');
  const corrected = spent('dining', 20, { userCategory: 'groceries' });
  expect(read([corrected, trip], { last }).code).toBe('cook');
});

test('rent, transfers, refunds, excluded and old rows change nothing', () => {
  const noise = [
    ...['housing', 'debt', 'taxes', 'cash', 'other'].map((c) => spent(c, 999)),
    spent('travel', 999, { isTransfer: true }),
    spent('travel', 999, { excluded: true }),
    spent('travel', 999, { date: '2025-12-31' }),
    spent('travel', -999),
  ];
  fc.assert(
    fc.property(mixes, (amounts) => {
      expect(read([...rowsOf(amounts), ...noise])).toEqual(
        read(rowsOf(amounts)),
      );
    }),
    SEEDED,
  );
});

test('similarity is a rounded cosine: symmetric, and blind to scale', () => {
  expect(similarityOf([1, 0], [1, 1])).toBe(71);
  expect(similarityOf([1, 0], [0, 1])).toBe(0);
  fc.assert(
    fc.property(mixes, mixes, (a, b) => {
      expect(similarityOf(a, b)).toBe(similarityOf(b, a));
      expect(
        similarityOf(
          a,
          a.map((amount) => amount * 7),
        ),
      ).toBe(100);
    }),
    SEEDED,
  );
});

test('the twin is the most similar friend, and the oldest of equals', () => {
  const friends = [null, 40, 90, 90].map((similarity, id) => ({
    id,
    similarity,
  }));
  expect(twinAmong(friends).id).toBe(2);
  expect(twinAmong([{ similarity: null }])).toBeNull();
});

test.each([
  [' wxyz-2345 ', null],
  ['abcd 2345', 'own'],
  ['WXYZ234', 'malformed'],
  ['WXYZ234\0', 'malformed'],
])('the friend code %j has the problem %s', (typed, problem) => {
  expect(friendCodeProblem(typed, 'ABCD2345')).toBe(problem);
});
