import {
  addDays,
  covers,
  coversDay,
  daysBetween,
  daysCovered,
  eachDay,
  earlierDay,
  lengthOf,
  monthRange,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import { runningTotal, type History } from '../ledger';
import { clamp, roundMoney, total, type Money } from '../money';
import { booksOf, knowsSavings, savedIn, type Books } from './books';
import {
  decidingMonth,
  durationOf,
  isRunning,
  type Goal,
  type GoalDay,
} from './goal';
import { createPot } from './pot';

const MIN_COVERED_DAYS = 7;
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
  replaySaving(saving, books, asOf, (goal, day) =>
    timelines.get(goal.id)?.push(day),
  );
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

/** The straight line from the start (nothing saved, or the baseline) to the target. */
export function neededOn(goal: Goal, day: Day): Money {
  const elapsed = daysBetween(goal.startDate, day) / durationOf(goal);
  const start =
    goal.type === 'save' ? 0 : Math.max(goal.baseline ?? 0, goal.targetAmount);
  return roundMoney(start + (goal.targetAmount - start) * clamp(elapsed, 0, 1));
}

function canJudge(goal: Goal, { covered }: History, day: Day): boolean {
  const known = daysCovered(covered, { from: goal.startDate, to: day });
  return coversDay(covered, day) && known >= MIN_COVERED_DAYS;
}

function lifeOf(goal: Goal, asOf: Day): DayRange {
  const end = earlierDay(goal.targetDate, goal.closedOn ?? asOf);
  return { from: goal.startDate, to: earlierDay(end, asOf) };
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
  const life = lifeOf(goal, asOf);
  const from = addDays(life.from, -REDUCE_WINDOW_DAYS);
  const spentIn = runningTotal(
    books.spendingOn(goal.category, { from, to: life.to }),
  );
  const wonOn = reducedOn(goal, books);
  return eachDay(life).map((date) => {
    const window = trailingDays(date, REDUCE_WINDOW_DAYS);
    const amount = spentIn(window);
    const needed = neededOn(goal, date);
    const isKnown =
      canJudge(goal, books.history, date) &&
      covers(books.history.covered, window);
    const isOnPace = amount <= needed || (wonOn !== null && wonOn <= date);
    return { date, amount, needed, onPace: isKnown ? isOnPace : null };
  });
}

function replaySaving(
  goals: readonly Goal[],
  books: Books,
  asOf: Day,
  record: (goal: Goal, day: GoalDay) => void,
): void {
  if (goals.length === 0) return;
  const pots = {
    savings: createPot(goals.filter((goal) => goal.method === 'savings')),
    leftOver: createPot(goals.filter((goal) => goal.method === 'leftOver')),
  };
  const cycleBefore = new Map(
    books.cycles().map((cycle) => [addDays(cycle.to, 1), cycle]),
  );
  const from = goals.map((goal) => goal.startDate).reduce(earlierDay);
  let latestPayday = from;
  // What savings goals took during this cycle cannot be left over for others too.
  let claimed = 0;
  for (const date of eachDay({ from, to: asOf })) {
    const cycle = cycleBefore.get(date);
    if (cycle) {
      if (covers(books.history.covered, cycle)) {
        const kept = savedIn(books, 'leftOver', cycle) - claimed;
        spreadOver(cycle, kept, pots.leftOver.add);
      }
      claimed = 0;
      latestPayday = date;
    }
    const moved = savedIn(books, 'savings', { from: date, to: date });
    claimed += pots.savings.add(moved, date);
    for (const goal of goals) {
      if (!goal.method || !isRunning(goal, date)) continue;
      const amount = pots[goal.method].heldBy(goal);
      const hasHadPayday = latestPayday > goal.startDate;
      const needed = neededOn(goal, hasHadPayday ? latestPayday : date);
      const isKnown =
        canJudge(goal, books.history, date) &&
        (goal.method === 'leftOver' || knowsSavings(books, date)) &&
        (hasHadPayday || amount >= needed);
      const onPace = isKnown ? amount >= needed : null;
      record(goal, { date, amount, needed, onPace });
    }
  }
}

/** Day by day, so that a goal set in the middle of a cycle gets only its own days' share. */
function spreadOver(
  cycle: DayRange,
  amount: number,
  add: (part: number, day: Day) => void,
): void {
  const after = (days: number): number =>
    Math.round((amount * days) / lengthOf(cycle));
  eachDay(cycle).forEach((day, index) =>
    add(after(index + 1) - after(index), day),
  );
}
