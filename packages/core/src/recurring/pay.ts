import {
  addDays,
  addMonths,
  daysBetween,
  eachMonth,
  monthOf,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import {
  areSameRows,
  groupBy,
  isIncome,
  within,
  type Transaction,
} from '../ledger';
import { median, medianAmount, roundMoney, total, type Money } from '../money';
import { scheduleOf } from './cadence';
import { rhythmOf } from './rhythm';

export const PAY_WINDOW_DAYS = 110;
/** Long enough to see the usual day of the month through holidays and weekends. */
export const RHYTHM_WINDOW_DAYS = 2 * PAY_WINDOW_DAYS;
const PAYS_IN_A_ROW = 3;
const MAIN_PAYER_SHARE = 0.3;
const SHORTEST_CYCLE_DAYS = 6;
export const LONGEST_CYCLE_DAYS = 38;
const SMALLEST_PAY_SHARE = 0.4;

export interface Payday {
  date: Day;
  deposit: Transaction;
  /** The two deposits before it, oldest first. */
  earlier: Transaction[];
  /** The median of the three. */
  usualPay: Money;
  cycleDays: number;
  /** When the nth pay after it is due. Monthly and twice-monthly pay keep their days of the month. */
  next: (nth: number) => Day;
}

// Rows never change in place, so a day is judged again only when its own window has changed.
const judged = new WeakMap<
  Transaction,
  { recent: Transaction[]; payday: Payday | null }
>();

/**
 * The days on which the member's largest payer paid for at least the third time running at a steady
 * interval. Each is judged on earlier rows only, so later data never moves one.
 */
export function findPaydays(rows: readonly Transaction[]): Payday[] {
  const income = rows.filter(isIncome);
  const days = new Set(income.map((row) => row.date));
  return [...days].flatMap((day) => {
    const recent = within(income, trailingDays(day, RHYTHM_WINDOW_DAYS));
    const last = recent.at(-1) as Transaction;
    let known = judged.get(last);
    if (!known || !areSameRows(known.recent, recent)) {
      known = { recent, payday: paydayOn(day, recent) };
      judged.set(last, known);
    }
    return known.payday ?? [];
  });
}

function paydayOn(day: Day, income: readonly Transaction[]): Payday | null {
  const payer = mainPayer(within(income, trailingDays(day, PAY_WINDOW_DAYS)));
  if (payer[payer.length - 1]?.date !== day) return null;
  const paid = wages(payer);
  const [first, second, deposit] = paid.slice(-PAYS_IN_A_ROW);
  if (!first || !second || deposit?.date !== day) return null;
  const earlier = income.filter(
    (row) => row.merchantKey === deposit.merchantKey && row.date < first.date,
  );
  const pays = [
    ...wages([...earlier, first]).filter((row) => row !== first),
    first,
    second,
    deposit,
  ];
  const cadence = rhythmOf(pays);
  if (!cadence || cadence.days > LONGEST_CYCLE_DAYS) return null;
  return {
    date: day,
    deposit,
    earlier: [first, second],
    usualPay: roundMoney(-medianAmount([first, second, deposit])),
    cycleDays: cadence.days,
    next: scheduleOf(pays, cadence),
  };
}

/** The largest repeat payer's deposits, unless it is a trickle such as interest. One windfall does not unseat it. */
function mainPayer(income: readonly Transaction[]): Transaction[] {
  const payer = [...groupBy(income, (row) => row.merchantKey).values()]
    .filter((rows) => rows.length >= PAYS_IN_A_ROW)
    .reduce((most, rows) => (total(rows) < total(most) ? rows : most), []);
  const largestOther = income
    .filter((row) => row.merchantKey !== payer[0]?.merchantKey)
    .reduce((most, row) => Math.max(most, -row.amount), 0);
  const received = -total(income) - largestOther;
  return -total(payer) >= received * MAIN_PAYER_SHARE ? payer : [];
}

/** Leaves out an employer's small repayments of expenses, and second deposits within one cycle. */
function wages(deposits: readonly Transaction[]): Transaction[] {
  const largestThree = deposits
    .map((row) => -row.amount)
    .sort((a, b) => b - a)
    .slice(0, PAYS_IN_A_ROW);
  const floor = median(largestThree) * SMALLEST_PAY_SHARE;
  const kept: Transaction[] = [];
  for (const row of deposits) {
    const last = kept[kept.length - 1];
    const isApart =
      !last || daysBetween(last.date, row.date) >= SHORTEST_CYCLE_DAYS;
    if (-row.amount >= floor && isApart) kept.push(row);
  }
  return kept;
}

/** The completed pay cycles within `known`: payday to payday, or calendar months while pay is irregular. */
export function payCycles(
  paydays: readonly Payday[],
  known: DayRange,
): DayRange[] {
  const monthStarts = eachMonth(
    addMonths(monthOf(addDays(known.from, -1)), 1),
    monthOf(known.to),
  )
    .map((month) => `${month}-01`)
    .filter(
      (day) => !within(paydays, trailingDays(day, LONGEST_CYCLE_DAYS)).length,
    );
  const starts = [
    ...within(paydays, known).map(({ date }) => date),
    ...monthStarts,
  ].sort();
  return starts.slice(1).map((next, index) => ({
    from: starts[index] as Day,
    to: addDays(next, -1),
  }));
}
