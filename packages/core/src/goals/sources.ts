import {
  eachMonth,
  earlierDay,
  laterDay,
  monthOf,
  monthRange,
  trailingDays,
  type DayRange,
} from '../calendar';
import {
  changesWealth,
  groupBy,
  nameOf,
  within,
  type History,
} from '../ledger';
import { money, total, type Money } from '../money';
import { booksOf, savingsMoves } from './books';
import { measuredThrough, type Standing } from './standing';
import { goalDayOn, REDUCE_WINDOW_DAYS } from './timeline';

/** One part of a goal's current figure. The parts add up to it. */
export interface ProgressSource {
  range: DayRange;
  /** Set for a reduce goal, whose parts are merchants. */
  merchantName: string | null;
  /** What stayed unspent, as against what was put away. */
  isLeftOver: boolean;
  amount: Money;
  evidence: string[];
}

/** Save goals: what was left over, then what each month put away, newest first. Reduce goals: the last 30 days' merchants, largest first. */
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
        isLeftOver: false,
        amount: total(own),
        evidence: own.map(({ id }) => id),
      }))
      .sort((a, b) => b.amount - a.amount);
  }
  let before = 0;
  const moves = eachMonth(monthOf(goal.startDate), monthOf(last)).map(
    (month) => {
      const { from, to } = monthRange(month);
      const range = {
        from: laterDay(from, goal.startDate),
        to: earlierDay(to, last),
      };
      const held = goalDayOn(timeline, range.to)?.putAway ?? 0;
      const amount = money(held - before);
      before = held;
      const evidence = savingsMoves(history, range).map(({ id }) => id);
      return { range, merchantName: null, isLeftOver: false, amount, evidence };
    },
  );
  const range = {
    from: goal.startDate,
    to: measuredThrough(goal, books, last),
  };
  const amount = money((timeline.at(-1)?.amount ?? 0) - before);
  const rows = amount === 0 ? [] : within(history.transactions, range);
  const evidence = rows.filter(changesWealth).map(({ id }) => id);
  return [
    ...moves,
    { range, merchantName: null, isLeftOver: true, amount, evidence },
  ]
    .filter((source) => source.amount !== 0)
    .reverse();
}
