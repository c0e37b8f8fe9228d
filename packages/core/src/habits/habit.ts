import type { Day } from '../calendar';
import { categoryOf, isSpending, type Transaction } from '../ledger';

export const HABIT_SCOPES = ['category', 'merchant'] as const;
export const HABIT_LIMIT_TYPES = ['count', 'amount'] as const;
export const HABIT_PERIODS = ['day', 'week'] as const;

export type HabitScope = (typeof HABIT_SCOPES)[number];
export type HabitLimitType = (typeof HABIT_LIMIT_TYPES)[number];
export type HabitPeriod = (typeof HABIT_PERIODS)[number];

export const DAYS_IN_PERIOD: Record<HabitPeriod, number> = { day: 1, week: 7 };

export interface HabitRule {
  scope: HabitScope;
  /** A category, or a merchant's `merchantKey`. */
  scopeValue: string;
  limitType: HabitLimitType;
  /** The most that a period may hold: purchases, or minor units. */
  limit: number;
  period: HabitPeriod;
}

export interface Habit extends HabitRule {
  id: string;
  name: string;
  /** The currency that an amount limit was set in. */
  currency: string;
  /** The day the rule was set or last changed. */
  since: Day;
  /** The longest run under earlier rules, in days. */
  earlierBestDays: number;
}

export function startHabit(
  { id, name, currency }: Pick<Habit, 'id' | 'name' | 'currency'>,
  { scope, scopeValue, limitType, limit, period }: HabitRule,
  today: Day,
): Habit {
  const rule = { scope, scopeValue, limitType, limit, period };
  return { id, name, currency, ...rule, since: today, earlierBestDays: 0 };
}

/** Equal for identical rules, which count once. */
export function ruleKey(rule: HabitRule): string {
  const { scope, limitType, limit, period, scopeValue } = rule;
  return [scope, limitType, limit, period, scopeValue].join(':');
}

/** Pending rows count. */
export function countsAgainst(rule: HabitRule, row: Transaction): boolean {
  const value = rule.scope === 'category' ? categoryOf(row) : row.merchantKey;
  return value === rule.scopeValue && isSpending(row);
}
