import { mean, median, percentiles } from '../money';
import type { Everyday } from './everyday';

export const HABIT_MONTHS = 12;
const HABIT_WEEKS = 52;
/** With fewer weeks than this, stretches that start on any weekday are compared. */
const MIN_WEEKS = 8;
const LOW_SHARE = 0.1;
const HIGH_SHARE = 0.9;

/** Day numbers, both included. */
export interface Span {
  from: number;
  to: number;
}

export interface PastSpending {
  everyday: Everyday;
  /** Full months, newest first. */
  months: readonly Span[];
  covered: readonly Span[];
}

/** Everyday spending expected in the rest of the month. */
export interface Remainder {
  likely: number;
  low: number;
  high: number;
}

/**
 * Asks the past two questions: what followed this date in earlier months, and what did stretches
 * of these same weekdays cost? Each is asked of the last half-year and year. Medians keep one-offs out.
 */
export function remainderAfter(
  past: PastSpending,
  month: Span,
  today: number,
): Remainder {
  const daysLeft = month.to - today;
  if (daysLeft === 0) return { likely: 0, low: 0, high: 0 };
  const elapsed = today - month.from + 1;
  const byDate = past.months.map(({ from, to }) =>
    past.everyday(from + elapsed, to),
  );
  const weekly = stretches(past, today, daysLeft, 7);
  const byLength =
    weekly.length >= MIN_WEEKS ? weekly : stretches(past, today, daysLeft, 1);
  const [low = 0, middle = 0, high = 0] = percentiles(byLength, [
    LOW_SHARE,
    0.5,
    HIGH_SHARE,
  ]);
  const answers: number[] = [];
  if (byDate.length > 0) {
    answers.push(median(byDate), median(byDate.slice(0, HABIT_MONTHS / 2)));
  }
  if (byLength.length > 0) {
    answers.push(middle, median(byLength.slice(0, HABIT_WEEKS / 2)));
  }
  return { likely: mean(answers), low, high };
}

/** What a day usually costs, by the latest runs of four weeks, or of one while those are few. */
export function usualDay(past: PastSpending, today: number): number {
  const months = stretches(past, today, 28, 7).slice(0, HABIT_WEEKS / 2);
  return months[0] === undefined
    ? mean(stretches(past, today, 7, 7)) / 7
    : median(months) / 28;
}

/** What each covered run of `days` days cost, newest first, starting `step` days apart. */
function stretches(
  { everyday, covered }: PastSpending,
  today: number,
  days: number,
  step: number,
): number[] {
  const costs: number[] = [];
  const newest = today + 1 - Math.ceil(days / step) * step;
  for (let index = covered.length - 1; index >= 0; index--) {
    const span = covered[index] as Span;
    const overshoot = Math.max(0, newest + days - 1 - span.to);
    const oldest = Math.max(span.from, today + 1 - HABIT_WEEKS * 7);
    let from = newest - Math.ceil(overshoot / step) * step;
    for (; from >= oldest; from -= step) {
      costs.push(everyday(from, from + days - 1));
    }
  }
  return costs;
}
