import type { Day } from '../calendar';
import type { Money } from '../money';
import { categoryIs, type Category } from './category';

/** What a row's own text says about it, beyond its category. */
export const TRAITS = [
  /** A taxi or ride: the flexible part of transport. */
  'taxi',
  /** Loan money paid out to the member: an inflow, but no income. */
  'loan',
  /** Worded as a move to or from the member's own savings or investments. */
  'savings',
  /** Worded as paying off a credit card, on either side. */
  'cardPayment',
  /** Worded as a transfer or payment, without saying to whom. */
  'transferWording',
] as const;

export type Trait = (typeof TRAITS)[number];

/** Why a row is set aside, when the member has not simply excluded it. */
export const ASIDE_REASONS = [
  /** Out of the usual month, the dial and advice. Cash flow, balances and save goals count it. */
  'oneOff',
  /** A purchase that was refunded in full, or its refund. */
  'returned',
] as const;

export const NOTE_MAX_LENGTH = 500;

export interface Transaction {
  id: string;
  accountId: string;
  /** The purchase date. It never changes, not even when a pending row posts. */
  date: Day;
  /** Positive is money out. */
  amount: Money;
  currency: string;
  /** The bank's own text. */
  description: string;
  merchantName: string | null;
  /** Equal for every row of one merchant. Empty when the row names none. */
  merchantKey: string;
  /** Found for the member, with their merchant rules applied. Read it through `categoryOf`. */
  category: Category;
  userCategory: Category | null;
  trait: Trait | null;
  pending: boolean;
  /** Set aside, for whatever reason: neither spending nor income. */
  excluded: boolean;
  excludedAs?: (typeof ASIDE_REASONS)[number];
  /** With `userTransfer` already applied. */
  isTransfer: boolean;
  userTransfer: boolean | null;
  /** The other leg of a transfer between two linked accounts. */
  transferPairId: string | null;
  /** On a refund, the purchase that it returns. */
  refundOfId: string | null;
  note?: string;
}

/** What decides whether a row is spending, income or a refund. */
export type Countable = Pick<
  Transaction,
  'amount' | 'category' | 'userCategory' | 'trait' | 'excluded' | 'isTransfer'
>;

/** The one definition of a row's category: what it shows, and is filtered and summed by. */
export function categoryOf(
  row: Pick<Transaction, 'category' | 'userCategory' | 'isTransfer'>,
): Category {
  const category = row.userCategory ?? row.category;
  return row.isTransfer && category !== 'investing' ? 'transfer' : category;
}

export function isCounted(
  row: Pick<Countable, 'isTransfer' | 'excluded'>,
): boolean {
  return !row.isTransfer && !row.excluded;
}

export function isSpending(row: Countable): boolean {
  return row.amount > 0 && isCounted(row);
}

/** Money in that the member filed under a kind of purchase is a refund of one too. */
export function isRefund(row: Countable): boolean {
  if (row.amount >= 0 || !isCounted(row)) return false;
  const category = categoryOf(row);
  if (row.trait === 'loan' && category === 'debt') return false;
  return !categoryIs(category, 'mayBeIncome');
}

export function isIncome(row: Countable): boolean {
  if (row.amount >= 0 || !isCounted(row) || isRefund(row)) return false;
  return row.trait !== 'loan' || row.userCategory === 'income';
}

export function isOneOff(row: Pick<Transaction, 'excludedAs'>): boolean {
  return row.excludedAs === 'oneOff';
}

/** Counted, or a one-off: the member's money really rose or fell by it, so cash flow and save goals include it. */
export function changesWealth(
  row: Pick<Transaction, 'isTransfer' | 'excluded' | 'excludedAs'>,
): boolean {
  return !row.isTransfer && (!row.excluded || isOneOff(row));
}

/** A move to savings or investments that no linked account shows, or back from them when negative. */
export function isUnlinkedSaving(row: Transaction): boolean {
  return (
    row.isTransfer &&
    row.transferPairId === null &&
    (row.trait === 'savings' || categoryOf(row) === 'investing')
  );
}

export function isFlexible(row: Transaction): boolean {
  const category = categoryOf(row);
  return (
    categoryIs(category, 'flexible') ||
    (category === 'transport' && row.trait === 'taxi')
  );
}
