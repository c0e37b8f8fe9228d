import { money, parseDecimal, roundMoney, type Money } from '../money';

export const SCENARIO_SCOPES = ['category', 'merchant'] as const;

export type ScenarioScope = (typeof SCENARIO_SCOPES)[number];

export const LOWEST_PERCENT = -100;
export const HIGHEST_PERCENT = 50;
export const MAX_SCENARIOS = 50;

const WEEKS_PER_MONTH = 52 / 12;

/** Exactly one is set. Negative spends less. */
export interface Change {
  changePct: number | null;
  weeklyAmount: Money | null;
}

export type ChangeProblem = 'oneChange' | 'percentInvalid' | 'amountInvalid';

/** A change as a request or the form gives it. */
export interface ChangeDraft {
  changePct?: number | null;
  /** A decimal amount. */
  weeklyAmount?: string | null;
}

/** The change, or what is wrong with it. */
export function readChange(
  { changePct = null, weeklyAmount = null }: ChangeDraft,
  currency: string,
): Change | ChangeProblem {
  if (weeklyAmount !== null) {
    if (changePct !== null) return 'oneChange';
    const amount = parseDecimal(weeklyAmount, currency);
    return amount ? { changePct, weeklyAmount: amount } : 'amountInvalid';
  }
  if (changePct === null) return 'oneChange';
  const isOnSlider =
    Number.isInteger(changePct) &&
    changePct !== 0 &&
    changePct >= LOWEST_PERCENT &&
    changePct <= HIGHEST_PERCENT;
  return isOnSlider ? { changePct, weeklyAmount } : 'percentInvalid';
}

/** What `change` adds to a whole month of `monthly`. Spending never falls below zero. */
export function monthlyChange(monthly: Money, change: Change): Money {
  const asked =
    change.weeklyAmount === null
      ? (monthly * (change.changePct ?? 0)) / 100
      : change.weeklyAmount * WEEKS_PER_MONTH;
  return money(Math.max(-monthly, roundMoney(asked)));
}

export function weekly(monthly: Money): Money {
  return roundMoney(monthly / WEEKS_PER_MONTH);
}
