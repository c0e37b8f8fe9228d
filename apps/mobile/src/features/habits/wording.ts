import type { HabitRecord } from '@finance-habit/contract';
import type { DayRange } from '@finance-habit/core/calendar';
import type { RuleDraft } from '@finance-habit/core/habits';
import type { Category } from '@finance-habit/core/ledger';
import type { Catalogue, Format } from '@/i18n';
import type { EvidenceParams } from '@/shared/routes';
import { CATEGORY_LOOK, type Look } from '@/theme';

type Rule = RuleDraft & Partial<Pick<HabitRecord, 'merchantName' | 'currency'>>;

export function lookOf({ scope, scopeValue }: RuleDraft): Look {
  return scope === 'category'
    ? CATEGORY_LOOK[scopeValue as Category]
    : { icon: 'mc:storefront-outline', tone: 'blue' };
}

/** "Dining: at most 2 purchases a week" */
export function ruleText(rule: Rule, text: Catalogue, format: Format): string {
  const { habits, categories } = text;
  const { limit, currency, period } = rule;
  const subject = rule.merchantName ?? categories[rule.scopeValue as Category];
  if (Number(limit) === 0) return habits.ruleOfNone(subject, period);
  const most =
    rule.limitType === 'count'
      ? habits.purchases(Number(limit))
      : format.money(limit, { currency });
  return habits.rule(subject, most, period);
}

export function statusText(
  habit: HabitRecord,
  { habits }: Catalogue,
  format: Format,
): string {
  const { status, open, period, currency } = habit;
  if (status === 'notStarted') return habits.startsOn(format.day(open.from));
  if (status === 'waiting' || status === 'otherCurrency') return habits[status];
  if (Number(open.used) === 0) return habits.nothingYet[period];
  const used =
    habit.limitType === 'count'
      ? habits.purchases(Number(open.used))
      : format.money(open.used, { currency });
  return habits[status](used, period);
}

export function evidenceOf(
  habit: HabitRecord,
  range: DayRange,
  format: Format,
): EvidenceParams {
  const scope =
    habit.scope === 'category'
      ? { categories: [habit.scopeValue as Category] }
      : { merchantKey: habit.scopeValue };
  const { from, to } = range;
  return {
    title: habit.name,
    note: format.range(range),
    filter: { ...scope, from, to, flow: 'spending' },
  };
}
