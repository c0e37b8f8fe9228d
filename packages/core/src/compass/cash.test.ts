import { expect, test } from 'vitest';
import { dayOfMonth, eachDay } from '../calendar';
import { comingPay, NO_BILL_CHOICES } from '../recurring';
import { aHistory, anAccount, aRow, dollars } from '../testing';
import { cashOutlook, compassReader, currentCompass } from '.';

const MONTHLY = {
  1: (day) => aRow(day, 1200, 'Maple Court', { category: 'housing' }),
  18: (day) => aRow(day, 100, 'Savings', { isTransfer: true }),
  20: (day) => aRow(day, 200, 'Riverbend', { category: 'utilities' }),
  25: (day) => aRow(day, -2400, 'Harbour Works', { category: 'income' }),
};

/** Spends 30 a day, and about breaks even. From 10 June to the eve of pay, 720 goes out. */
function at(balance, { day = '2026-06-10', today = day, extra = [] } = {}) {
  const rows = eachDay({ from: '2026-01-01', to: day }).flatMap((date) => [
    aRow(date, 30),
    ...(MONTHLY[dayOfMonth(date)] ? [MONTHLY[dayOfMonth(date)](date)] : []),
  ]);
  const held = {
    currentBalance: balance === null ? null : dollars(balance),
    balanceDate: day,
  };
  const history = aHistory(
    [...rows, ...extra],
    [anAccount('2026-01-01', day, held)],
  );
  const cash = cashOutlook(
    history,
    NO_BILL_CHOICES,
    comingPay(history, today),
    today,
  );
  const read = compassReader(history, { from: day, to: day });
  return currentCompass(read, day, { today, cash });
}
const splurge = (amount) => [
  aRow('2026-06-10', amount, 'To Mum', { isTransfer: true }),
];

test('the lowest point counts bills, standing transfers and usual days', () => {
  expect(at(2000)).toMatchObject({
    cash: {
      payday: '2026-06-25',
      low: dollars(1280),
      lowOn: '2026-06-24',
      isShort: false,
    },
    allowance: { limitedBy: null },
  });
});

test('going below zero takes the headline, and the daily figure is what the cash allows', () => {
  expect(at(580, { extra: splurge(500) })).toMatchObject({
    verdict: { kind: 'cash' },
    cash: { low: dollars(-140), floor: 0 },
    allowance: { perDay: dollars(20), limitedBy: 'cash' },
  });
});

test('the cash bounds the daily figure before it runs short', () => {
  expect(at(748)).toMatchObject({
    cash: { isShort: false },
    allowance: { perDay: dollars(32), limitedBy: 'cash' },
  });
});

test('a member who lives in an overdraft is warned only of a deeper one', () => {
  expect(at(100).cash).toMatchObject({ low: dollars(-620), isShort: true });
  const repaid = [aRow('2026-06-09', -50, 'Refund')];
  expect(at(150, { extra: repaid }).cash).toMatchObject({ isShort: false });
  expect(at(-300, { extra: splurge(400) }).cash.isShort).toBe(true);
});

test('pay that fell due since the data ends is assumed, and said to be', () => {
  expect(
    at(500, { day: '2026-06-22', today: '2026-06-27' }).cash,
  ).toMatchObject({
    payday: '2026-07-25',
    assumesPay: true,
  });
});

test('without a balance or with stale data there is no projection', () => {
  expect(at(null).cash).toBeNull();
  expect(at(2000, { today: '2026-06-21' }).cash).toBeNull();
});
