import { daysBetween, type Day, type DayRange } from '../calendar';
import type { Ledger, LedgerRow } from '../intake';
import { NO_CHOICES, ruleFor } from '../intake/choices';
import { settle } from '../intake/settle';
import {
  categoryOf,
  groupBy,
  isFlexible,
  isIncome,
  isSpending,
  within,
  type Transaction,
} from '../ledger';
import type { Hold } from './badge';

/** Money that comes back this soon after a transfer of the same amount has only gone round. */
const CIRCLE_DAYS = 45;
const REGULAR_CHARGES = 3;

/** One row on which the member's ledger and the bank's disagree. */
export interface Difference {
  date: Day;
  edited: Transaction;
  banked: Transaction;
  cause: Extract<Hold, 'edits' | 'pending' | 'circle'>;
}

export interface Banked {
  /** Oldest first. */
  differences: Difference[];
  rowsIn: (range: DayRange) => Transaction[];
}

/**
 * `rows` as the bank told them: without the member's edits, with pending purchases counted, and without
 * money that only went round. A badge must hold on these as well as on the member's own figures.
 */
export function asBanked(rows: readonly Transaction[], ledger: Ledger): Banked {
  const unedited = withoutEdits(ledger);
  const sentAway = new Map<number, Transaction>();

  function bank(row: Transaction): Transaction {
    if (row.amount > 0) {
      if (isUnmatchedTransfer(row)) sentAway.set(row.amount, row);
      return row.pending ? { ...row, pending: false } : row;
    }
    const sent = sentAway.get(-row.amount);
    if (!sent || daysBetween(sent.date, row.date) > CIRCLE_DAYS) return row;
    if (isUnmatchedTransfer(row)) sentAway.delete(sent.amount);
    if (!isIncome(row)) return row;
    sentAway.delete(sent.amount);
    // Like a loan it is neither income nor gain. The match may be chance, so it is no withdrawal from savings.
    return { ...row, trait: 'loan' };
  }

  const differences: Difference[] = [];
  for (const edited of rows) {
    const plain = isEdited(edited, ledger) && unedited.get(edited);
    const banked = bank(plain || edited);
    if (banked === edited) continue;
    const unaided = edited.pending ? 'pending' : 'circle';
    const cause = plain ? 'edits' : unaided;
    differences.push({ date: edited.date, edited, banked, cause });
  }
  return {
    differences,
    rowsIn: (range) =>
      withBankedRows(within(rows, range), within(differences, range)),
  };
}

function withBankedRows(
  rows: Transaction[],
  differences: readonly Difference[],
): Transaction[] {
  if (differences.length === 0) return rows;
  const banked = new Map(differences.map((one) => [one.edited, one.banked]));
  return rows.map((row) => banked.get(row) ?? row);
}

function isEdited(row: Transaction, { merchantRules }: Ledger): boolean {
  return (
    (row.excluded && row.excludedAs !== 'returned') ||
    row.userCategory !== null ||
    row.userTransfer !== null ||
    (merchantRules.size > 0 && ruleFor(row, merchantRules) !== null)
  );
}

export function isUnmatchedTransfer(row: Transaction): boolean {
  return row.isTransfer && row.transferPairId === null;
}

// One merchant rule covers thousands of rows. Settling the last answer again is as right as settling a new copy, and copies nothing.
const lastFound = new WeakMap<LedgerRow, LedgerRow>();

/** From each edited row to what intake makes of it unaided. A transfer whose other leg is linked needs no doubt. */
function withoutEdits(ledger: Ledger): Map<Transaction, Transaction> {
  const { accounts } = ledger;
  const edited = ledger.rows.filter(
    (row) => isEdited(row, ledger) && !(row.isTransfer && row.transferPairId),
  );
  if (edited.length === 0) return new Map();
  const plain = edited.map(
    (row) => lastFound.get(row) ?? { ...row, ...NO_CHOICES },
  );
  const { rows } = settle({ accounts, rows: plain, merchantRules: new Map() });
  const unedited = new Map<Transaction, Transaction>();
  const named: LedgerRow[] = [];
  edited.forEach((row, index) => {
    const found = rows[index] as LedgerRow;
    lastFound.set(row, found);
    // Only the whole ledger shows which purchase a refund returns.
    const isRefund = row.refundOfId !== null;
    const category = isRefund ? row.category : found.category;
    const excluded = row.excludedAs === 'returned';
    const isSame = category === found.category && excluded === found.excluded;
    unedited.set(row, isSame ? found : { ...found, category, excluded });
    if (namesUnknown(row, found, ledger)) named.push(row);
  });
  // One unknown payment could be anything, and would be an easy baseline to beat.
  for (const own of groupBy(named, (row) => row.merchantKey).values()) {
    if (own.length < REGULAR_CHARGES) continue;
    for (const row of own) unedited.delete(row);
  }
  return unedited;
}

/** A merchant rule that calls uncategorised spending flexible contradicts nothing, and counts before and after alike. */
function namesUnknown(
  row: LedgerRow,
  found: LedgerRow,
  { merchantRules }: Ledger,
): boolean {
  return (
    found.category === 'other' &&
    found.trait === null &&
    isSpending(row) &&
    isFlexible(row) &&
    ruleFor(row, merchantRules) === categoryOf(row)
  );
}
