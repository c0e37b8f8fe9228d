import { addDays, trailingDays, weekOf, type Day } from '../calendar';
import type { History } from '../ledger';
import type { Habit, HabitRule } from './habit';
import { canBeJudged, rowsByPeriod, usedBy } from './replay';

export const QUALIFYING_WEEKS = 8;
export const QUALIFYING_BROKEN_WEEKS = 4;

/** In how many of the eight whole weeks before `day` the rule would have been broken. */
export function weeksBrokenBefore(
  rule: HabitRule,
  history: History,
  day: Day,
): number {
  const lastSunday = addDays(weekOf(day).from, -1);
  const weeks = trailingDays(lastSunday, QUALIFYING_WEEKS * 7);
  const broken = [...rowsByPeriod(rule, history, weeks)]
    .filter(([, rows]) => usedBy(rule, rows) > rule.limit)
    .map(([from]) => weekOf(from).from);
  return new Set(broken).size;
}

/** Only a rule that asks for a real change earns the streak badges beyond the first. */
export function qualifiesForBadges(habit: Habit, history: History): boolean {
  return (
    canBeJudged(habit, history) &&
    weeksBrokenBefore(habit, history, habit.since) >= QUALIFYING_BROKEN_WEEKS
  );
}
