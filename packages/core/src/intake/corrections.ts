import { addDays } from '../calendar';
import type { Delivery } from './facts';
import type { LedgerRow } from './ledger';

/** Banks reuse their ids, so a correction reaches only this far back. */
const CORRECTED_WITHIN_DAYS = 120;

/** Leaves out the rows that one of these deliveries says the bank has replaced or deleted. */
export function withoutCorrected(
  rows: readonly LedgerRow[],
  deliveries: readonly Delivery[],
): readonly LedgerRow[] {
  return deliveries.reduce((left, { withdrawnIds, covered }) => {
    if (!withdrawnIds) return left;
    const ids = new Set(withdrawnIds);
    const from = addDays(covered[0]?.from ?? '', -CORRECTED_WITHIN_DAYS);
    const to = covered.at(-1)?.to ?? '';
    return left.filter(
      ({ bankId, date }) =>
        !bankId || !ids.has(bankId) || date < from || date > to,
    );
  }, rows);
}
