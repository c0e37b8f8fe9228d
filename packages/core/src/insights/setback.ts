import { addDays, trailingDays } from '../calendar';
import {
  cyclesBefore,
  gapOf,
  LONGEST_CYCLE_DAYS,
  type Standing,
} from '../goals';
import {
  categoryIs,
  categoryOf,
  nameOf,
  within,
  type Transaction,
} from '../ledger';
import { largestOf, type Money } from '../money';
import type { Scene } from './scene';

/** How much the gap has grown since the line last stood lower. */
export function latestSetback(standing: Standing): number {
  const earlier = standing.timeline
    .filter((day) => day.needed < standing.needed && day.onPace !== null)
    .pop();
  return gapOf(standing) - (earlier ? earlier.needed - earlier.amount : 0);
}

/** The one unusual payment of the latest pay cycle that explains at least half of `setback`, and of the whole gap. */
export function causeOf(
  { books, day, standing }: Scene,
  setback: number,
  evidence: readonly Transaction[],
): { name: string; amount: Money } | null {
  const [cycle] = cyclesBefore(books, day, 1);
  if (!cycle || setback <= 0 || standing.goal.method !== 'leftOver')
    return null;
  const rows = within(evidence, cycle).filter(
    (row) => !categoryIs(categoryOf(row), 'blameless'),
  );
  const most = largestOf(rows);
  const largest = rows.find((row) => row.amount === most);
  // A bill that comes every month is part of the plan, not a cause.
  const isUsual = (row: Transaction): boolean =>
    within(
      books.history.spending,
      trailingDays(addDays(cycle.from, -1), LONGEST_CYCLE_DAYS),
    ).some(
      (earlier) =>
        earlier.merchantKey === row.merchantKey &&
        earlier.amount >= row.amount / 2,
    );
  const least = Math.max(setback, gapOf(standing)) / 2;
  if (!largest || largest.amount < least || isUsual(largest)) return null;
  return { name: nameOf(largest), amount: largest.amount };
}
