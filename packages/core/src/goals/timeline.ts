import {
  addDays,
  covers,
  daysBetween,
  eachDay,
  monthRange,
  trailingDays,
  type Day,
} from '../calendar';
import { runningTotal, type History } from '../ledger';
import { total, ZERO } from '../money';
import { booksOf, type Books } from './books';
import { decidingMonth, termsOn, type Goal, type GoalDay } from './goal';
import { canJudge, lifeOf, neededOn } from './pace';
import { savingDays } from './savingDays';

export const REDUCE_WINDOW_DAYS = 30;

export type GoalTimelines = ReadonlyMap<string, readonly GoalDay[]>;

/**
 * Each goal's days, by id, from its start to `history.asOf`, its deadline or its closing.
 * Pass every goal of the member, because save goals share the same money.
 */
export function goalTimelines(
  goals: readonly Goal[],
  history: History,
): GoalTimelines {
  const timelines = new Map(goals.map(({ id }) => [id, [] as GoalDay[]]));
  const { asOf } = history;
  if (!asOf) return timelines;
  const books = booksOf(history);
  const measured = goals.filter((goal) => goal.currency === history.currency);
  for (const goal of measured) {
    if (goal.type === 'reduce') {
      timelines.set(goal.id, reduceDays(goal, books, asOf));
    }
  }
  const saving = measured.filter((goal) => goal.method !== null);
  for (const [id, days] of savingDays(saving, books, asOf))
    timelines.set(id, days);
  return timelines;
}

export function goalDayOn(
  timeline: readonly GoalDay[] | undefined,
  day: Day,
): GoalDay | undefined {
  const first = timeline?.[0];
  return first && timeline[daysBetween(first.date, day)];
}

export function countOnPace(timelines: GoalTimelines, day: Day): number {
  return [...timelines.values()].filter((days) => goalDayOn(days, day)?.onPace)
    .length;
}

/** The day on which a reduce goal was won: the end of its deciding month. Null otherwise. */
export function reducedOn(goal: Goal, books: Books): Day | null {
  const month = monthRange(decidingMonth(goal.targetDate));
  if (!goal.category || !covers(books.history.covered, month)) return null;
  const spent = total(books.spendingOn(goal.category, month));
  return spent <= goal.targetAmount ? month.to : null;
}

function reduceDays(goal: Goal, books: Books, asOf: Day): GoalDay[] {
  if (!goal.category) return [];
  const { history } = books;
  const life = lifeOf(goal, asOf);
  const from = addDays(life.from, -REDUCE_WINDOW_DAYS);
  const spentIn = runningTotal(
    books.spendingOn(goal.category, { from, to: life.to }),
  );
  const wonOn = reducedOn(goal, books);
  return eachDay(life).map((date) => {
    const terms = date === asOf ? goal : termsOn(goal, date);
    const window = trailingDays(date, REDUCE_WINDOW_DAYS);
    const amount = spentIn(window);
    const needed = neededOn(terms, date);
    const isKnown =
      canJudge(terms, history, date) && covers(history.covered, window);
    const isOnPace = amount <= needed || (wonOn !== null && wonOn <= date);
    return {
      date,
      amount,
      putAway: ZERO,
      target: terms.targetAmount,
      needed,
      onPace: isKnown ? isOnPace : null,
    };
  });
}
