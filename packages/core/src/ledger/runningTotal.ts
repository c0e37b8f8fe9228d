import { dayNumber, type DayRange } from '../calendar';
import { clamp, money, ZERO, type Money } from '../money';
import type { Transaction } from './transaction';

export type RangeTotal = (range: DayRange) => Money;

/** Sums any range of `rows`, which are sorted by date, in constant time. */
export function runningTotal(rows: readonly Transaction[]): RangeTotal {
  const first = rows[0];
  const last = rows[rows.length - 1];
  if (!first || !last) return () => ZERO;
  const start = dayNumber(first.date);
  const days = dayNumber(last.date) - start + 1;
  const sumBefore = new Float64Array(days + 1);
  let sum = 0;
  let filled = 0;
  let { date } = first;
  for (const row of rows) {
    if (row.date !== date) {
      date = row.date;
      const offset = dayNumber(date) - start;
      while (filled < offset) sumBefore[++filled] = sum;
    }
    sum += row.amount;
  }
  sumBefore[days] = sum;
  const before = (day: number): number =>
    sumBefore[clamp(day - start, 0, days)] ?? 0;
  return ({ from, to }) =>
    from > to
      ? ZERO
      : money(before(dayNumber(to) + 1) - before(dayNumber(from)));
}
