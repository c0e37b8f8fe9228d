import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { editRow } from '.';
import { addDays } from '../calendar';
import { dollars, SEEDED } from '../testing';
import {
  aLedger,
  derived,
  linesOf,
  upload,
  uploadAll,
  type Line,
} from './testing/statements';

const grocer: Line = ['2026-08-08', 'FERNLEAF GROCER', 12.6];
const hold: Line = ['2026-08-09', 'SALTMARSH GRILL', 45, { pending: true }];
const before = [grocer, hold];
const after = (amount, date = '2026-08-12'): Line[] => [
  grocer,
  [date, 'TST* SALTMARSH GRILL 0042', amount],
];

test('a posted row takes over its hold with the id, edits and purchase date', () => {
  const held = uploadAll(before);
  const { id } = held.rows[1];
  const result = upload(
    editRow(held, id, { userCategory: 'travel' }),
    after(53.1),
  );
  expect(result).toMatchObject({ added: 0, alreadyThere: 1, posted: 1 });
  expect(result.ledger.rows[1]).toMatchObject({
    id,
    date: '2026-08-09',
    amount: dollars(53.1),
    pending: false,
    userCategory: 'travel',
  });
});

test('either file, or our export, can come again and in any order', () => {
  const exported = after(53.1, '2026-08-09');
  for (const files of [
    [before, after(53.1), before, after(53.1), exported],
    [after(53.1), before, after(53.1), before, exported],
  ]) {
    expect(linesOf(uploadAll(...files))).toEqual([
      '2026-08-08 1260',
      '2026-08-09 5310',
    ]);
  }
});

test.each([
  [58.5, '2026-08-16', 1],
  [58.51, '2026-08-12', 0],
  [45, '2026-08-17', 0],
])('a charge of %d on %s settles %d holds', (amount, date, posted) => {
  expect(upload(uploadAll(before), after(amount, date)).posted).toBe(posted);
});

test('a dropped hold goes, and the older file does not bring it back', () => {
  const later: Line[] = [grocer, ['2026-08-11', 'RIDGEWAY FUEL', 31]];
  const expected = ['2026-08-08 1260', '2026-08-11 3100'];
  expect(linesOf(uploadAll(before, later, before))).toEqual(expected);
  expect(linesOf(uploadAll(later, before))).toEqual(expected);
});

test('a hold outlives an older file and a short next one, but not a week of statements', () => {
  const next = (date): Line[] => [
    ['2026-08-11', 'RIDGEWAY FUEL', 31],
    [date, 'BRAMBLE', 5],
  ];
  const isHeld = (...files) =>
    uploadAll(...files).rows.some((row) => row.pending);
  expect(isHeld(before, [grocer])).toBe(true);
  expect(isHeld(before, next('2026-08-12'))).toBe(true);
  expect(isHeld(before, next('2026-08-20'))).toBe(false);
});

test.each([
  ['the same amount', '2026-08-10', 45],
  ['a tip', '2026-08-10', 52],
  ['less on the same day', '2026-08-09', 12],
])(
  'a hold that posts with %s counts once, in one file or two',
  (_, day, paid) => {
    const posted: Line = [day, 'SALTMARSH GRILL', paid];
    const both = [grocer, hold, posted];
    for (const files of [
      [both],
      [both, both],
      [before, both],
      [before, [grocer, posted]],
      [[posted], before],
    ]) {
      expect(uploadAll(...files).rows).toMatchObject([
        { amount: dollars(12.6) },
        { amount: dollars(paid), pending: false },
      ]);
    }
  },
);

test("yesterday's posted visit does not swallow a hold in the same file", () => {
  const file: Line[] = [['2026-08-08', 'SALTMARSH GRILL', 45], hold];
  expect(uploadAll(file, file).rows).toHaveLength(2);
});

