import { dayNumber, type Day, type DayRange } from '../calendar';
import { within, type Transaction } from '../ledger';
import type { Bill } from '../recurring';

/** Spending that is not a bill, between two day numbers, both included. */
export type Everyday = (from: number, to: number) => number;

/** What was spent on each day, by day number less `firstDay`. */
export interface DailySpend {
  firstDay: number;
  amounts: Float64Array;
}

export function dailySpend(
  spending: readonly Transaction[],
  first: Day,
  last: Day,
): DailySpend {
  const firstDay = dayNumber(first);
  const amounts = new Float64Array(dayNumber(last) - firstDay + 1);
  add(amounts, firstDay, within(spending, { from: first, to: last }), 1);
  return { firstDay, amounts };
}

/** Sums any part of `range` in constant time. `daily` must hold the range. */
export function everydaySpend(
  daily: DailySpend,
  bills: readonly Bill[],
  range: DayRange,
): Everyday {
  const first = dayNumber(range.from);
  const running = daily.amounts.slice(
    first - daily.firstDay,
    dayNumber(range.to) - daily.firstDay + 1,
  );
  for (const bill of bills) {
    add(running, first, within(bill.charges, range), -1);
  }
  let sum = 0;
  for (let index = 0; index < running.length; index++) {
    running[index] = sum += running[index] as number;
  }
  const through = (day: number): number =>
    day < first ? 0 : (running[day - first] as number);
  return (from, to) => (from > to ? 0 : through(to) - through(from - 1));
}

function add(
  amounts: Float64Array,
  firstDay: number,
  rows: readonly Transaction[],
  sign: number,
): void {
  for (const row of rows) {
    const index = dayNumber(row.date) - firstDay;
    amounts[index] = (amounts[index] as number) + sign * row.amount;
  }
}
