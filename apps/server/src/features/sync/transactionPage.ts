import type { Month } from '@finance-habit/core/calendar';
import type { LedgerRow } from '@finance-habit/core/intake';
import { ledgerMonthsOf } from '../../db/ledgerMonths';
import type { Snapshot } from '../../db/snapshot';

/** A page ends with the month that passes this many changes. */
export const PAGE_ROWS = 3000;

export interface TransactionPage {
  changed: LedgerRow[];
  removed: string[];
  /** The oldest month in this page, when older ones have changes too. */
  continueBefore: Month | null;
}

/** Newest first, so that the first page is enough to show Home. */
export function transactionPage(
  snapshot: Snapshot,
  since: number,
  before: Month | undefined,
): TransactionPage {
  const months = ledgerMonthsOf(snapshot, since).filter(
    ({ id }) => !before || id < before,
  );
  const changed: LedgerRow[] = [];
  const removed: string[] = [];
  for (let month; (month = months.pop());) {
    for (let index = month.rows.length - 1; index >= 0; index--) {
      if ((month.versions[index] as number) <= since) continue;
      changed.push(month.rows[index] as LedgerRow);
    }
    for (const [id, version] of month.removed) {
      if (since > 0 && version > since) removed.push(id);
    }
    if (changed.length + removed.length >= PAGE_ROWS && months.length > 0) {
      return { changed, removed, continueBefore: month.id };
    }
  }
  return { changed, removed, continueBefore: null };
}
