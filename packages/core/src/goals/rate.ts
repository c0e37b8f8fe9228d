import {
  addDays,
  DAYS_PER_MONTH,
  laterDay,
  lengthOf,
  shiftMonths,
  type Day,
  type DayRange,
} from '../calendar';
import type { History } from '../ledger';
import { mean } from '../money';
import { monthsSaved } from './basis';
import { cyclesBefore, type Books } from './books';
import type { SaveMethod } from './goal';

const RATE_MONTHS = 3;
const RATE_DAYS = 84;
const MIN_RATE_DAYS = 28;
/** An arrival further off than this says nothing useful. */
const HORIZON_DAYS = 3650;

/**
 * About the last 90 days, cut to whole months or whole pay cycles, so that the rate does not
 * jump with the number of paydays in the window. Null while the history is too short.
 */
export function rateWindow(
  books: Books,
  method: SaveMethod,
  day: Day,
): DayRange | null {
  const window =
    method === 'savings' ? latestMonths(books, day) : latestCycles(books, day);
  return window && lengthOf(window) >= MIN_RATE_DAYS ? window : null;
}

function latestMonths({ history }: Books, day: Day): DayRange | null {
  const covered = history.covered.find(
    ({ from, to }) => from <= day && day <= to,
  );
  const from = addDays(shiftMonths(day, -RATE_MONTHS), 1);
  return covered ? { from: laterDay(from, covered.from), to: day } : null;
}

function latestCycles(books: Books, day: Day): DayRange | null {
  const [latest, ...earlier] = cyclesBefore(books, day).reverse();
  if (!latest) return null;
  const window = { ...latest };
  for (const cycle of earlier) {
    const isAdjoining = addDays(cycle.to, 1) === window.from;
    if (!isAdjoining || lengthOf(window) >= RATE_DAYS) break;
    window.from = cycle.from;
  }
  return window;
}

/** A usual month: the mean without the best and the worst, so that one lump moves nothing. */
export function steady(months: readonly number[]): number {
  if (months.length === 0) return 0;
  const sorted = [...months].sort((a, b) => a - b);
  return mean(sorted.length > 2 ? sorted.slice(1, -1) : sorted);
}

/** What a usual month before `day` puts away, and what it leaves unspent beyond that. */
export function usualSaving(
  history: History,
  day: Day,
): { putAway: number; unspent: number } {
  const months = monthsSaved(history, day);
  const putAway = Math.max(0, steady(months.map((one) => one.putAway)));
  const leftOver = steady(months.map((one) => one.leftOver));
  return { putAway, unspent: Math.max(0, leftOver - putAway) };
}

/** Minor units a day. Zero while it is unknown. */
export function savingRate(books: Books, method: SaveMethod, day: Day): number {
  const { putAway, unspent } = usualSaving(books.history, day);
  return (putAway + (method === 'leftOver' ? unspent : 0)) / DAYS_PER_MONTH;
}

/** Null when nothing is being saved, or too little to arrive within ten years. */
export function arrivalAt(
  dailyRate: number,
  remaining: number,
  from: Day,
): Day | null {
  if (dailyRate <= 0) return null;
  const days = Math.ceil(remaining / dailyRate);
  return days > HORIZON_DAYS ? null : addDays(from, days);
}
