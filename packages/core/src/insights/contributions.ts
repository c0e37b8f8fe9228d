import type { DayRange } from '../calendar';
import type { Books } from '../goals';
import { isUnlinkedSaving, within, type Transaction } from '../ledger';

/** Moves into savings and back out of them: a linked savings account's own leg, or else the leg that we can see. */
export function savingsMoves(books: Books, range: DayRange): Transaction[] {
  const linked = new Set(within(books.savingsRows(), range));
  const linkedIds = new Set([...linked].map(({ id }) => id));
  return within(books.history.transactions, range).filter((row) => {
    if (!row.isTransfer || row.excluded) return false;
    if (linked.has(row)) return !linkedIds.has(row.transferPairId ?? '');
    return isUnlinkedSaving(row);
  });
}

/** Positive when the move put money into savings. */
export function savedBy({ history }: Books, move: Transaction): number {
  const account = history.accounts.find(({ id }) => id === move.accountId);
  return account?.type === 'savings' ? -move.amount : move.amount;
}

export function netSaved(books: Books, moves: readonly Transaction[]): number {
  return moves.reduce((sum, move) => sum + savedBy(books, move), 0);
}
