import type { RuleDraft } from './draft';

const counting = (
  scopeValue: string,
  limit: number,
  period: RuleDraft['period'],
): RuleDraft => ({
  scope: 'category',
  scopeValue,
  limitType: 'count',
  limit: String(limit),
  period,
});

/** All count purchases, because no one amount suits every member and currency. */
export const HABIT_TEMPLATES = {
  cookAtHome: counting('dining', 0, 'day'),
  fewerMealsOut: counting('dining', 2, 'week'),
  brewAtHome: counting('coffee', 3, 'week'),
  shopLess: counting('shopping', 1, 'week'),
} satisfies Record<string, RuleDraft>;

export type HabitTemplateName = keyof typeof HABIT_TEMPLATES;
