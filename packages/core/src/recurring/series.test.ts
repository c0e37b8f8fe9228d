import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMonths, dayInMonth, weekdayOf } from '../calendar';
import { aHistory, anAccount, aRow, dollars, SEEDED } from '../testing';
import { dueDates, findSeries, plannedSeries, rhythmOf, wasReplaced } from '.';

const charge = (date, amount = 9.99, more = {}) =>
  aRow(date, amount, 'Mothlight TV', { category: 'subscriptions', ...more });
const monthly = (amounts, day = 8) =>
  amounts.map((amount, index) =>
    charge(dayInMonth(addMonths('2026-01', index), day), amount),
  );
const until = (day, rows) => aHistory(rows, [anAccount('2020-01-01', day)]);

test('three monthly charges give the next date and the amount', () => {
  const history = until('2026-03-15', monthly([9.99, 9.99, 9.99]));
  expect(findSeries(history)).toMatchObject([
    {
      amount: dollars(9.99),
      cadence: { name: 'monthly' },
      nextDates: ['2026-04-08', '2026-05-08', '2026-06-08'],
    },
  ]);
});

test('a bill late in the month keeps its day across short months', () => {
  const days = fc.integer({ min: 1, max: 31 });
  const starts = fc.integer({ min: 0, max: 30 });
  fc.assert(
    fc.property(days, starts, (day, start) => {
      const dates = [0, 1, 2, 3, 4, 5].map((index) =>
        dayInMonth(addMonths('2026-01', start + index), day),
      );
      const rows = dates.slice(0, 3).map((date) => charge(date));
      const [series] = findSeries(until(dates[2], rows));
      expect(series.nextDates).toEqual(dates.slice(3));
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('a charge pushed into the next month does not move the day', () => {
  const rows = ['2026-03-31', '2026-04-30', '2026-06-01'].map((d) => charge(d));
  const [series] = findSeries(until('2026-06-02', rows));
  expect(series.nextDates[0]).toBe('2026-06-30');
});

test.each([
  [
    'cash withdrawals',
    monthly([60, 60, 60]).map((row) => ({ ...row, category: 'cash' })),
  ],
  ['two charges', monthly([9.99, 9.99])],
  ['amounts over 10% apart', monthly([10, 11.01, 10])],
  ['uneven gaps', ['01-08', '02-04', '03-10'].map((d) => charge(`2026-${d}`))],
  ['daily visits', ['03-08', '03-09', '03-10'].map((d) => charge(`2026-${d}`))],
  [
    'a pending third charge',
    [...monthly([9.99, 9.99]), charge('2026-03-08', 9.99, { pending: true })],
  ],
])('%s make no series', (_, rows) => {
  expect(findSeries(until('2026-03-15', rows))).toEqual([]);
});

test('a weekly series lists every occurrence', () => {
  const rows = [0, 7, 14].map((days) => charge(addDays('2026-03-02', days)));
  const [series] = findSeries(until('2026-03-17', rows));
  expect(dueDates(series, { from: '2026-03-17', to: '2026-04-06' })).toEqual([
    '2026-03-23',
    '2026-03-30',
    '2026-04-06',
  ]);
});

test.each([1, 2, 3])('a series survives %i charges at a new price', (count) => {
  const rows = monthly([10, 10, 10, ...Array(count).fill(13)]);
  const last = rows[rows.length - 1].date;
  const kept = { id: rows[0].id, amount: dollars(13), charges: rows };
  expect(findSeries(until(last, rows))).toMatchObject([kept]);

  const beside = monthly(Array(3 + count).fill(2.99), 3);
  expect(findSeries(until(last, [...rows, ...beside]))).toMatchObject([
    { amount: dollars(2.99) },
    kept,
  ]);
});

test('a price that repeats evenly among many like it is chance', () => {
  const visits = Array.from({ length: 30 }, (_, index) =>
    charge(addDays('2026-01-09', index * 2), 9.5 + index / 100),
  );
  const three = monthly([9.99, 9.99, 9.99]);
  const dearer = visits.map((row) => ({ ...row, amount: row.amount * 3 }));
  const count = (rows) => findSeries(until('2026-03-15', rows)).length;
  expect(count([...three, ...visits])).toBe(0);
  expect(count([...three, ...dearer])).toBe(1);
});

test('a series lapses after two covered misses, and not over a gap', () => {
  const rows = monthly([9.99, 9.99, 9.99]);
  expect(findSeries(until('2026-05-10', rows))).toMatchObject([
    { missed: ['2026-04-08'], lapsedOn: null },
  ]);
  expect(findSeries(until('2026-05-11', rows))).toMatchObject([
    { lapsedOn: '2026-05-11', nextDates: [] },
  ]);
  const coverage = [
    { from: '2026-01-01', to: '2026-03-31' },
    { from: '2026-06-01', to: '2026-06-02' },
  ];
  const gapped = aHistory(rows, [anAccount('', '', { coverage })]);
  expect(findSeries(gapped)).toMatchObject([{ missed: [], lapsedOn: null }]);
});

test('a new subscription in its place replaces a lapsed one', () => {
  const rows = monthly([9.99, 9.99, 9.99]);
  const rival = aRow('2026-04-02', 8, 'Reel', { category: 'subscriptions' });
  const replaced = (history) => wasReplaced(findSeries(history)[0], history);
  expect(replaced(until('2026-06-01', rows))).toBe(false);
  expect(replaced(until('2026-06-01', [...rows, rival]))).toBe(true);
});

test('the amount is the mean of three charges within 10% of their median', () => {
  const [series] = findSeries(until('2026-03-15', monthly([90, 100, 110])));
  expect(series.amount).toBe(dollars(100));
});

test.each([2, 6])('a charge every %i months keeps its day', (months) => {
  const dates = [0, 1, 2, 3, 4, 5].map((nth) =>
    dayInMonth(addMonths('2025-01', nth * months), 15),
  );
  const rows = dates.slice(0, 3).map((date) => charge(date));
  expect(findSeries(until(dates[2], rows))[0].nextDates).toEqual(
    dates.slice(3),
  );
});

test('a series outlives one missed charge, when the next is on schedule', () => {
  const after = (...dates) =>
    findSeries(
      until(dates.at(-1), [
        ...monthly([9, 9, 9]),
        ...dates.map((date) => charge(date, 9)),
      ]),
    ).map(({ nextDates }) => nextDates[0]);
  expect(after('2026-05-08')).toEqual(['2026-06-08']);
  expect(after('2026-05-08', '2026-06-08')).toEqual(['2026-07-08']);
  expect(after('2026-05-20')).toEqual([]);
});

test.each([
  ['later', ['2025-12-31', '2026-02-02', '2026-03-02']],
  ['earlier', ['2025-12-31', '2026-01-30', '2026-02-27']],
])(
  'a month-end bill that weekends moved %s keeps the month end',
  (_, dates) => {
    const history = until(
      '2026-03-05',
      dates.map((date) => charge(date)),
    );
    expect(findSeries(history)[0].nextDates).toEqual([
      '2026-03-31',
      '2026-04-30',
      '2026-05-31',
    ]);
  },
);

const twiceMonthly = (days, start, count) =>
  Array.from({ length: count }, (_, index) =>
    dayInMonth(
      addMonths('2026-01', Math.floor((start + index) / 2)),
      days[(start + index) % 2],
    ),
  );
const seriesOn = (dates) =>
  findSeries(
    until(
      dates.at(-1),
      dates.map((date) => charge(date, 100)),
    ),
  )[0];
const onFriday = (date) => addDays(date, -Math.max(0, weekdayOf(date) - 4));

test.each([
  [1, 15],
  [15, 31],
  [5, 20],
])('a charge on days %i and %i keeps them, through weekends', (...days) => {
  for (let start = 0; start < 48; start++) {
    const due = twiceMonthly(days, start, 11);
    for (const paid of [due, due.map(onFriday)]) {
      expect(seriesOn(paid.slice(0, 8))).toMatchObject({
        cadence: { name: 'twiceMonthly' },
        monthlyAmount: dollars(200),
        nextDates: due.slice(8),
      });
    }
  }
});

test('three charges are enough to tell twice a month from a fortnight', () => {
  expect(
    seriesOn(['2026-04-01', '2026-04-15', '2026-05-01']).nextDates,
  ).toEqual(['2026-05-15', '2026-06-01', '2026-06-15']);
});

test('a fortnightly charge stays so when a holiday moves one by a day', () => {
  const numbers = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      numbers(0, 365),
      numbers(3, 9),
      numbers(0, 8),
      numbers(-1, 1),
      (start, count, moved, by) => {
        const dates = Array.from({ length: count }, (_, index) =>
          addDays(
            '2026-01-01',
            start + 14 * index + (index === moved ? by : 0),
          ),
        );
        expect(seriesOn(dates).cadence.name).toBe('fortnightly');
      },
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

test('an added series follows a bill whose price and day wander, past a missed one', () => {
  const rows = [
    charge('2026-01-08', 80),
    charge('2026-02-08', 3),
    charge('2026-02-13', 120),
    charge('2026-04-08', 95),
  ];
  const added = { id: rows[0].id, cadence: 'monthly' };
  expect(plannedSeries(until('2026-04-20', rows), [added])[0]).toMatchObject({
    charges: [rows[0], rows[2], rows[3]],
    amount: dollars(95),
    nextDates: ['2026-05-08', '2026-06-08', '2026-07-08'],
  });
});

const planned = (day, rows, added = []) =>
  plannedSeries(until(day, [aRow('2020-01-01', 5), ...rows]), added);

test('an added power bill follows a jump in its amount', () => {
  const rows = monthly([44.1, 118.3, 124.75]).map((row) => ({
    ...row,
    category: 'other',
  }));
  const added = [{ id: rows[0].id, cadence: 'monthly' }];
  const next = (count) =>
    planned(rows[count - 1].date, rows.slice(0, count), added);
  expect(next(2)).toMatchObject([
    { amount: dollars(118.3), nextDates: { 0: '2026-03-08' } },
  ]);
  expect(next(3)).toMatchObject([
    { amount: dollars(118.3), varies: true, charges: rows },
  ]);
});

test('a bill whose amount varies is planned, marked so, and no series', () => {
  const rows = monthly([141.2, 128.75, 96.1, 71.35], 12);
  expect(planned('2026-04-25', rows)).toMatchObject([
    { varies: true, amount: dollars(96.1), nextDates: { 0: '2026-05-12' } },
  ]);
  expect(findSeries(until('2026-04-25', rows))).toEqual([]);
});

test('a yearly bill is planned from its second charge, and a monthly one from its third', () => {
  const premiums = [charge('2025-03-02', 310), charge('2026-03-04', 365)];
  expect(planned('2026-03-10', premiums)).toMatchObject([
    { cadence: { name: 'yearly' }, nextDates: { 0: '2027-03-04' } },
  ]);
  expect(planned('2026-02-10', monthly([9.99, 9.99]))).toEqual([]);
});

test('two subscriptions at one merchant are two bills', () => {
  for (const months of [3, 4, 7]) {
    const rows = [
      ...monthly(Array(months).fill(9.99), 10),
      ...monthly(Array(months).fill(10.99), 25),
    ];
    expect(planned(rows.at(-1).date, rows)).toMatchObject([
      { amount: dollars(9.99), cadence: { name: 'monthly' } },
      { amount: dollars(10.99), cadence: { name: 'monthly' } },
    ]);
  }
});

test('a purchase just before a bill is not its new price', () => {
  const rows = monthly([2.99, 2.99, 2.99, 2.99]);
  expect(
    planned('2026-04-20', [...rows, charge('2026-04-06', 9.99)]),
  ).toMatchObject([{ amount: dollars(2.99), charges: rows }]);
});

test('pay that comes early for a holiday stays monthly, and two payments are no rhythm', () => {
  const paid = [
    '2025-08-29',
    '2025-09-30',
    '2025-10-31',
    '2025-11-28',
    '2025-12-19',
    '2026-01-30',
    '2026-02-27',
  ].map((date) => ({ date }));
  for (let count = 3; count <= paid.length; count++) {
    expect(rhythmOf(paid.slice(0, count))).toMatchObject({ name: 'monthly' });
  }
  expect(rhythmOf(paid.slice(0, 2))).toBeNull();
  expect(rhythmOf([paid[0], paid[1], paid[6]])).toBeNull();
});
