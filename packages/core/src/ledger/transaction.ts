import type { Day } from '../calendar';
import type { Money } from '../money';
import { FLEXIBLE_CATEGORIES, type Category } from './category';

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
  excluded: boolean;
  /** With `userTransfer` already applied. */
  isTransfer: boolean;
  userTransfer: boolean | null;
  /** The other leg of a transfer between two linked accounts. */
  transferPairId: string | null;
  /** On a refund, the purchase that it returns. */
  refundOfId: string | null;
}

/** What decides whether a row is spending, income or a refund. */
export type Countable = Pick<
  Transaction,
  'amount' | 'category' | 'userCategory' | 'trait' | 'excluded' | 'isTransfer'
>;

const MAY_BE_INCOME: readonly Category[] = [
  'income',
  'people',
  'cash',
  'other',
];

export function categoryOf(row: Transaction): Category {
  return row.userCategory ?? row.category;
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
  if (row.userCategory === null) return row.category === 'refund';
  return !MAY_BE_INCOME.includes(row.userCategory);
}

export function isIncome(row: Countable): boolean {
  if (row.amount >= 0 || !isCounted(row) || isRefund(row)) return false;
  return row.trait !== 'loan' || row.userCategory === 'income';
}

export function isFlexible(row: Transaction): boolean {
  const category = categoryOf(row);
  return (
    FLEXIBLE_CATEGORIES.includes(category) ||
    (category === 'transport' && row.trait === 'taxi')
  );
}
