import type { History } from './history';
import { isSpending } from './transaction';

/** The spending that `history.spending` leaves out, so that a list of evidence can too. */
export function omittedSpendingIds(history: History): string[] {
  if (history.omittedAccounts.length === 0) return [];
  const omitted = new Set(history.omittedAccounts.map(({ id }) => id));
  return history.transactions
    .filter((row) => omitted.has(row.accountId) && isSpending(row))
    .map(({ id }) => id);
}
