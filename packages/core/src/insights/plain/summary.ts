import { trailingDays, type Day } from '../../calendar';
import {
  categoryOf,
  groupBy,
  through,
  within,
  type Category,
  type History,
} from '../../ledger';
import { total, type Money } from '../../money';
import type { Finding } from './finding';

export const SUMMARY_DAYS = 30;
const NOTABLE_UNSORTED_SHARE = 0.15;

export interface SummaryFacts {
  rule: 'summary';
  count: number;
  from: Day;
  to: Day;
  /** In the 30 days to `to`, as is `largest`. */
  spent: Money;
  largest: { category: Category; spent: Money } | null;
  /** Spending without a category, when it is enough to be worth sorting. */
  unsorted?: Money;
}

/** Stands in for the backlog of cards that a linked history would otherwise raise. */
export function summary(history: History, day: Day): Finding<SummaryFacts>[] {
  // Later days' rows must not creep into a card that is dated the day of linking.
  const transactions = through(history.transactions, day);
  const from = transactions[0]?.date;
  const to = transactions[transactions.length - 1]?.date;
  if (!from || !to) return [];
  const rows = within(history.spending, trailingDays(to, SUMMARY_DAYS));
  const [largest = null] = [...groupBy(rows, categoryOf)]
    .filter(([category]) => category !== 'other')
    .map(([category, own]) => ({ category, spent: total(own) }))
    .sort((a, b) => b.spent - a.spent);
  const count = transactions.length;
  const spent = total(rows);
  const other = total(rows.filter((row) => categoryOf(row) === 'other'));
  const unsorted = other > spent * NOTABLE_UNSORTED_SHARE ? other : undefined;
  const facts = {
    rule: 'summary',
    count,
    from,
    to,
    spent,
    largest,
    unsorted,
  } as const;
  return [{ subject: '', facts, rows }];
}
