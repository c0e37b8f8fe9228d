import { findUnusual } from '@finance-habit/core/analysis';
import type { Day } from '@finance-habit/core/calendar';
import type { Ledger, LedgerRow } from '@finance-habit/core/intake';
import type { Draft } from '../db/draft';
import { Member } from '../db/member';

const DECIDING_FIELDS = [
  'id',
  'amount',
  'merchantKey',
  'isTransfer',
  'excluded',
  'unusual',
] as const;

/** Keeps `unusual` right on the rows dated `from` or later. A row whose flag stays keeps its identity. */
export function flagUnusualRows(draft: Draft, from: Day): void {
  const { ledger } = draft;
  if (hasSameCharges(new Member(draft.snapshot).ledger, ledger)) return;
  const reasons = new Map<object, LedgerRow['unusual']>(
    findUnusual(ledger.rows, ledger.accounts, from).map(({ row, reason }) => [
      row,
      reason,
    ]),
  );
  const isOutdated = (row: LedgerRow): boolean =>
    row.date >= from && row.unusual !== reasons.get(row);
  if (!ledger.rows.some(isOutdated)) return;
  const rows = ledger.rows.map((row) =>
    isOutdated(row) ? { ...row, unusual: reasons.get(row) } : row,
  );
  draft.setLedger({ ...ledger, rows });
}

/** True after a recategorisation, the commonest edit, which then reads no merchant's history. */
function hasSameCharges(before: Ledger, after: Ledger): boolean {
  return (
    before.rows.length === after.rows.length &&
    after.accounts.every((account) => before.accounts.includes(account)) &&
    after.rows.every((row, index) => {
      const was = before.rows[index] as LedgerRow;
      return (
        was === row || DECIDING_FIELDS.every((name) => was[name] === row[name])
      );
    })
  );
}
