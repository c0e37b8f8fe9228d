import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  type Day,
  type Month,
} from '../calendar';
import type { Category } from '../ledger';
import type { Money } from '../money';

export const GOAL_TYPES = ['save', 'reduce'] as const;

export type GoalType = (typeof GOAL_TYPES)[number];

/** How a save goal is measured: by what reaches linked savings accounts, or by income less spending. */
export const SAVE_METHODS = ['savings', 'leftOver'] as const;

export type SaveMethod = (typeof SAVE_METHODS)[number];

export interface Goal {
  id: string;
  name: string;
  type: GoalType;
  /** Set on reduce goals only. */
  category: Category | null;
  /** Save: the amount to reach. Reduce: the monthly level to get down to. */
  targetAmount: Money;
  targetDate: Day;
  /** A goal rests while this is not the member's main currency. */
  currency: string;
  createdAt: string;
  /** The member's own day of `createdAt`. */
  startDate: Day;
  /** Reduce goals: the category's usual month, frozen at creation. */
  baseline: Money | null;
  /** Save goals: fixed once, as soon as there is an account to measure. */
  method: SaveMethod | null;
  closedOn: Day | null;
  /** Terms that an edit replaced, oldest first, each with its last day in force. */
  earlier: (ChangeableTerms & { until: Day })[];
}

export type GoalTarget = Pick<Goal, 'targetAmount' | 'targetDate'>;

export type ChangeableTerms = GoalTarget & Pick<Goal, 'closedOn'>;

/** The goal with the target, date and closing that it had at the end of `day`. */
export function termsOn(goal: Goal, day: Day): Goal {
  const terms = goal.earlier.find(({ until }) => day <= until);
  return terms ? { ...goal, ...terms } : goal;
}

/** One goal at the end of one day, from what was known that day. */
export interface GoalDay {
  date: Day;
  /** Save: progress so far, which may be negative. Reduce: the last 30 days' spending. */
  amount: Money;
  /** Save: the part of `amount` that was moved to savings or investments. */
  putAway: Money;
  /** The target in force that day. */
  target: Money;
  /** What `amount` is held against: the least for a save goal, the most for a reduce goal. */
  needed: Money;
  /** Null when it cannot be judged: too early, uncovered or past the deadline. */
  onPace: boolean | null;
}

/** A reduce goal is decided by the last month that ends by its deadline. */
export function decidingMonth(targetDate: Day): Month {
  return addMonths(monthOf(addDays(targetDate, 1)), -1);
}

export function durationOf(goal: Goal): number {
  return Math.max(1, daysBetween(goal.startDate, goal.targetDate));
}

export function daysLeft(goal: Goal, day: Day): number {
  return Math.max(1, daysBetween(day, goal.targetDate));
}

export function isRunning(goal: Goal, day: Day): boolean {
  const isClosed = goal.closedOn !== null && goal.closedOn < day;
  return goal.startDate <= day && day <= goal.targetDate && !isClosed;
}
