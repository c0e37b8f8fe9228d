import {
  dayNumber,
  earlierDay,
  lengthOf,
  type Day,
  type DayRange,
} from '../calendar';
import type { Account, History } from '../ledger';
import { isUnmatchedTransfer } from './banked';

/** One value for each day from `start`, in minor units. NaN where a balance is unknown. */
export interface DailyBalances {
  start: Day;
  /** Current and savings accounts together. */
  cash: Float64Array;
  cardDebt: Float64Array;
  overdrafts: Float64Array;
  /** Loan money received so far. */
  borrowed: Float64Array;
  /** Card debt paid so far with money that left no linked account, as by a balance transfer. */
  paidFromElsewhere: Float64Array;
}

/** `accounts` are the current accounts, savings and cards. */
export function dailyBalances(
  history: History,
  accounts: readonly Account[],
  range: DayRange,
): DailyBalances {
  const first = dayNumber(range.from);
  const series = (): Float64Array => new Float64Array(lengthOf(range));
  const sums = {
    cash: series(),
    cardDebt: series(),
    overdrafts: series(),
    borrowed: series(),
    paidFromElsewhere: series(),
  };
  const outflows = new Map(accounts.map(({ id }) => [id, series()]));
  for (const row of history.transactions) {
    const own = outflows.get(row.accountId);
    if (!own || row.pending) continue;
    const day = dayNumber(row.date) - first;
    add(own, day, row.amount);
    if (row.trait === 'loan' && row.amount < 0) {
      add(sums.borrowed, day, -row.amount);
    } else if (row.trait === 'cardPayment' && isUnmatchedTransfer(row)) {
      add(sums.paidFromElsewhere, day, -row.amount);
    }
  }
  accumulate(sums.borrowed);
  accumulate(sums.paidFromElsewhere);

  for (const account of accounts) {
    const flows = outflows.get(account.id) as Float64Array;
    const balances = series();
    let end = 0;
    account.coverage.forEach((covered, index) => {
      const to = earlierDay(covered.to, range.to);
      const start = dayNumber(covered.from) - first;
      if (index > 0) balances.fill(NaN, end + 1, start);
      end = dayNumber(to) - first;
      let balance: number = history.balanceOn(account, to) ?? NaN;
      for (let day = end; day >= start; day--) {
        balances[day] = balance;
        balance += flows[day] as number;
      }
    });
    // Marking an account closed does not settle what was owed on it.
    const owed = Math.min(0, balances[end] || 0);
    balances.fill(account.closed ? owed : NaN, end + 1);
    balances.forEach((balance, day) => count(sums, account, day, balance));
  }
  return { start: range.from, ...sums };
}

function count(
  sums: Omit<DailyBalances, 'start'>,
  { type }: Account,
  day: number,
  balance: number,
): void {
  if (type === 'credit') return add(sums.cardDebt, day, -balance);
  // Unknown savings can only make the total too low, so they need not hold a badge back.
  const held = type === 'savings' ? balance || 0 : balance;
  add(sums.cash, day, held);
  add(sums.overdrafts, day, Math.max(0, -held));
}

function add(values: Float64Array, index: number, amount: number): void {
  values[index] = (values[index] as number) + amount;
}

function accumulate(values: Float64Array): void {
  for (let index = 1; index < values.length; index++) {
    add(values, index, values[index - 1] as number);
  }
}
