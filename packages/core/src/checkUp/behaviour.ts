import { monthOf } from '../calendar';
import { byDate, type Transaction } from '../ledger';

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
  const amounts = rows.map(({ amount }) => amount);
  return (
    new Set(amounts).size > 1 &&
    amounts.filter(isRound).length >= rows.length * MOST
  );
}

/** About once a month, at a price that mostly repeats the one before. */
export function isMonthly(rows: Rows): boolean {
  const amounts = [...rows].sort(byDate).map(({ amount }) => amount);
  const least =
    new Set(amounts).size === 1 ? MONTHLY_MONTHS - 1 : MONTHLY_MONTHS;
  if (monthsOf(rows) < Math.max(least, rows.length * MONTHLY_SHARE))
    return false;
  const repeats = amounts.filter(
    (amount, at) =>
      Math.abs(amount / (amounts[at - 1] ?? amount) - 1) <= SAME_AMOUNT_SHARE,
  );
  return repeats.length >= rows.length * MOST;
}
