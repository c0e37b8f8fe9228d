import {
  categoryOf,
  isFlexible,
  isIncome,
  isSpending,
  type Category,
  type Transaction,
} from '../ledger';
import { isUnmatchedTransfer, type Difference } from './banked';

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
  for (const row of rows) add(sums, row, 1, savingsIds);
  return sums;
}

/** `figures` with the member's version of each differing row swapped for the bank's. */
export function bankedFigures(
  figures: Figures,
  differences: readonly Difference[],
  savingsIds: ReadonlySet<string>,
): Figures {
  const sums = { ...figures, byCategory: { ...figures.byCategory } };
  for (const { edited, banked } of differences) {
    add(sums, edited, -1, savingsIds);
    add(sums, banked, 1, savingsIds);
  }
  return sums;
}

function add(
  sums: Figures,
  row: Transaction,
  sign: 1 | -1,
  savingsIds: ReadonlySet<string>,
): void {
  if (row.pending) return;
  const amount = sign * row.amount;
  if (!row.isTransfer) sums.activity += sign;
  sums.saved += sign * savedBy(row, savingsIds);
  if (changesCash(row)) sums.cashGain -= amount;
  if (isIncome(row)) sums.income -= amount;
  if (!isSpending(row)) return;
  const category = categoryOf(row);
  sums.spend += amount;
  sums.byCategory[category] = (sums.byCategory[category] ?? 0) + amount;
  const isUntraced =
    category === 'cash' || category === 'other' || row.trait === 'cardPayment';
  if (isFlexible(row)) sums.flexible += amount;
  else if (isUntraced) sums.untraced += amount;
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
