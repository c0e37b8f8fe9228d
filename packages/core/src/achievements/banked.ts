import { daysBetween } from '../calendar';
import type { Ledger, LedgerRow } from '../intake';
import { settle } from '../intake/settle';
import { isIncome, type Transaction } from '../ledger';
import type { Hold } from './badge';

/** Money that comes back this soon after a transfer of the same amount has only gone round. */
const CIRCLE_DAYS = 45;

export interface Banked {
  /** In the same places as the member's rows. One that did not change keeps its identity. */
  rows: Transaction[];
  /** What sets some of the member's rows apart from these, given that something does. */
  differenceIn: (rows: readonly Transaction[]) => Hold;
}

/**
 * `rows` as the bank told them: without the member's edits, with pending purchases counted, and without
 * money that only went round. A badge must hold on these as well as on the member's own figures.
 */
export function asBanked(rows: readonly Transaction[], ledger: Ledger): Banked {
  const unedited = withoutEdits(ledger);
  const sentAway = new Map<number, Transaction>();

  function bank(edited: Transaction): Transaction {
    const row = (unedited.size > 0 && unedited.get(edited)) || edited;
    if (row.amount > 0) {
      if (isUnmatchedTransfer(row)) sentAway.set(row.amount, row);
      return row.pending ? { ...row, pending: false } : row;
    }
    const sent = sentAway.get(-row.amount);
    if (!sent || daysBetween(sent.date, row.date) > CIRCLE_DAYS) return row;
    if (isUnmatchedTransfer(row)) sentAway.delete(sent.amount);
    if (!isIncome(row)) return row;
    sentAway.delete(sent.amount);
    return { ...row, isTransfer: true, trait: sent.trait };
  }

  return {
    rows: rows.map(bank),
    differenceIn(some) {
      if (some.some((row) => unedited.has(row))) return 'edits';
      return some.some((row) => row.pending) ? 'pending' : 'circle';
    },
  };
}

export function isUnmatchedTransfer(row: Transaction): boolean {
  return row.isTransfer && row.transferPairId === null;
}

/** From each edited row to what intake makes of it unaided. A transfer whose other leg is linked needs no doubt. */
function withoutEdits(ledger: Ledger): Map<Transaction, Transaction> {
  const { accounts, merchantRules } = ledger;
  const isEdited = (row: LedgerRow): boolean =>
    row.excluded ||
    row.userCategory !== null ||
    row.userTransfer !== null ||
    (merchantRules.size > 0 && merchantRules.has(row.merchantKey));
  const edited = ledger.rows.filter(
    (row) => isEdited(row) && !(row.isTransfer && row.transferPairId),
  );
  if (edited.length === 0) return new Map();
  const refunded = refundedAmounts(ledger.rows);
  const plain = edited.map((row) => ({
    ...row,
    excluded:
      row.excluded &&
      row.amount > 0 &&
      (refunded.get(row.id) ?? 0) >= row.amount,
    userCategory: null,
    userTransfer: null,
  }));
  const { rows } = settle({ accounts, rows: plain, merchantRules: new Map() });
  return new Map(
    edited.map((row, index) => {
      const found = rows[index] as LedgerRow;
      // Only the whole ledger shows which purchase a refund returns.
      const isRefund = row.refundOfId !== null;
      return [row, isRefund ? { ...found, category: row.category } : found];
    }),
  );
}

function refundedAmounts(rows: readonly Transaction[]): Map<string, number> {
  const amounts = new Map<string, number>();
  for (const { refundOfId, amount, pending } of rows) {
    if (refundOfId === null || pending) continue;
    amounts.set(refundOfId, (amounts.get(refundOfId) ?? 0) - amount);
  }
  return amounts;
}
