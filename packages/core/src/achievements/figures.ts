import { putAwayBy } from '../goals';
import {
  categoryIs,
  categoryOf,
  isFlexible,
  isIncome,
  isSpending,
  type Category,
  type Transaction,
} from '../ledger';

/** Sums of posted rows, in minor units. */
export interface Figures {
  /** Transactions other than transfers. */
  activity: number;
  income: number;
  spend: number;
  flexible: number;
  /** Flexible spending, with what it could have moved to: cash, uncategorised payments and unlinked cards. */
  movable: number;
  /** Net flow into savings and investments, linked or not. */
  saved: number;
  byCategory: Partial<Record<Category, number>>;
}

export function figuresOf(
  rows: readonly Transaction[],
  savingsIds: ReadonlySet<string>,
): Figures {
  const sums: Figures = {
    activity: 0,
    income: 0,
    spend: 0,
    flexible: 0,
    movable: 0,
    saved: 0,
    byCategory: {},
  };
  const accounts = { savingsIds };
  for (const row of rows) {
    if (row.pending) continue;
    const { amount } = row;
    if (!row.isTransfer) sums.activity++;
    sums.saved += putAwayBy(accounts, row);
    if (isIncome(row)) sums.income -= amount;
    if (!isSpending(row)) continue;
    const category = categoryOf(row);
    sums.spend += amount;
    sums.byCategory[category] = (sums.byCategory[category] ?? 0) + amount;
    if (isFlexible(row)) sums.flexible += amount;
    if (isFlexible(row) || isUntraced(row)) sums.movable += amount;
  }
  return sums;
}

function isUntraced(row: Transaction): boolean {
  return categoryIs(categoryOf(row), 'untraced') || row.trait === 'cardPayment';
}
