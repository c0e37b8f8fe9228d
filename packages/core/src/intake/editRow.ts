import type { Category } from '../ledger';
import { chosenAsTransfer } from './choices';
import type { Ledger, LedgerRow } from './ledger';
import { settleAround } from './settle';

export interface RowEdit {
  /** Null goes back to the category that was found. */
  userCategory?: Category | null;
  /** With `userCategory`: the same for this merchant's other and future rows. */
  alwaysForMerchant?: boolean;
  excluded?: boolean;
  isTransfer?: boolean;
}

/** Null when the ledger has no such row. */
export function editRow(
  ledger: Ledger,
  id: string,
  edit: RowEdit,
): Ledger | null {
  const index = lastIndexOfId(ledger.rows, id);
  const before = ledger.rows[index];
  if (!before) return null;
  const row = edited(before, edit);
  const rows = ledger.rows.slice();
  rows[index] = row;
  const next = { ...ledger, rows };

  const { userCategory, alwaysForMerchant } = edit;
  if (alwaysForMerchant && userCategory !== undefined && row.merchantKey) {
    const merchant = rows.filter((one) => one.merchantKey === row.merchantKey);
    return settleAround(withRule(next, row, userCategory), merchant);
  }
  // Most edits leave every transfer as it was, and need not look at another row.
  const was = chosenAsTransfer(before, ledger.merchantRules);
  const is = chosenAsTransfer(row, ledger.merchantRules);
  return was === is || (is === false && !row.isTransfer)
    ? next
    : settleAround(next, [row]);
}

// Members mostly edit recent rows.
function lastIndexOfId(rows: readonly LedgerRow[], id: string): number {
  let index = rows.length - 1;
  while (index >= 0 && rows[index]?.id !== id) index--;
  return index;
}

function edited(row: LedgerRow, edit: RowEdit): LedgerRow {
  let { userCategory, userTransfer } = row;
  if (edit.userCategory !== undefined) {
    // A category carries the answer to "is it a transfer?", and takes it away again when cleared.
    if (edit.userCategory === 'transfer') userTransfer = true;
    else if (edit.userCategory || userCategory) userTransfer = null;
    userCategory = edit.userCategory;
  }
  if (edit.isTransfer !== undefined) {
    userTransfer = edit.isTransfer;
    if (userTransfer !== (userCategory === 'transfer')) userCategory = null;
  }
  const excluded = edit.excluded ?? row.excluded;
  return { ...row, userCategory, userTransfer, excluded };
}

function withRule(
  ledger: Ledger,
  source: LedgerRow,
  category: Category | null,
): Ledger {
  const { merchantKey } = source;
  const previous = ledger.merchantRules.get(merchantKey);
  const merchantRules = new Map(ledger.merchantRules);
  if (category) merchantRules.set(merchantKey, category);
  else merchantRules.delete(merchantKey);
  // The row that set the previous rule follows the new one. Rows given another category keep it.
  const rows = ledger.rows.map((row) =>
    row.userCategory === previous &&
    row.merchantKey === merchantKey &&
    row !== source
      ? edited(row, { userCategory: null })
      : row,
  );
  return { ...ledger, rows, merchantRules };
}
