import { dayOfMonth, daysInMonth, monthOf } from '../calendar';
import {
  areSameRows,
  categoryOf,
  isSpending,
  type Category,
  type Transaction,
} from '../ledger';
import { figuresOf, type Figures } from './figures';

const LONGEST_MONTH = 31;

/** Everything that needs a pass over one month's rows. Arrays hold each day's posted sum, from the 1st. */
export interface Tally extends Figures {
  rows: readonly Transaction[];
  /** The accounts that were savings then. */
  savingsIds: ReadonlySet<string>;
  /** By account id. */
  outflows: Map<string, Float64Array>;
  borrowed: Float64Array;
  /** The most days in a row without a transaction. */
  silence: number;
  subscriptions: Transaction[];
  fees: Transaction[];
}

// Rows are never mutated, so a month whose rows are the same objects need not be read again after an edit elsewhere.
const tallies = new WeakMap<Transaction, { savings: string; tally: Tally }>();

/** `rows` are all of one month. */
export function tallyOf(
  rows: readonly Transaction[],
  savingsIds: readonly string[],
): Tally {
  const [first] = rows;
  const savings = savingsIds.join();
  const known = first && tallies.get(first);
  if (known?.savings === savings && areSameRows(known.tally.rows, rows)) {
    return known.tally;
  }
  const tally = count(rows, new Set(savingsIds));
  if (first) tallies.set(first, { savings, tally });
  return tally;
}

function count(
  rows: readonly Transaction[],
  savingsIds: ReadonlySet<string>,
): Tally {
  const spentOn = (category: Category): Transaction[] =>
    rows.filter((row) => categoryOf(row) === category && isSpending(row));
  const tally: Tally = {
    ...figuresOf(rows, savingsIds),
    rows,
    savingsIds,
    outflows: new Map(),
    borrowed: new Float64Array(LONGEST_MONTH),
    silence: 0,
    subscriptions: spentOn('subscriptions'),
    fees: spentOn('fees').filter((row) => !row.pending),
  };
  let date = '';
  let day = -1;
  const reach = (next: number): void => {
    tally.silence = Math.max(tally.silence, next - day - 1);
    day = next;
  };
  for (const row of rows) {
    if (row.pending) continue;
    if (row.date !== date) reach(dayOfMonth((date = row.date)) - 1);
    let own = tally.outflows.get(row.accountId);
    if (!own) {
      own = new Float64Array(LONGEST_MONTH);
      tally.outflows.set(row.accountId, own);
    }
    addAt(own, day, row.amount);
    if (row.trait === 'loan' && row.amount < 0) {
      addAt(tally.borrowed, day, -row.amount);
    }
  }
  reach(date ? daysInMonth(monthOf(date)) : LONGEST_MONTH);
  return tally;
}

export function addAt(
  values: Float64Array,
  index: number,
  amount: number,
): void {
  values[index] = (values[index] as number) + amount;
}
