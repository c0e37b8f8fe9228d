import { expect, test } from 'vitest';
import { statementPeriod } from '.';
import { addDays, eachDay } from '../calendar';
import { dollars } from '../testing';
import { aLedger, aSource, upload, type Line } from './testing/statements';

const range = (from, to) => ({ from: `2026-${from}`, to: `2026-${to}` });
const every = (step, from, to) =>
  eachDay(range(from, to))
    .filter((_, at) => at % step === 0)
    .map((day): Line => [day, 'FERNLEAF GROCER', 10]);

function holesAfter(first, second, [before, after] = []) {
  const { ledger } = upload(aLedger(), first, before);
  return upload(ledger, second, after).ledger.accounts[0].coverage.length - 1;
}

test.each([
  ['two days', 'daily', 1, 2, 1],
  ['a week', 'daily', 1, 7, 1],
  ['three days', 'every other day', 2, 3, 0],
  ['a week', 'every other day', 2, 7, 1],
  ['six days', 'weekly', 7, 6, 0],
  ['a month', 'weekly', 7, 30, 1],
])(
  '%s between the files of an account used %s',
  (_, __, step, silent, holes) => {
    const first = every(step, '04-11', '06-09');
    const next = addDays(first.at(-1)[0], silent + 1).slice(5);
    expect(holesAfter(first, every(step, next, '08-30'))).toBe(holes);
  },
);

test('weekly files of a bank that posts on weekdays cover the weekends, and a long one', () => {
  let ledger = aLedger();
  for (let week = 0; week < 12; week++) {
    const monday = addDays('2026-03-09', 7 * week);
    const days = {
      from: addDays(monday, Number(week === 6)),
      to: addDays(monday, 4),
    };
    ({ ledger } = upload(
      ledger,
      eachDay(days).map((day) => [day, 'SHOP', 1]),
    ));
  }
  expect(ledger.accounts[0].coverage).toEqual([range('03-09', '05-29')]);
});

const [may, june] = [every(1, '05-11', '06-09'), every(1, '06-17', '06-26')];

test('a week is covered when the balances chain, and only then', () => {
  const balances = (closing) => [
    { balance: { amount: dollars(500), date: '2026-06-09' } },
    { balance: { amount: dollars(closing), date: '2026-06-26' } },
  ];
  expect(holesAfter(may, june, balances(400))).toBe(0);
  expect(holesAfter(may, june, balances(330))).toBe(1);
});

test('a week is covered when the stated periods meet', () => {
  const periods = [range('05-11', '06-12'), range('06-13', '06-26')];
  const stated = periods.map((period) => ({ period }));
  expect(holesAfter(may, june, stated)).toBe(0);
});

test('a first row on the 7th covers from the 1st only where such a silence is ordinary', () => {
  const startOf = (step) =>
    statementPeriod([aSource(every(step, '05-07', '06-30'))], '2026-12-01')
      .from;
  expect([1, 7].map(startOf)).toEqual(['2026-05-07', '2026-05-01']);
});
