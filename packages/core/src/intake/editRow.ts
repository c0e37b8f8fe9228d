import { categoryIs, type Category } from '../ledger';
import { directionOf, ruleFor, ruleOf } from './choices';
import { editMerchant, type MerchantEdit } from './editMerchant';
import type { Ledger, LedgerRow } from './ledger';
import { settleAround } from './settle';

export interface RowEdit {
  /** Null goes back to the category that was found. */
  userCategory?: Category | null;
  /** With `userCategory`: the same for this merchant's other and future rows. */
  alwaysForMerchant?: boolean;
  excluded?: boolean;
  oneOff?: boolean;
  isTransfer?: boolean;
  /** Empty removes it. */
  note?: string;
}

/** Null when the ledger has no such row. */
export function editRow(
  ledger: Ledger,
  id: string,
  edit: RowEdit,
): Ledger | null {
  const { userCategory, alwaysForMerchant } = edit;
  const row = alwaysForMerchant && ledger.rows.find((one) => one.id === id);
  const ruled =
    row &&
    userCategory !== undefined &&
    editMerchant(
      ledger,
      row.merchantKey,
      ruleChange(row, userCategory, ledger),
    );
  return editRows(ruled || ledger, [id], edit);
}

/** Null when the ledger has none of them. */
export function editRows(
  ledger: Ledger,
  ids: readonly string[],
  edit: Omit<RowEdit, 'alwaysForMerchant'>,
): Ledger | null {
  const wanted = new Set(ids);
  const rows = ledger.rows.slice();
  const edited: LedgerRow[] = [];
  // Members mostly edit recent rows.
  for (let at = rows.length - 1; at >= 0 && edited.length < wanted.size; at--) {
    const row = rows[at] as LedgerRow;
    if (!wanted.has(row.id)) continue;
    edited.push(
      (rows[at] = {
        ...row,
        ...categoryChoices(row, edit),
        userAside: asideChoice(row, edit, rows),
        note: (edit.note ?? row.note)?.trim() || undefined,
      }),
    );
  }
  return edited.length > 0 ? settleAround({ ...ledger, rows }, edited) : null;
}

function categoryChoices(
  { userCategory, userTransfer }: LedgerRow,
  edit: RowEdit,
): Pick<LedgerRow, 'userCategory' | 'userTransfer'> {
  if (edit.userCategory !== undefined) {
    // A category carries the answer to "is it a transfer?", and takes it away again when cleared.
    if (edit.userCategory || userCategory) userTransfer = null;
    userCategory = edit.userCategory;
  }
  if (edit.isTransfer !== undefined) {
    userTransfer = edit.isTransfer;
    if (userCategory && userTransfer !== categoryIs(userCategory, 'move')) {
      userCategory = null;
    }
  }
  return { userCategory, userTransfer };
}

function asideChoice(
  row: LedgerRow,
  { excluded, oneOff }: RowEdit,
  rows: readonly LedgerRow[],
): LedgerRow['userAside'] {
  if (oneOff) return 'oneOff';
  if (excluded) return 'excluded';
  if (excluded === false) {
    const isReturned =
      row.refundOfId !== null || rows.some((one) => one.refundOfId === row.id);
    return isReturned ? 'counted' : undefined;
  }
  return oneOff === false && row.userAside === 'oneOff'
    ? undefined
    : row.userAside;
}

/** The other direction follows when both had one answer or had none. A rule of its own stays. */
function ruleChange(
  row: LedgerRow,
  category: Category | null,
  { merchantRules }: Ledger,
): MerchantEdit {
  const own = directionOf(row);
  const other = own === 'in' ? 'out' : 'in';
  const previous = ruleFor(row, merchantRules);
  const opposite = merchantRules.get(row.merchantKey)?.[other];
  if (opposite && opposite !== previous) return { [own]: category };
  const rule = category ? ruleOf(category) : {};
  return { [own]: category, [other]: rule.in && rule.out ? category : null };
}
