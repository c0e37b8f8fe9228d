import {
  categoryOf,
  isFlexible,
  isIncome,
  isSpending,
  type Category,
  type Transaction,
} from '../ledger';
import { isUnmatchedTransfer } from './banked';

/** Sums of posted rows, in minor units. */
export interface Figures {
  /** Transactions other than transfers. */
  activity: number;
  income: number;
  spend: number;
  flexible: number;
  /** Spending whose purpose we cannot see, where flexible spending could have gone. */
  untraced: number;
  /** Net flow into savings, linked or not. */
  saved: number;
  /** How much cash less card debt rose. */
  cashGain: number;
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
    untraced: 0,
    saved: 0,
    cashGain: 0,
    byCategory: {},
  };
  for (const row of rows) {
    if (row.pending) continue;
    if (!row.isTransfer) sums.activity++;
    sums.saved += savedBy(row, savingsIds);
    if (changesCash(row)) sums.cashGain -= row.amount;
    if (isSpending(row)) addSpending(sums, row);
    else if (isIncome(row)) sums.income -= row.amount;
  }
  return sums;
}

function addSpending(sums: Figures, row: Transaction): void {
  const category = categoryOf(row);
  sums.spend += row.amount;
  sums.byCategory[category] = (sums.byCategory[category] ?? 0) + row.amount;
  if (isFlexible(row)) {
    sums.flexible += row.amount;
  } else if (
    category === 'cash' ||
    category === 'other' ||
    row.trait === 'cardPayment'
  ) {
    sums.untraced += row.amount;
  }
}

function isUnlinkedSaving(row: Transaction): boolean {
  return row.trait === 'savings' && isUnmatchedTransfer(row);
}

export function savedBy(
  row: Transaction,
  savingsIds: ReadonlySet<string>,
): number {
  if (isUnlinkedSaving(row) && !savingsIds.has(row.accountId))
    return row.amount;
  return savingsIds.has(row.accountId) ? -row.amount : 0;
}

/** Money moved between the member's own accounts is still theirs, and borrowed money is not. */
export function changesCash(row: Transaction): boolean {
  const isBorrowed = row.amount < 0 && row.trait === 'loan';
  const isOwnMove = row.transferPairId !== null || isUnlinkedSaving(row);
  return !row.pending && !isBorrowed && !isOwnMove;
}
