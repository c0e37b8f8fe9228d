import { addDays, covers, weekOf, type Day, type DayRange } from '../calendar';
import { groupBy, within, type History, type Transaction } from '../ledger';
import { total } from '../money';
import {
  countsAgainst,
  DAYS_IN_PERIOD,
  type Habit,
  type HabitPeriod,
  type HabitRule,
} from './habit';

export const PERIOD_OUTCOMES = ['kept', 'broken', 'waiting'] as const;

export type PeriodOutcome = (typeof PERIOD_OUTCOMES)[number];

export interface ClosedPeriod extends DayRange {
  /** The day after `to`: the first on which the period has an outcome. */
  closesOn: Day;
  outcome: PeriodOutcome;
  /** The run of kept periods once this one closed. */
  streak: number;
  /** The purchases that counted against the limit. */
  rows: readonly Transaction[];
}

export function periodOf(period: HabitPeriod, day: Day): DayRange {
  return period === 'week' ? weekOf(day) : { from: day, to: day };
}

/** The first whole period. The day of creation counts, so a Monday starts a week. */
export function firstPeriod({ period, since }: Habit): DayRange {
  const current = periodOf(period, since);
  return current.from === since
    ? current
    : periodOf(period, addDays(current.to, 1));
}

/** Purchases or minor units, as the limit is. */
export function usedBy(rule: HabitRule, rows: readonly Transaction[]): number {
  return rule.limitType === 'count' ? rows.length : total(rows);
}

/** The purchases in `range` that count against `rule`, by the first day of their period. */
export function rowsByPeriod(
  rule: HabitRule,
  history: History,
  range: DayRange,
): Map<Day, Transaction[]> {
  return groupBy(
    within(history.transactions, range).filter((row) =>
      countsAgainst(rule, row),
    ),
    (row) => periodOf(rule.period, row.date).from,
  );
}

/** Amounts are never converted, so a limit set in another currency cannot be judged. */
export function canBeJudged(habit: Habit, history: History): boolean {
  return habit.limitType === 'count' || habit.currency === history.currency;
}

/**
 * Every period that has closed by `today`, oldest first. A breach needs no coverage, a pass does.
 * Waiting periods hold the streak, but a run never spans them: one may hide a breach.
 */
export function replayHabit(
  habit: Habit,
  history: History,
  today: Day,
): ClosedPeriod[] {
  if (!canBeJudged(habit, history)) return [];
  const start = firstPeriod(habit).from;
  const purchases = rowsByPeriod(habit, history, { from: start, to: today });
  const length = DAYS_IN_PERIOD[habit.period];
  const periods: ClosedPeriod[] = [];
  let streak = 0;
  let outcome: PeriodOutcome = 'kept';
  for (
    let from = start, closesOn = addDays(from, length);
    closesOn <= today;
    from = closesOn, closesOn = addDays(from, length)
  ) {
    const to = addDays(closesOn, -1);
    const rows = purchases.get(from) ?? [];
    if (usedBy(habit, rows) > habit.limit) {
      streak = 0;
      outcome = 'broken';
    } else if (covers(history.covered, { from, to })) {
      streak = outcome === 'waiting' ? 1 : streak + 1;
      outcome = 'kept';
    } else {
      outcome = 'waiting';
    }
    periods.push({ from, to, closesOn, outcome, streak, rows });
  }
  return periods;
}

/** The streak as it stood on `day`, in periods. */
export function streakOn(periods: readonly ClosedPeriod[], day: Day): number {
  for (let index = periods.length - 1; index >= 0; index--) {
    const period = periods[index] as ClosedPeriod;
    if (period.closesOn <= day) return period.streak;
  }
  return 0;
}

/** The longest run in days, under this rule or an earlier one. */
export function bestDays(
  habit: Habit,
  periods: readonly ClosedPeriod[],
): number {
  const best = periods.reduce((most, { streak }) => Math.max(most, streak), 0);
  return Math.max(habit.earlierBestDays, best * DAYS_IN_PERIOD[habit.period]);
}
