import {
  eachMonth,
  monthOf,
  monthRange,
  type Month,
} from '@finance-habit/core/calendar';
import type { LedgerRow } from '@finance-habit/core/intake';
import { areSameRows, within } from '@finance-habit/core/ledger';
import { entriesOf, type Snapshot } from './snapshot';

/**
 * Transactions are stored one record a month: sealing and writing them singly
 * would cost more than all the rest of an import.
 */
export interface LedgerMonth {
  id: Month;
  rows: LedgerRow[];
  /** The member's version when each of `rows` last changed. */
  versions: number[];
  removed: [id: string, version: number][];
}

export const LEDGER_MONTHS = 'ledgerMonths';

/** Oldest first. Only those written after `since`. */
export function ledgerMonthsOf(
  snapshot: Snapshot,
  since?: number,
): LedgerMonth[] {
  return entriesOf(snapshot, LEDGER_MONTHS, since).map(
    ({ value }) => value as LedgerMonth,
  );
}

export function ledgerRowsOf(snapshot: Snapshot): LedgerRow[] {
  const months = ledgerMonthsOf(snapshot).map(({ rows }) => rows);
  return ([] as LedgerRow[]).concat(...months);
}

/** The months in which `rows` differ from the snapshot's. Unchanged rows are known by identity. */
export function changedMonths(
  snapshot: Snapshot,
  rows: readonly LedgerRow[],
): LedgerMonth[] {
  const stored = snapshot.entries.get(LEDGER_MONTHS);
  const [first, last] = [rows[0], rows.at(-1)];
  const spanned =
    first && last ? eachMonth(monthOf(first.date), monthOf(last.date)) : [];
  return [...new Set([...spanned, ...(stored?.keys() ?? [])])].flatMap((id) => {
    const empty: LedgerMonth = { id, rows: [], versions: [], removed: [] };
    const before = (stored?.get(id)?.value as LedgerMonth | undefined) ?? empty;
    const now = within(rows, monthRange(id));
    const isSame = areSameRows(now, before.rows);
    return isSame ? [] : [rewritten(before, now, snapshot.version + 1)];
  });
}

function rewritten(
  before: LedgerMonth,
  rows: LedgerRow[],
  version: number,
): LedgerMonth {
  const versionOf = new Map(
    before.rows.map((row, index) => [row, before.versions[index]]),
  );
  const kept = new Set(rows.map((row) => row.id));
  const gone = before.rows.filter((row) => !kept.has(row.id));
  return {
    id: before.id,
    rows,
    versions: rows.map((row) => versionOf.get(row) ?? version),
    removed: [
      ...before.removed.filter(([id]) => !kept.has(id)),
      ...gone.map((row): [string, number] => [row.id, version]),
    ],
  };
}