test('a feed settles by id at any amount, and withdraws a hold at once', () => {
  const feed = {
    uploadId: 'feed',
    period: { from: '2026-08-01', to: '2026-08-10' },
  };
  const held = upload(
    aLedger(),
    [
      ['2026-08-09', 'PUMP 4', 100, { pending: true, bankId: 'a' }],
      ['2026-08-09', 'DEPOSIT HOLD', 50, { pending: true, bankId: 'b' }],
    ],
    feed,
  ).ledger;
  const { ledger } = upload(
    held,
    [['2026-08-09', 'RIDGEWAY FUEL', 38, { settlesBankId: 'a' }]],
    feed,
  );
  expect(ledger.rows).toMatchObject([
    { id: held.rows[0].id, amount: dollars(38) },
  ]);
});

test('undoing the newer file brings back the hold, the coverage and the balance', () => {
  const held = upload(aLedger(), before).ledger;
  const balance = { amount: dollars(100), date: '2026-08-12' };
  const settled = upload(held, after(53.1), {
    uploadId: 'newer',
    balance,
  }).ledger;
  expect(derived(settled, ({ uploadId }) => uploadId === 'newer')).toEqual(
    held,
  );
});

describe('a source that does not mark its holds', () => {
  const before: Line[] = [
    ['2026-02-23', 'FERNLEAF GROCER', 10],
    ['2026-03-03', 'RIDGEWAY FUEL', 20],
  ];
  const older: Line[] = [...before, ['2026-03-04', 'JUNIPER GRILL', 40]];
  const after: Line = ['2026-03-09', 'QUAY BOOKS', 5];

  test.each([
    ['2026-03-05', 40],
    ['2026-03-04', 48],
    ['2026-03-07', 48],
  ])(
    'counts one purchase when it later shows %s and %d, in any order and again',
    (day, amount) => {
      const posted: Line = [day, 'JUNIPER GRILL', amount];
      const newer = [...before, posted, after];
      const expected = linesOf(
        uploadAll([...before, ['2026-03-04', 'JUNIPER GRILL', amount], after]),
      );
      for (const files of [
        [older, newer],
        [newer, older],
        [older, newer, older, newer, [posted, after]],
      ]) {
        expect(linesOf(uploadAll(...files))).toEqual(expected);
      }
    },
  );

  test('keeps every purchase of files that are cut by posting date', () => {
    const lag = fc.integer({ min: 0, max: 5 });
    const days = fc.array(
      fc.record({ lag, shopLag: lag, price: fc.constantFrom(4, 4, 5) }),
      { minLength: 60, maxLength: 60 },
    );
    const cuts = fc.tuple(
      fc.integer({ min: 10, max: 30 }),
      fc.integer({ min: 31, max: 55 }),
    );
    const overlap = fc.integer({ min: 0, max: 20 });
    const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
    fc.assert(
      fc.property(
        days,
        cuts,
        overlap,
        overlap,
        order,
        (habits, [first, second], early, late, turns) => {
          const purchases = habits.flatMap(({ lag, shopLag, price }, at) => {
            const day = addDays('2026-01-01', at);
            return [
              { posted: at + lag, line: [day, 'COPPER KETTLE', price] },
              { posted: at + shopLag, line: [day, 'FERNLEAF GROCER', 20 + at] },
            ];
          });
          const postedIn = (from, to) =>
            purchases
              .filter(({ posted }) => posted >= from && posted < to)
              .map(({ line }) => line);
          const files = [
            postedIn(0, first),
            postedIn(first - early, second),
            postedIn(second - late, Infinity),
          ];
          expect(linesOf(uploadAll(...turns.map((at) => files[at])))).toEqual(
            linesOf(uploadAll(postedIn(0, Infinity))),
          );
        },
      ),
      { ...SEEDED, numRuns: 200 },
    );
  });

  test('keeps both visits when the next file lists both, or starts after the first', () => {
    const second: Line = ['2026-03-05', 'JUNIPER GRILL', 40];
    expect(uploadAll(older, [...older, second]).rows).toHaveLength(4);
    expect(uploadAll(older, [second, after]).rows).toHaveLength(5);
    expect(uploadAll(before, [second, after], older).rows).toHaveLength(5);
  });
});
