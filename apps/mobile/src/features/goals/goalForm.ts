import type {
  GoalOutlookReport,
  GoalRecord,
  GoalTermsBody,
} from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import {
  suggestedDate,
  type GoalDraft,
  type GoalType,
} from '@finance-habit/core/goals';
import type { Category } from '@finance-habit/core/ledger';
import {
  parseDecimal,
  parseTypedAmount,
  toDecimal,
  ZERO,
  type Decimal,
  type Money,
} from '@finance-habit/core/money';
import type { Catalogue } from '@/i18n';

export interface GoalValues {
  type: GoalType;
  category: Category | '';
  name: string;
  targetAmount: string;
  targetDate: string;
}

/** What the form knows beside its values. The outlook is missing when it could not be loaded. */
export interface FormSetting {
  goal?: GoalRecord;
  outlook?: GoalOutlookReport;
  currency: string;
  today: Day;
}

export function minorUnits(amount: Decimal, currency: string): Money {
  return parseDecimal(amount, currency) ?? ZERO;
}

/** "1200.00" is shown as "1200". */
export function asTyped(amount: Decimal | null | undefined): string {
  return amount?.replace(/\.0+$/, '') ?? '';
}

export function prefill(
  type: GoalType,
  chosen: Category | '',
  { outlook, today }: FormSetting,
  text: Catalogue,
): GoalValues {
  const targetDate = suggestedDate(type, today);
  const { form } = text.goals;
  if (type === 'save') {
    return {
      type,
      category: chosen,
      name: form.saveName,
      targetAmount: asTyped(outlook?.suggestedSaving),
      targetDate,
    };
  }
  const category = chosen || (outlook?.categories[0]?.category ?? '');
  const usual = outlook?.categories.find((one) => one.category === category);
  const name = category && form.reduceName(text.categories[category]);
  return {
    type,
    category,
    name,
    targetAmount: asTyped(usual?.suggestedTarget),
    targetDate,
  };
}

export function valuesOf(goal: GoalRecord): GoalValues {
  const { type, category, name, targetAmount, targetDate } = goal;
  return {
    type,
    category: category ?? '',
    name,
    targetAmount: asTyped(targetAmount),
    targetDate,
  };
}

export function draftOf(values: GoalValues, currency: string): GoalDraft {
  return {
    ...values,
    name: values.name.trim(),
    category: (values.type === 'reduce' && values.category) || null,
    targetAmount: parseTypedAmount(values.targetAmount, currency),
  };
}

/** Undefined while it is unknown, and null when the category has no history. */
export function baselineFor(
  { category }: GoalDraft,
  { goal, outlook, currency }: FormSetting,
): Money | null | undefined {
  if (!goal && !outlook) return undefined;
  const baseline = goal
    ? goal.baseline
    : outlook?.categories.find((one) => one.category === category)?.baseline;
  return baseline ? minorUnits(baseline, currency) : null;
}

export function bodyOf(draft: GoalDraft, currency: string): GoalTermsBody {
  return {
    ...draft,
    targetAmount: toDecimal(draft.targetAmount ?? ZERO, currency),
  };
}

/** Stands in for a new goal until the server has measured it. */
export function unsentGoal(
  id: string,
  body: GoalTermsBody,
  { outlook, currency, today }: FormSetting,
): GoalRecord {
  const usual = outlook?.categories.find(
    ({ category }) => category === body.category,
  );
  const zero = toDecimal(ZERO, currency);
  return {
    ...body,
    id,
    category: body.category ?? null,
    createdAt: new Date().toISOString(),
    startDate: today,
    currency,
    baseline: usual?.baseline ?? null,
    method: body.type === 'save' ? (outlook?.method ?? null) : null,
    status: 'measuring',
    amount: usual?.baseline ?? zero,
    putAway: zero,
    shortfall: zero,
    gap: zero,
    progress: 0,
    monthlyNeed: zero,
    arrival: null,
    reachedOn: null,
    needsAttention: false,
  };
}
