import { DAYS_PER_MONTH, type Day } from '../../calendar';
import type { HabitRule } from '../../habits';
import type { Transaction } from '../../ledger';
import {
  medianAmount,
  money,
  roundMoney,
  wholeUnits,
  type Money,
} from '../../money';
import { insightId } from '../card';
import { subjectKey, type Subject } from '../subject';

/** Move money to savings, spend less somewhere, end a subscription, question a bill, or avoid fees. */
export const STEP_KINDS = [
  'transfer',
  'cap',
  'cancel',
  'review',
  'fees',
] as const;

/** One thing to do, with the figures that it was offered on. */
export interface Step {
  kind: (typeof STEP_KINDS)[number];
  subject: Subject | null;
  /** What it gives each month, or in all for a single transfer. Zero for a return to usual. */
  monthly: Money;
  /** What a month put away or cost before it. */
  usual: Money;
  /** The weekly habit that holds a cap, when one fits. */
  habit?: Pick<HabitRule, 'limitType' | 'limit'>;
  /** The day to remind the member, for a step that is done once. */
  due?: Day;
  /** For a transfer that takes the place of a smaller one. */
  raisedBy?: Money;
  /** The last day of a cap that is only for the rest of a month. */
  until?: Day;
}

/** A step with the rows that it was worked out from. */
export interface Option {
  step: Step;
  rows: Transaction[];
}

export const REVIEW_IN_DAYS = 3;

/** Equal for two sizes of one step, so that the later takes the place of the earlier. */
export function stepId(step: Step): string {
  return insightId(
    step.kind,
    subjectKey(step.subject),
    isStanding(step) ? '' : (step.due ?? step.until ?? ''),
  );
}

/** True for a step that goes on giving, month after month. */
export function isStanding({ kind, due, until }: Step): boolean {
  return !until && (kind !== 'transfer' || !due);
}

export function levelOf({ usual, monthly }: Step): Money {
  return money(usual - monthly);
}

export function perWeek(monthly: number): number {
  return (monthly * 7) / DAYS_PER_MONTH;
}

/** Nobody keeps to 41.37 a week. */
export function inWholeUnits(
  amount: number,
  currency: string,
  round: (value: number) => number = Math.round,
): Money {
  const unit = wholeUnits(1, currency);
  return roundMoney(round(amount / unit) * unit);
}

/** `rows` are the subject's purchases. A weekly limit below the price of one could only be kept by never going, so it gets no habit. */
export function capStep(
  subject: Subject,
  { usual, monthly }: { usual: number; monthly: number },
  rows: readonly Transaction[],
  currency: string,
): Step {
  const step = {
    kind: 'cap',
    subject,
    usual: inWholeUnits(usual, currency),
    monthly: inWholeUnits(monthly, currency),
  } as const;
  const limit = inWholeUnits(perWeek(levelOf(step)), currency);
  return limit > 0 && limit >= medianAmount(rows)
    ? { ...step, habit: { limitType: 'amount', limit } }
    : step;
}

export function habitRuleOf({ subject, habit }: Step): HabitRule | null {
  if (!subject || !habit) return null;
  return {
    scope: subject.merchant ? 'merchant' : 'category',
    scopeValue: subject.merchant?.key ?? subject.category,
    ...habit,
    period: 'week',
  };
}
