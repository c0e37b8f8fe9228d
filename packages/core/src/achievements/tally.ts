import { dayOfMonth } from '../calendar';
import {
  areSameRows,
  categoryOf,
  isSpending,
  type Transaction,
} from '../ledger';
import { isUnmatchedTransfer } from './banked';
import { figuresOf, type Figures } from './figures';

const LONGEST_MONTH = 31;

/** Everything that needs a pass over one month's rows. Arrays hold each day's posted sum, from the 1st. */
export interface Tally {
  rows: readonly Transaction[];
  figures: Figures;
  /** By account id. */
  outflows: Map<string, Float64Array>;
  borrowed: Float64Array;
  /** Card payments received, less those sent, whose other leg is in no linked account. */
  paidFromElsewhere: Float64Array;
  subscriptions: Transaction[];
}

// Rows are never mutated, so a month whose rows are the same objects need not be read again after an edit elsewhere.
const tallies = new WeakMap<Transaction, { savings: string; tally: Tally }>();

/** `rows` are all of one month. */
export function tallyOf(
  rows: readonly Transaction[],
  savingsIds: ReadonlySet<string>,
): Tally {
  const [first] = rows;
  const savings = [...savingsIds].join();
  const known = first && tallies.get(first);
  if (known?.savings === savings && areSameRows(known.tally.rows, rows)) {
    return known.tally;
  }
  const tally = count(rows, savingsIds);
  if (first) tallies.set(first, { savings, tally });
  return tally;
}

export function isSubscription(row: Transaction): boolean {
  return categoryOf(row) === 'subscriptions' && isSpending(row);
}

function count(
  rows: readonly Transaction[],
  savingsIds: ReadonlySet<string>,
): Tally {
  const tally: Tally = {
    rows,
    figures: figuresOf(rows, savingsIds),
    outflows: new Map(),
    borrowed: new Float64Array(LONGEST_MONTH),
    paidFromElsewhere: new Float64Array(LONGEST_MONTH),
    subscriptions: rows.filter(isSubscription),
  };
  let date = '';
  let day = 0;
  for (const row of rows) {
    if (row.pending) continue;
    if (row.date !== date) day = dayOfMonth((date = row.date)) - 1;
    let own = tally.outflows.get(row.accountId);
    if (!own) {
      own = new Float64Array(LONGEST_MONTH);
      tally.outflows.set(row.accountId, own);
    }
    addAt(own, day, row.amount);
    if (row.trait === 'loan' && row.amount < 0) {
      addAt(tally.borrowed, day, -row.amount);
    } else if (row.trait === 'cardPayment' && isUnmatchedTransfer(row)) {
      addAt(tally.paidFromElsewhere, day, -row.amount);
    }
  }
  return tally;
}

export function addAt(
  values: Float64Array,
  index: number,
  amount: number,
): void {
  values[index] = (values[index] as number) + amount;
}
