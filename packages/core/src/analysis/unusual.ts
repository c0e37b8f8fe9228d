import { daysBetween, type Day } from '../calendar';
import {
  coveredFrom,
  groupBy,
  type Account,
  type Transaction,
} from '../ledger';
import { roundMoney, wholeUnits, ZERO, type Money } from '../money';

const MEDIAN_MULTIPLE = 3;
const MIN_EARLIER_CHARGES = 3;
const NEW_MERCHANT_UNITS = 100;
/** Until then, a merchant may be new only to us. */
const SETTLING_IN_DAYS = 60;

export type UnusualReason = 'large' | 'newMerchant';

export interface UnusualCharge {
  row: Transaction;
  reason: UnusualReason;
  /** The median of the merchant's earlier charges. Zero at a new merchant. */
  usual: Money;
}

/** An excluded purchase is never flagged, but it still shows what a merchant charges. */
export function isCharge(row: Transaction): boolean {
  return row.amount > 0 && !row.isTransfer && row.merchantKey !== '';
}

/**
 * The unusual outflows dated `from` or later. `rows` are oldest first, in any currencies.
 * Only earlier days count as earlier, because banks give no order within a day.
 */
export function findUnusual(
  rows: readonly Transaction[],
  accounts: readonly Account[],
  from: Day,
): UnusualCharge[] {
  const charges = rows.filter(isCharge);
  const starts = new Map(accounts.map((one) => [one.id, coveredFrom(one)]));
  const isSettledIn = ({ accountId, date }: Transaction): boolean =>
    daysBetween(starts.get(accountId) ?? date, date) >= SETTLING_IN_DAYS;
  return [...groupBy(charges, (row) => row.merchantKey).values()]
    .filter((own) => (own[own.length - 1] as Transaction).date >= from)
    .flatMap((own) => [...groupBy(own, (row) => row.currency).values()])
    .flatMap((own) => unusualAtMerchant(own, from))
    .filter(({ row, reason }) => reason === 'large' || isSettledIn(row));
}

function unusualAtMerchant(
  charges: readonly Transaction[],
  from: Day,
): UnusualCharge[] {
  const found: UnusualCharge[] = [];
  const earlier = charges
    .filter((row) => row.date < from)
    .map((row) => row.amount)
    .sort((a, b) => a - b);
  const days = groupBy(charges.slice(earlier.length), (row) => row.date);
  for (const rows of days.values()) {
    for (const row of rows) {
      const unusual = row.excluded ? null : judge(row, earlier);
      if (unusual) found.push(unusual);
    }
    for (const { amount } of rows) {
      const above = earlier.findIndex((other) => other >= amount);
      earlier.splice(above < 0 ? earlier.length : above, 0, amount);
    }
  }
  return found;
}

function judge(
  row: Transaction,
  sorted: readonly Money[],
): UnusualCharge | null {
  if (sorted.length === 0) {
    return row.amount > wholeUnits(NEW_MERCHANT_UNITS, row.currency)
      ? { row, reason: 'newMerchant', usual: ZERO }
      : null;
  }
  if (sorted.length < MIN_EARLIER_CHARGES) return null;
  const below = sorted[(sorted.length - 1) >> 1] as Money;
  const above = sorted[sorted.length >> 1] as Money;
  const median = (below + above) / 2;
  return row.amount > MEDIAN_MULTIPLE * median
    ? { row, reason: 'large', usual: roundMoney(median) }
    : null;
}
