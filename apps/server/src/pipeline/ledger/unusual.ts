import { findUnusual } from '@finance-habit/core/analysis';
import type { Day } from '@finance-habit/core/calendar';
import type { LedgerRow } from '@finance-habit/core/intake';
import type { Draft } from '../../db/draft';
import { editedRows } from '../editedRows';

const DECIDING_FIELDS = [
  'id',
  'amount',
  'merchantKey',
  'isTransfer',
  'excluded',
  'unusual',
] as const;

/** The last part of deriving the ledger: `unusual` on the rows dated `from` or later. A row whose flag stays keeps its identity. */
export function flagUnusualRows(draft: Draft, from: Day): void {
  const { ledger } = draft;
  const doubtful = rowsInDoubt(draft);
  const reasons = new Map<object, LedgerRow['unusual']>(
    findUnusual(doubtful, ledger.accounts, from).map(({ row, reason }) => [
      row,
      reason,
    ]),
  );
  const outdated = new Set(
    doubtful.filter(
      (row) => row.unusual !== reasons.get(row) && row.date >= from,
    ),
  );
  if (outdated.size === 0) return;
  const rows = ledger.rows.map((row) =>
    outdated.has(row) ? { ...row, unusual: reasons.get(row) } : row,
  );
  draft.cacheLedger({ ...ledger, rows });
}

/** A charge is judged against its own merchant's, so an edit puts only that merchant in doubt, and a recategorisation none. */
function rowsInDoubt(draft: Draft): readonly LedgerRow[] {
  const { rows } = draft.ledger;
  const edited = editedRows(draft, (was, is) =>
    DECIDING_FIELDS.every((name) => was[name] === is[name]),
  );
  if (!edited) return rows;
  if (edited.length === 0) return [];
  const merchants = new Set(edited.map(({ merchantKey }) => merchantKey));
  return rows.filter(({ merchantKey }) => merchants.has(merchantKey));
}
