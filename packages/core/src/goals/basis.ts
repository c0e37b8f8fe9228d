import { monthRange, type Day, type Month } from '../calendar';
import { AVERAGED_MONTHS } from '../compass';
import {
  flowsOf,
  fullMonthsBefore,
  within,
  type Category,
  type History,
} from '../ledger';
import { mean, roundMoney, total, type Money } from '../money';
import { booksOf, putAwayIn } from './books';
import type { Goal, SaveMethod } from './goal';

export const COMPARED_MONTHS = 6;

export interface MonthTotal {
  month: Month;
  amount: Money;
}

/** The latest full months before `day`, oldest first. */
export function monthsSpentOn(
  history: History,
  category: Category,
  day: Day,
): MonthTotal[] {
  const books = booksOf(history);
  return fullMonthsBefore(history.covered, day, COMPARED_MONTHS).map(
    (month) => ({
      month,
      amount: total(books.spendingOn(category, monthRange(month))),
    }),
  );
}

/** What each of the latest full months before `day` put away and left over, oldest first. One-offs are left out. */
export function monthsSaved(
  history: History,
  day: Day,
): { month: Month; putAway: Money; leftOver: Money }[] {
  return fullMonthsBefore(history.covered, day, COMPARED_MONTHS).map(
    (month) => ({
      month,
      putAway: putAwayIn(history, monthRange(month)),
      leftOver: flowsOf(within(history.transactions, monthRange(month))).net,
    }),
  );
}

/** The mean of the last three full months. Null without one. */
export function baselineOf(
  history: History,
  category: Category,
  day: Day,
): Money | null {
  const months = monthsSpentOn(history, category, day).slice(-AVERAGED_MONTHS);
  if (months.length === 0) return null;
  return roundMoney(mean(months.map(({ amount }) => amount)));
}

/** Null before any account is linked. */
export function saveMethodOf({ accounts }: History): SaveMethod | null {
  if (accounts.length === 0) return null;
  const hasSavings = accounts.some(
    ({ type, closed }) => type === 'savings' && !closed,
  );
  return hasSavings ? 'savings' : 'leftOver';
}

/** What a goal is measured by, as things stand on `day`. */
export function basisOf(
  { category }: Pick<Goal, 'category'>,
  history: History,
  day: Day,
): Pick<Goal, 'baseline' | 'method'> {
  return category
    ? { baseline: baselineOf(history, category, day), method: null }
    : { baseline: null, method: saveMethodOf(history) };
}
