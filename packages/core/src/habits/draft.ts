import { SPENDING_CATEGORIES } from '../ledger';
import { NAME_MAX_LENGTH } from '../member';
import { money, parseDecimal, parseTypedAmount, toDecimal } from '../money';
import type { HabitRule } from './habit';

export const MAX_HABITS = 30;
export const MAX_HABIT_COUNT = 99;

/** A rule as it is typed or sent: `limit` is still text. */
export interface RuleDraft extends Omit<HabitRule, 'limit'> {
  limit: string;
}

export interface HabitDraft extends RuleDraft {
  name: string;
}

export type RuleProblem =
  'categoryMissing' | 'merchantMissing' | 'countInvalid' | 'amountInvalid';

export type HabitProblem = RuleProblem | 'nameMissing' | 'nameTooLong';

type RuleProblems = Partial<Record<keyof RuleDraft, RuleProblem>>;

export type HabitProblems = Partial<Record<keyof HabitDraft, HabitProblem>>;

/** Purchases or minor units. Null when the text is no limit. */
export function parseLimit(
  { limitType, limit }: Pick<HabitDraft, 'limitType' | 'limit'>,
  currency: string,
): number | null {
  if (limitType === 'count') {
    const isCount = /^\d+$/.test(limit) && Number(limit) <= MAX_HABIT_COUNT;
    return isCount ? Number(limit) : null;
  }
  const amount = parseDecimal(limit, currency);
  return amount !== null && amount >= 0 ? amount : null;
}

export function limitText(
  { limitType, limit }: Pick<HabitRule, 'limitType' | 'limit'>,
  currency: string,
): string {
  return limitType === 'count'
    ? String(limit)
    : toDecimal(money(limit), currency);
}

/** Rewrites what a member typed, such as "12,50", as the API writes it. */
export function tidyHabitDraft(
  typed: HabitDraft,
  currency: string,
): HabitDraft {
  const amount =
    typed.limitType === 'amount'
      ? parseTypedAmount(typed.limit, currency)
      : null;
  const limit =
    amount === null ? typed.limit.trim() : toDecimal(amount, currency);
  return { ...typed, name: typed.name.trim(), limit };
}

export function ruleProblems(draft: RuleDraft, currency: string): RuleProblems {
  const problems: RuleProblems = {};
  if (draft.scope === 'merchant') {
    if (draft.scopeValue === '') problems.scopeValue = 'merchantMissing';
  } else if (!SPENDING_CATEGORIES.some((one) => one === draft.scopeValue)) {
    problems.scopeValue = 'categoryMissing';
  }
  if (parseLimit(draft, currency) === null) {
    problems.limit =
      draft.limitType === 'count' ? 'countInvalid' : 'amountInvalid';
  }
  return problems;
}

/** Empty when the draft can be saved. */
export function habitProblems(
  draft: HabitDraft,
  currency: string,
): HabitProblems {
  const problems: HabitProblems = ruleProblems(draft, currency);
  if (draft.name === '') problems.name = 'nameMissing';
  if (draft.name.length > NAME_MAX_LENGTH) problems.name = 'nameTooLong';
  return problems;
}
