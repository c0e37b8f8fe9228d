import type { Category } from '../ledger';

/** The order of a personality's vector. It is stored, so it never changes. */
export const DIMENSIONS = [
  'groceries',
  'dining',
  'shopping',
  'transport',
  'travel',
  'entertainment',
  'care',
  'home',
] as const;

export type Dimension = (typeof DIMENSIONS)[number];

/** Rent, debt, tax, cash and the like are left out: they are large enough to make everybody alike. */
export const DIMENSION_CATEGORIES: Record<Dimension, readonly Category[]> = {
  groceries: ['groceries'],
  dining: ['dining', 'coffee'],
  shopping: ['shopping'],
  transport: ['transport'],
  travel: ['travel'],
  entertainment: ['entertainment', 'subscriptions'],
  care: ['health', 'personal_care'],
  home: ['utilities', 'insurance'],
};

/** A yardstick, not a statistic. By the largest share alone nearly everybody would be a cook. */
export const ORDINARY_SHARES: Record<Dimension, number> = {
  groceries: 0.24,
  dining: 0.14,
  shopping: 0.15,
  transport: 0.11,
  travel: 0.06,
  entertainment: 0.07,
  care: 0.07,
  home: 0.16,
};
