import { describe, expect, test } from 'vitest';
import { addDays, eachMonth, monthRange, weekdayOf } from '../calendar';
import { aHistory, aRow } from '../testing';
import { findPaydays } from './pay';

const months = (first, last, rowsOf) => eachMonth(first, last).flatMap(rowsOf);
const pay = (day, amount = 3000) => aRow(day, -amount, 'Acme Payroll');

describe('paydays', () => {
  test('twice a month are all found through weekends, and the next keeps its day', () => {
    const due = months('2026-01', '2027-12', (month) => [
      `${month}-15`,
      monthRange(month).to,
    ]);
    const paid = due.map((day) =>
      addDays(day, -Math.max(0, weekdayOf(day) - 4)),
    );
    const paydays = findPaydays(paid.map((day) => pay(day)));
    expect(paydays.map(({ date }) => date)).toEqual(paid.slice(2));
    expect(paydays.slice(6, -1).map((payday) => payday.next(1))).toEqual(
      due.slice(9),
    );
  });

  const dates = (rows) =>
    findPaydays(aHistory(rows).transactions).map(({ date }) => date);
  const three = ['2026-01-25', '2026-02-25', '2026-03-25'].map((day) =>
    pay(day),
  );

  test('start with the third steady deposit', () => {
    expect(dates(three)).toEqual(['2026-03-25']);
  });

  test('go on after a December that was paid before the holidays', () => {
    const days = ['2026-10-30', '2026-11-30', '2026-12-18', '2027-01-29'];
    expect(dates(days.map((day) => pay(day)))).toEqual(days.slice(2));
  });

  test('survive repaid expenses and one inheritance', () => {
    expect(
      dates([
        ...three,
        pay('2026-03-10', 80),
        aRow('2026-03-01', -50_000, 'Estate'),
      ]),
    ).toEqual(['2026-03-25']);
  });

  test('are not made of interest, or of irregular invoices', () => {
    const interest = ['01', '02', '03'].map((month) =>
      aRow(`2026-${month}-28`, -2, 'Interest'),
    );
    const invoices = ['2026-01-05', '2026-01-15', '2026-03-20'].map((day) =>
      aRow(day, -2000, 'Client'),
    );
    expect(dates([...interest, ...invoices])).toEqual([]);
  });
});
