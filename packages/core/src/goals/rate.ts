import {
  addDays,
  laterDay,
  lengthOf,
  shiftMonths,
  type Day,
  type DayRange,
} from '../calendar';
import { cyclesBefore, savedIn, type Books } from './books';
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

/** Minor units a day. Zero while it is unknown. */
export function savingRate(books: Books, method: SaveMethod, day: Day): number {
  const window = rateWindow(books, method, day);
  return window ? savedIn(books, method, window) / lengthOf(window) : 0;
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
