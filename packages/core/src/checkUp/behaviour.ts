import { monthOf } from '../calendar';
import { median } from '../money';
import type { Transaction } from '../ledger';

const MONTHLY_MONTHS = 3;
/** Leaves room for a second payment in a few months. */
const MONTHLY_SHARE = 0.7;
const SAME_AMOUNT_SHARE = 0.1;
const MOST = 0.7;

type Rows = readonly Pick<Transaction, 'date' | 'amount'>[];

/** At most two digits before the zeros, as people choose them: 250 or 1,500, in any currency. */
export function isRound(amount: number): boolean {
  return /^-?\d\d?000+$/.test(String(amount));
}

export function monthsOf(rows: Rows): number {
  return new Set(rows.map(({ date }) => monthOf(date))).size;
}

/** Most are round sums, and they are not all one price. */
export function areChosenSums(rows: Rows): boolean {
  return (
    most(rows, isRound) && new Set(rows.map(({ amount }) => amount)).size > 1
  );
}

/** About the same amount, about once a month. */
export function isMonthly(rows: Rows): boolean {
  const isOnePrice = rows.every(({ amount }) => amount === rows[0]?.amount);
  const least = isOnePrice ? MONTHLY_MONTHS - 1 : MONTHLY_MONTHS;
  if (monthsOf(rows) < Math.max(least, rows.length * MONTHLY_SHARE))
    return false;
  const usual = median(rows.map(({ amount }) => amount));
  return most(
    rows,
    (amount) => Math.abs(amount / usual - 1) <= SAME_AMOUNT_SHARE,
  );
}

function most(rows: Rows, holds: (amount: number) => boolean): boolean {
  const count = rows.filter(({ amount }) => holds(amount)).length;
  return count > 0 && count >= rows.length * MOST;
}
