import { isSpending, type Transaction } from '../ledger';
import { hasBillCategory } from '../recurring';

/** True when the rows differ in nothing that a snapshot reads, as after most recategorising. */
export function isOnlyRelabelled(
  before: readonly Transaction[],
  after: readonly Transaction[],
): boolean {
  return (
    before.length === after.length &&
    before.every((row, index) => readsAlike(row, after[index] as Transaction))
  );
}

function readsAlike(a: Transaction, b: Transaction): boolean {
  return (
    a === b ||
    (a.date === b.date &&
      a.amount === b.amount &&
      a.currency === b.currency &&
      a.accountId === b.accountId &&
      a.merchantKey === b.merchantKey &&
      a.pending === b.pending &&
      isSpending(a) === isSpending(b) &&
      hasBillCategory(a) === hasBillCategory(b))
  );
}
