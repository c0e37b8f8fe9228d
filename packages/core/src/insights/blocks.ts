import {
  addDays,
  covers,
  DAYS_PER_MONTH,
  daysBetween,
  earlierDay,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import { within, type History, type Transaction } from '../ledger';
import { mean, total } from '../money';

export const BLOCK_DAYS = 28;
export const BLOCK_WEEKS = 4;
const BASELINE_BLOCKS = 3;
// Two, so that a three-month statement is enough to start.
export const MIN_BASELINE_BLOCKS = 2;

/** The last four weeks, and the blocks before them that say what is usual. */
export interface Blocks {
  recent: DayRange;
  baseline: DayRange[];
  before: DayRange;
  whole: DayRange;
}

export function blocksOn({ covered }: History, day: Day): Blocks | null {
  for (let count = BASELINE_BLOCKS; count >= MIN_BASELINE_BLOCKS; count--) {
    const whole = trailingDays(day, (count + 1) * BLOCK_DAYS);
    if (!covers(covered, whole)) continue;
    return {
      recent: trailingDays(day, BLOCK_DAYS),
      baseline: Array.from({ length: count }, (_, index) =>
        trailingDays(addDays(day, (index - count) * BLOCK_DAYS), BLOCK_DAYS),
      ),
      before: { from: whole.from, to: addDays(day, -BLOCK_DAYS) },
      whole,
    };
  }
  return null;
}

/**
 * The blocks that advice taken on `day` is measured against. With too short a history for a baseline,
 * that is one block: the latest that ends before the last four weeks, or else the latest that there is.
 */
export function baselineOn(history: History, day: Day): DayRange[] {
  const blocks = blocksOn(history, day);
  if (blocks) return blocks.baseline;
  const { covered } = history;
  const [block] = [addDays(day, -BLOCK_DAYS), day]
    .flatMap((last) =>
      covered
        .map(({ to }) => trailingDays(earlierDay(to, last), BLOCK_DAYS))
        .reverse(),
    )
    .filter((one) => covers(covered, one));
  return block ? [block] : [];
}

export function usualSpend(
  rows: readonly Transaction[],
  blocks: Blocks,
): number {
  return mean(blocks.baseline.map((block) => total(within(rows, block))));
}

export function usualCount(
  rows: readonly Transaction[],
  blocks: Blocks,
): number {
  return within(rows, blocks.before).length / blocks.baseline.length;
}

export function perMonth(amount: number, days: number): number {
  return (amount * DAYS_PER_MONTH) / days;
}

export function perWeek(monthly: number): number {
  return (monthly * 7) / DAYS_PER_MONTH;
}

/** How many seven-day stretches, counted back from `day`, hold one of `rows`. */
export function weeksWith(rows: readonly Transaction[], day: Day): number {
  return new Set(rows.map((row) => Math.floor(daysBetween(row.date, day) / 7)))
    .size;
}
