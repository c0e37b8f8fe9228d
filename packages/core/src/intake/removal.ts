import { covers, type DayRange } from '../calendar';
import { coveredThrough, type Account } from '../ledger';
import { money, total } from '../money';
import { bankDate, type Ledger, type LedgerRow } from './ledger';
import { coverageOf } from './period';
import { settle } from './settle';

export function removeAccounts(
  ledger: Ledger,
  accountIds: readonly string[],
): Ledger {
  const removed = new Set(accountIds);
  return settle({
    ...ledger,
    accounts: ledger.accounts.filter(({ id }) => !removed.has(id)),
    rows: ledger.rows.filter(({ accountId }) => !removed.has(accountId)),
  });
}

/**
 * Takes out the rows that only this upload delivered. `remainingCoverage` gives, for each account
 * that the upload touched, the periods of its other uploads. An account left empty stays.
 */
export function undoUpload(
  ledger: Ledger,
  uploadId: string,
  remainingCoverage: ReadonlyMap<string, readonly DayRange[]>,
): Ledger {
  const rows = ledger.rows.flatMap((row) => withoutUpload(row, uploadId) ?? []);
  const accounts = ledger.accounts.map((account) => {
    const periods = remainingCoverage.get(account.id);
    return periods
      ? woundBack(account, coverageOf(periods), ledger.rows, rows)
      : account;
  });
  return settle({ ...ledger, accounts, rows });
}

function withoutUpload(row: LedgerRow, uploadId: string): LedgerRow | null {
  if (
    !row.uploads.includes(uploadId) &&
    !row.hold?.uploads.includes(uploadId)
  ) {
    return row;
  }
  const others = (ids: readonly string[]): string[] =>
    ids.filter((id) => id !== uploadId);
  const uploads = others(row.uploads);
  const hold = row.hold && { ...row.hold, uploads: others(row.hold.uploads) };
  if (uploads.length > 0) return { ...row, uploads, ...(hold && { hold }) };
  if (!hold || hold.uploads.length === 0) return null;
  // Only its pending version is left.
  const pending = { ...row, ...hold, pending: true, listedThrough: row.date };
  delete pending.hold;
  delete pending.postedOn;
  return pending;
}

// A balance from the undone days is carried back to the last day left, when every row between is known.
function woundBack(
  account: Account,
  coverage: DayRange[],
  before: readonly LedgerRow[],
  after: readonly LedgerRow[],
): Account {
  const next = { ...account, coverage };
  const { currentBalance, balanceDate } = account;
  const end = coveredThrough(next);
  if (currentBalance === null || !balanceDate) return next;
  if (end && (balanceDate <= end || end === coveredThrough(account))) {
    return next;
  }
  if (!end || !covers(account.coverage, { from: end, to: balanceDate })) {
    return { ...next, currentBalance: null, balanceDate: null };
  }
  const paidOut = (rows: readonly LedgerRow[], last: string): number =>
    total(
      rows.filter(
        (row) =>
          row.accountId === account.id && !row.pending && bankDate(row) <= last,
      ),
    );
  const undone = paidOut(before, balanceDate) - paidOut(after, end);
  return {
    ...next,
    currentBalance: money(currentBalance + undone),
    balanceDate: end,
  };
}
