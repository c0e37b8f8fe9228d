import { laterDay, trailingDays } from '../calendar';
import { rateWindow, REDUCE_WINDOW_DAYS, savingRows } from '../goals';
import {
  categoryIs,
  isIncome,
  within,
  type Category,
  type Transaction,
} from '../ledger';
import { isEssential, type Scene } from './scene';
import { categorySubject } from './subject';

/** Whatever a goal says, no card urges cutting these. An uncategorised payment may be a mortgage. */

/** A reduce goal's category, when cards may speak about spending less on it. */
export function coachedCategory(scene: Scene): Category | null {
  const { category } = scene.standing.goal;
  if (!category || categoryIs(category, 'neverCut')) return null;
  return isEssential(scene, categorySubject(category)) ? null : category;
}

/** The rows behind a goal's recent progress. When nothing was saved, the pay that it could have come from. */
export function progressRows(scene: Scene): Transaction[] {
  const { books, day, history } = scene;
  const { category, method, startDate } = scene.standing.goal;
  const lastMonth = trailingDays(day, REDUCE_WINDOW_DAYS);
  if (category) return books.spendingOn(category, lastMonth);
  if (!method) return [];
  const { from, to } = rateWindow(books, method, day) ?? lastMonth;
  // What is left over rests on every row since the start: the latest cycles stand for them.
  const since = method === 'savings' ? startDate : laterDay(from, startDate);
  const rows = savingRows(books, method, { from: since, to });
  return rows.length > 0
    ? rows
    : within(history.transactions, { from, to }).filter(isIncome);
}
