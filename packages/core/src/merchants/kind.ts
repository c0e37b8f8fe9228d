import type { Category } from '../ledger';

/** What a payee is: a category, or something finer that also gives the row a trait. */
export type Kind = Category | 'taxi' | 'savings' | 'card';
