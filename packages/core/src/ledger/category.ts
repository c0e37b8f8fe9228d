export const CATEGORIES = [
  'groceries',
  'dining',
  'coffee',
  'shopping',
  'transport',
  'travel',
  'entertainment',
  'subscriptions',
  'health',
  'personal_care',
  'housing',
  'utilities',
  'insurance',
  'education',
  'childcare',
  'debt',
  'taxes',
  'fees',
  'cash',
  'people',
  'giving',
  'income',
  'refund',
  'transfer',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const SPENDING_CATEGORIES: readonly Category[] = CATEGORIES.filter(
  (category) => !['income', 'refund', 'transfer'].includes(category),
);

/** The only categories that advice may suggest cutting. Taxis are flexible too: see `isFlexible`. */
export const FLEXIBLE_CATEGORIES: readonly Category[] = [
  'dining',
  'coffee',
  'shopping',
  'entertainment',
  'subscriptions',
  'personal_care',
  'travel',
  'groceries',
];
