import {
  addDays,
  DAYS_PER_MONTH,
  laterDay,
  trailingDays,
  type Day,
} from '../calendar';
import { isFresh, type History } from '../ledger';
import { clamp, money, roundMoney, total, ZERO, type Money } from '../money';
import { booksOf, cyclesBefore, knowsSavings, type Books } from './books';
import { daysLeft, isRunning, type Goal, type GoalDay } from './goal';
import { arrivalAt, savingRate } from './rate';
import { goalTimelines, REDUCE_WINDOW_DAYS, reducedOn } from './timeline';

export const GOAL_STATUSES = [
  'measuring',
  'onPace',
  'behind',
  'achieved',
  'overdue',
  'closed',
  'stale',
  'resting',
] as const;

export type GoalStatus = (typeof GOAL_STATUSES)[number];

/** Where a goal stands now. */
export interface Standing {
  goal: Goal;
  status: GoalStatus;
  timeline: readonly GoalDay[];
  /** As in `GoalDay`. */
  amount: Money;
  needed: Money;
  /** From 0 to 1. */
  progress: number;
  /** Save: still to be saved. Reduce: the whole monthly cut. */
  remaining: Money;
  /** What each month must give from here. */
  monthlyNeed: Money;
  /** The day that `amount` is true for: what is left over is only known at a payday. */
  measuredOn: Day;
  /** This goal's part of whatever is saved next, from 0 to 1. */
  share: number;
  /** That part of the recent saving rate, in minor units a day. */
  dailyRate: number;
  /** At that rate. Null when it would contradict `status`, as just after a lump. */
  arrival: Day | null;
  /** The day that it met its present target. */
  reachedOn: Day | null;
}

export function isOpen({ status }: { status: GoalStatus }): boolean {
  return ['measuring', 'onPace', 'behind'].includes(status);
}

export function standingsOf(
  goals: readonly Goal[],
  history: History,
  today: Day,
): Standing[] {
  const books = booksOf(history);
  const timelines = goalTimelines(goals, history);
  const standings = goals.map((goal) =>
    standingOf(goal, timelines.get(goal.id) ?? [], books, today),
  );
  const isSaving = (one: Standing): boolean =>
    one.goal.type === 'save' && (isOpen(one) || one.status === 'stale');
  const allNeed = standings
    .filter(isSaving)
    .reduce((sum, one) => sum + one.monthlyNeed, 0);
  return standings.map((one) => {
    const { method } = one.goal;
    if (!isSaving(one) || !method || !history.asOf) return one;
    const share = one.monthlyNeed / allNeed;
    const dailyRate = share * savingRate(history, method, history.asOf);
    const due = arrivalAt(dailyRate, one.remaining, one.measuredOn);
    const arrival = due && laterDay(due, addDays(today, 1));
    const isInTime = arrival !== null && arrival <= one.goal.targetDate;
    const isAtOdds = one.status === (isInTime ? 'behind' : 'onPace');
    return { ...one, share, dailyRate, arrival: isAtOdds ? null : arrival };
  });
}

/** The first day on which a save goal held each quarter of the target then in force. */
export function quartersOf({
  goal,
  timeline,
}: Pick<Standing, 'goal' | 'timeline'>): { quarter: number; on: Day }[] {
  if (goal.type !== 'save') return [];
  return [1, 2, 3, 4].flatMap((quarter) => {
    const day = timeline.find((one) => 4 * one.amount >= quarter * one.target);
    return day ? { quarter, on: day.date } : [];
  });
}

/** The day through which a save goal's progress is known on `day`. */
export function measuredThrough(goal: Goal, books: Books, day: Day): Day {
  const [cycle] = cyclesBefore(books, day, 1);
  const known = goal.method === 'leftOver' && cycle ? cycle.to : day;
  return laterDay(known, goal.startDate);
}

function standingOf(
  goal: Goal,
  timeline: readonly GoalDay[],
  books: Books,
  today: Day,
): Standing {
  const latest = timeline[timeline.length - 1];
  const { targetAmount: target, baseline } = goal;
  const start = baseline ?? ZERO;
  const amount = latest?.amount ?? amountBeforeStart(goal, books);
  const isSave = goal.type === 'save';
  const remaining = money(
    Math.max(0, isSave ? target - amount : start - target),
  );
  const measuredOn = measuredThrough(goal, books, books.history.asOf ?? today);
  const monthsLeft = Math.max(1, daysLeft(goal, measuredOn) / DAYS_PER_MONTH);
  const reachedOn = isSave
    ? (timeline.find((day) => day.amount >= Math.max(target, day.target))
        ?.date ?? null)
    : reducedOn(goal, books);
  const isAchieved = isSave ? remaining === 0 : reachedOn !== null;
  const done = isSave ? amount / target : (start - amount) / (remaining || 1);
  return {
    goal,
    status: statusOf(goal, latest, isAchieved, books, today),
    timeline,
    amount,
    needed: latest?.needed ?? start,
    progress: isAchieved ? 1 : clamp(latest ? done : 0, 0, 1),
    remaining,
    monthlyNeed: roundMoney(
      Math.max(1, isSave ? remaining / monthsLeft : remaining),
    ),
    measuredOn,
    share: 0,
    dailyRate: 0,
    arrival: null,
    reachedOn: isAchieved ? reachedOn : null,
  };
}

/** A statement often ends days before a goal is set. Its last 30 days are then the latest that are known. */
function amountBeforeStart(
  { category, currency, baseline }: Goal,
  books: Books,
): Money {
  const { history } = books;
  if (!category || !history.asOf || currency !== history.currency)
    return baseline ?? ZERO;
  return total(
    books.spendingOn(category, trailingDays(history.asOf, REDUCE_WINDOW_DAYS)),
  );
}

function statusOf(
  goal: Goal,
  latest: GoalDay | undefined,
  isAchieved: boolean,
  books: Books,
  today: Day,
): GoalStatus {
  const { history } = books;
  if (goal.currency !== history.currency) return 'resting';
  if (goal.closedOn !== null) return 'closed';
  if (isAchieved) return 'achieved';
  if (!isRunning(goal, laterDay(today, goal.startDate))) return 'overdue';
  if (history.asOf && !isFresh(history.asOf, today)) return 'stale';
  if (goal.method === 'savings' && !knowsSavings(books, history.asOf ?? today))
    return 'stale';
  if (!latest || latest.onPace === null) return 'measuring';
  return latest.onPace ? 'onPace' : 'behind';
}

const ATTENTION_ORDER: readonly GoalStatus[] = [
  'overdue',
  'behind',
  'measuring',
  'onPace',
  'stale',
  'achieved',
];

/** The goal for Home: overdue first, then the one furthest behind, then the one due soonest. */
export function mostInNeed(standings: readonly Standing[]): Standing | null {
  const order = (one: Standing): number => ATTENTION_ORDER.indexOf(one.status);
  const monthsBehind = (one: Standing): number =>
    one.status === 'behind' ? gapOf(one) / one.monthlyNeed : 0;
  const [first] = standings
    .filter((one) => order(one) >= 0)
    .sort(
      (a, b) =>
        order(a) - order(b) ||
        monthsBehind(b) - monthsBehind(a) ||
        a.goal.targetDate.localeCompare(b.goal.targetDate),
    );
  return first ?? null;
}

/** How far the goal is on the wrong side of its line. Negative when it is ahead. */
export function gapOf({ goal, amount, needed }: Standing): Money {
  return money(goal.type === 'save' ? needed - amount : amount - needed);
}
