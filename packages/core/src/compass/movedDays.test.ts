import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, earlierDay, shiftMonths } from '../calendar';
import { NO_BILL_CHOICES } from '../recurring';
import { aHistory, anAccount, aRow, SEEDED } from '../testing';
import { compassReader, movedDays, snapshotsOver } from '.';

const FIRST = '2022-01-01';
const DAYS = 1800;
const ALL = { from: FIRST, to: addDays(FIRST, DAYS) };

const aDay = (max = DAYS) => fc.nat(max).map((days) => addDays(FIRST, days));
const purchase = fc
  .tuple(aDay(), fc.integer({ min: 5, max: 400 }), fc.nat(3), fc.boolean())
  .map(([date, amount, shop, onCard]) =>
    aRow(date, amount, `Shop ${shop}`, {
      accountId: onCard ? 'card' : 'checking',
    }),
  );
const bill = fc
  .tuple(aDay(500), fc.constantFrom(1, 3, 12), fc.integer({ min: 2, max: 6 }))
  .map(([first, months, length]) =>
    Array.from({ length }, (_, index) =>
      aRow(shiftMonths(first, index * months), 90, `Biller ${first}`, {
        category: 'insurance',
      }),
    ),
  );
const cardCoverage = fc.oneof(
  fc.constant([ALL]),
  aDay(900).map((day) => [{ from: day, to: ALL.to }]),
  aDay(900).map((day) => [
    { from: FIRST, to: day },
    { from: addDays(day, 600), to: ALL.to },
  ]),
);

function laterOn(history, day) {
  const range = {
    from: addDays(day, 1),
    to: earlierDay(addDays(day, 100), ALL.to),
  };
  return JSON.stringify(snapshotsOver(compassReader(history, range), range));
}

test('excluding a row moves no snapshot after the days named', () => {
  let bounded = 0;
  const ledger = fc.record({
    purchases: fc.array(purchase, { minLength: 150, maxLength: 200 }),
    bills: fc.array(bill, { minLength: 1, maxLength: 3 }),
    coverage: cardCoverage,
    editsBill: fc.boolean(),
    pick: fc.nat(),
  });
  fc.assert(
    fc.property(ledger, ({ purchases, bills, coverage, editsBill, pick }) => {
      const accounts = [
        anAccount(ALL.from, ALL.to),
        anAccount(ALL.from, ALL.to, { id: 'card', coverage }),
      ];
      const rows = [...purchases, ...bills.flat()];
      const choices = editsBill ? bills.flat() : purchases;
      const was = choices[pick % choices.length];
      const is = { ...was, excluded: true };
      const edited = rows.map((row) => (row === was ? is : row));
      const histories = [aHistory(rows, accounts), aHistory(edited, accounts)];
      // Including the row again is the same edit backwards.
      for (const [from, to] of [histories, [...histories].reverse()]) {
        const edit = { before: from, after: to, changed: [was, is] };
        const moved = movedDays(edit, NO_BILL_CHOICES, ALL.to);
        if (!moved || moved.to === ALL.to) continue;
        bounded++;
        const [before, after] = histories.map((one) => laterOn(one, moved.to));
        expect(after).toBe(before);
      }
    }),
    { ...SEEDED, numRuns: 40 },
  );
  expect(bounded).toBeGreaterThan(20);
});

test('an old purchase is forgotten after a year, and its category at once', () => {
  const rows = Array.from({ length: 500 }, (_, index) =>
    aRow(addDays(FIRST, 3 * index), 40),
  );
  const accounts = [anAccount(ALL.from, ALL.to)];
  const moved = (change) => {
    const [was, is] = [rows[2], { ...rows[2], ...change }];
    const after = aHistory(
      rows.map((row) => (row === was ? is : row)),
      accounts,
    );
    const edit = {
      before: aHistory(rows, accounts),
      after,
      changed: [was, is],
    };
    return movedDays(edit, NO_BILL_CHOICES, ALL.to);
  };
  expect(moved({ excluded: true })).toEqual({
    from: '2022-01-07',
    to: '2023-02-28',
  });
  expect(moved({ userCategory: 'giving' })).toBeNull();
});
