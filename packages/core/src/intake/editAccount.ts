import type { Account } from '../ledger';
import { recogniser } from '../merchants';
import type { Ledger, LedgerRow } from './ledger';
import { settle } from './settle';

export type AccountEdit = Partial<
  Pick<Account, 'name' | 'type' | 'closed' | 'newlyOpened'>
>;

/** Null when the ledger has no such account. */
export function editAccount(
  ledger: Ledger,
  id: string,
  edit: AccountEdit,
): Ledger | null {
  const before = ledger.accounts.find((account) => account.id === id);
  if (!before) return null;
  const after: Account = {
    ...before,
    name: edit.name ?? before.name,
    type: edit.type ?? before.type,
    closed: edit.closed ?? before.closed,
    newlyOpened: edit.newlyOpened ?? before.newlyOpened,
  };
  return settle({
    ...ledger,
    accounts: ledger.accounts.map((one) => (one === before ? after : one)),
    rows:
      after.type === before.type
        ? ledger.rows
        : retyped(ledger.rows, before, after),
  });
}

// "Payment received" is income on a current account and a transfer on a card.
function retyped(
  rows: readonly LedgerRow[],
  before: Account,
  after: Account,
): LedgerRow[] {
  const readBefore = recogniser(before);
  const readAfter = recogniser(after);
  return rows.map((row) => {
    if (row.accountId !== after.id) return row;
    const clues = { description: row.description, inflow: row.amount < 0 };
    const was = readBefore(clues);
    const is = readAfter(clues);
    // A row that the text alone does not explain got its category from the file.
    const followsText = row.found === was.category;
    return followsText &&
      (is.category !== was.category || is.trait !== was.trait)
      ? { ...row, found: is.category, trait: is.trait }
      : row;
  });
}
