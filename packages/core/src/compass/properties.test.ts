import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMonths, dayInMonth } from '../calendar';
import { total } from '../money';
import { NO_BILL_CHOICES } from '../recurring';
import { aHistory, anAccount, aRow, SEEDED } from '../testing';
import { compassReader, compassReport, snapshotsOver } from '.';

const FIRST = '2027-11-01';
const DAYS = 200;
const LAST = addDays(FIRST, DAYS);

const aDay = (min = 0) =>
  fc.integer({ min, max: DAYS }).map((days) => addDays(FIRST, days));
const anAmount = (most) =>
  fc.integer({ min: 1, max: most * 100 }).map((cents) => cents / 100);

const purchase = fc
  .tuple(
    aDay(),
    fc.oneof(anAmount(90), anAmount(90), anAmount(2000), fc.constant(20)),
    fc.constantFrom('groceries', 'dining', 'coffee', 'utilities', 'other'),
    fc.nat(2),
    fc.constantFrom('checking', 'checking', 'card'),
  )
  .map(([date, amount, category, shop, accountId]) =>
    aRow(date, amount, `${category} ${shop}`, { category, accountId }),
  );
const bill = fc
  .tuple(fc.integer({ min: 1, max: 31 }), anAmount(1500), fc.nat(3), fc.nat(7))
  .map(([day, amount, start, length]) =>
    Array.from({ length }, (_, index) =>
      aRow(
        dayInMonth(addMonths('2027-11', start + index), day),
        amount,
        `Biller ${day}`,
        { category: 'housing' },
      ),
    ),
  );

// The card is linked on any day, so it is by turns omitted, minor and active.
const ledger = fc
  .record({
    purchases: fc.array(purchase, { minLength: 20, maxLength: 120 }),
    bills: fc.array(bill, { maxLength: 4 }),
    cardFrom: aDay(),
  })
  .map(({ purchases, bills, cardFrom }) => ({
    rows: [...purchases, ...bills.flat()].filter(
      (row) => row.accountId !== 'card' || row.date >= cardFrom,
    ),
    accounts: [
      anAccount(FIRST, LAST),
      anAccount(cardFrom, LAST, { id: 'card', type: 'credit' }),
    ],
  }));

const reportOn = (day, rows, accounts) => {
  const history = aHistory(rows, accounts);
  const ledgerRows = history.transactions;
  return compassReport({
    history,
    ledgerRows,
    choices: NO_BILL_CHOICES,
    day,
    situation: { today: day },
  });
};
const snapshots = (history, range) =>
  snapshotsOver(compassReader(history, range), range);
const replay = (rows, accounts, from = FIRST, to = LAST) =>
  snapshots(aHistory(rows, accounts), { from, to });
const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);

test('the breakdown always sums to spent less expected', () => {
  let explained = 0;
  holds(ledger, aDay(30), ({ rows, accounts }, day) => {
    const { compass, explanation } = reportOn(day, rows, accounts);
    if (!explanation) return;
    explained++;
    expect(total(explanation.breakdown)).toBe(compass.spent - compass.expected);
    for (const { transactionIds } of explanation.breakdown) {
      expect(transactionIds).not.toEqual([]);
    }
  });
  expect(explained).toBeGreaterThan(80);
});

test('a transfer, an excluded row or an inflow never moves the compass', () => {
  const uncounted = fc.tuple(purchase, fc.nat(2)).map(([row, kind]) => ({
    ...row,
    // At a biller it would pay the bill that is due.
    merchantKey: 'elsewhere',
    ...[{ isTransfer: true }, { excluded: true }, { amount: -row.amount }][
      kind
    ],
  }));
  const extras = fc.array(uncounted, { minLength: 1 });
  holds(ledger, extras, ({ rows, accounts }, more) => {
    expect(replay([...rows, ...more], accounts)).toEqual(
      replay(rows, accounts),
    );
  });
});

test('the order of rows and accounts changes nothing', () => {
  holds(ledger, aDay(30), ({ rows, accounts }, day) => {
    const reversed = [[...rows].reverse(), [...accounts].reverse()];
    expect(replay(...reversed)).toEqual(replay(rows, accounts));
    expect(reportOn(day, ...reversed).compass).toEqual(
      reportOn(day, rows, accounts).compass,
    );
  });
});

test('recomputing from a changed day equals recomputing everything', () => {
  holds(ledger, purchase, ({ rows, accounts }, late) => {
    const changed = [...rows, late];
    expect([
      ...replay(rows, accounts, FIRST, addDays(late.date, -1)),
      ...replay(changed, accounts, late.date),
    ]).toEqual(replay(changed, accounts));
  });
});

test('a backfilled day is what that day would have shown', () => {
  holds(ledger, aDay(), ({ rows, accounts }, day) => {
    const live = aHistory(rows, accounts).on(day);
    expect(snapshots(live, { from: day, to: day })).toEqual(
      replay(rows, accounts).filter(({ date }) => date === day),
    );
  });
});

test('the range holds the forecast and never falls below what is spent', () => {
  holds(ledger, ({ rows, accounts }) => {
    const disordered = replay(rows, accounts).filter(
      ({ spent, low, forecast, high }) =>
        forecast !== null &&
        !(spent <= low && low <= forecast && forecast <= high),
    );
    expect(disordered).toEqual([]);
  });
});

test('a way back cuts at most half, and its daily figure reaches its target', () => {
  const limits = { on_track: 1.05, drifting: 1.2, next_month: Infinity };
  const targets = new Set();
  fc.assert(
    fc.property(ledger, aDay(30), ({ rows, accounts }, day) => {
      const { compass, explanation } = reportOn(day, rows, accounts);
      const wayBack = explanation?.wayBack;
      const warns =
        explanation && compass.state !== 'on_track' && !compass.calm;
      expect(Boolean(wayBack)).toBe(Boolean(warns));
      if (!wayBack) return;
      targets.add(wayBack.target);
      expect(wayBack.cuts.every(({ percent }) => percent <= 50)).toBe(true);
      expect(wayBack.landing).toBeGreaterThanOrEqual(compass.spent);
      expect(
        compass.spent + explanation.billsDue + wayBack.room,
      ).toBeLessThanOrEqual(limits[wayBack.target] * (compass.average + 1));
    }),
    { ...SEEDED, numRuns: 300 },
  );
  expect(targets.size).toBe(3);
});
