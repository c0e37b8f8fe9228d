import type { LedgerRow } from '../intake/ledger';
import { categoryIs } from '../ledger';

/** Left out of the dial by a choice: excluded, a one-off, returned, or a transfer only on the member's word. */
export function isSetAside(row: LedgerRow): boolean {
  const isPlainTransfer =
    categoryIs(row.found, 'move') ||
    row.transferPairId !== null ||
    row.trait === 'cardPayment';
  return row.isTransfer ? !isPlainTransfer : row.excluded;
}
