import { monthOf } from '../calendar';
import { byDate, type Transaction } from '../ledger';

const MONTHLY_MONTHS = 3;
/** Leaves room for a second payment in a few months. */
const MONTHLY_SHARE = 0.7;
const SAME_AMOUNT_SHARE = 0.1;
const MINOR_SHARE = 0.1;
const MOST = 0.7;

type Rows = readonly Pick<Transaction, 'date' | 'amount'>[];

/** A sum as people choose them, and prices rarely are: 80, 250 or 1,750. */
export function isRound(amount: number): boolean {
  return amount % 5000 === 0 || /^-?\d\d?000+$/.test(String(amount));
}

export function monthsOf(rows: Rows): number {
  return new Set(rows.map(({ date }) => monthOf(date))).size;
}

/** In more than one month, not counting a small fee beside one large payment. `rows` are largest first. */
export function keepsComing(rows: Rows): boolean {
  const least = Math.abs(rows[0]?.amount ?? 0) * MINOR_SHARE;
  return monthsOf(rows.filter(({ amount }) => Math.abs(amount) >= least)) > 1;
}

/** Mostly round sums, and no monthly bill. */
export function areChosenSums(rows: Rows): boolean {
  const round = rows.filter(({ amount }) => isRound(amount)).length;
  return round > 1 && round >= rows.length * MOST && !isMonthly(rows);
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
