import { addDays, trailingDays, weekOf, type Day } from '../calendar';
import { LAST_DAY, type History } from '../ledger';
import type { Habit, HabitRule } from './habit';
import { rowsByPeriod, usedBy } from './replay';

export const QUALIFYING_WEEKS = 8;
const LOOKBACK_DAYS = 365;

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

/**
 * The first period, from a year before the rule was set, that used more than half of its limit.
 * Null for a rule that could never be broken, which earns no streak badge beyond the first.
 */
export function firstTestedOn(
  rule: HabitRule & Pick<Habit, 'since'>,
  history: History,
): Day | null {
  const days = { from: addDays(rule.since, -LOOKBACK_DAYS), to: LAST_DAY };
  const tested = [...rowsByPeriod(rule, history, days)].find(
    ([, rows]) => 2 * usedBy(rule, rows) > rule.limit,
  );
  return tested?.[0] ?? null;
}
