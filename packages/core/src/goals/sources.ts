import {
  addDays,
  eachMonth,
  earlierDay,
  laterDay,
  monthOf,
  monthRange,
  trailingDays,
  type DayRange,
} from '../calendar';
import { groupBy, nameOf, type History } from '../ledger';
import { money, total, type Money } from '../money';
import { booksOf, savingRows } from './books';
import type { Standing } from './standing';
import { goalDayOn, REDUCE_WINDOW_DAYS } from './timeline';

/** One part of a goal's current figure. The parts add up to it. */
export interface ProgressSource {
  range: DayRange;
  /** Set for a reduce goal, whose parts are merchants. */
  merchantName: string | null;
  amount: Money;
  evidence: string[];
}

/** Save goals: each pay cycle or month, newest first. Reduce goals: the last 30 days' merchants, largest first. */
export function progressSources(
  { goal, timeline }: Standing,
  history: History,
): ProgressSource[] {
  const books = booksOf(history);
  const last = timeline[timeline.length - 1]?.date;
  if (!last) return [];
  if (goal.category) {
    const range = trailingDays(last, REDUCE_WINDOW_DAYS);
    const rows = books.spendingOn(goal.category, range);
    return [...groupBy(rows, nameOf)]
      .map(([merchantName, own]) => ({
        range,
        merchantName,
        amount: total(own),
        evidence: own.map(({ id }) => id),
      }))
      .sort((a, b) => b.amount - a.amount);
  }
  const { method } = goal;
  if (!method) return [];
  const periods =
    method === 'leftOver'
      ? books.cycles().filter(({ to }) => to >= goal.startDate && to < last)
      : eachMonth(monthOf(goal.startDate), monthOf(last)).map(monthRange);
  // A cycle's leftover is credited on the payday after it.
  const lag = method === 'leftOver' ? 1 : 0;
  let before = 0;
  return periods
    .map((period) => {
      const to = earlierDay(period.to, last);
      const held = goalDayOn(timeline, addDays(to, lag))?.amount ?? 0;
      const amount = money(held - before);
      before = held;
      const range = {
        from: lag ? period.from : laterDay(period.from, goal.startDate),
        to,
      };
      const evidence = savingRows(books, method, range).map(({ id }) => id);
      return { range, merchantName: null, amount, evidence };
    })
    .filter(({ amount }) => amount !== 0)
    .reverse();
}
