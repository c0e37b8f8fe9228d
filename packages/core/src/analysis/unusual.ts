import { addDays, daysBetween, type Day } from '../calendar';
import {
  coveredFrom,
  groupBy,
  through,
  within,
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
  const byMerchant = new Map<string, Transaction[]>();
  for (const row of within(rows, {
    from,
    to: rows[rows.length - 1]?.date ?? from,
  })) {
    if (isCharge(row)) byMerchant.set(row.merchantKey, []);
  }
  for (const row of rows) {
    if (isCharge(row)) byMerchant.get(row.merchantKey)?.push(row);
  }
  const starts = new Map(accounts.map((one) => [one.id, coveredFrom(one)]));
  const isSettledIn = ({ accountId, date }: Transaction): boolean =>
    daysBetween(starts.get(accountId) ?? date, date) >= SETTLING_IN_DAYS;
  const isMixed = accounts.some(
    (one) => one.currency !== accounts[0]?.currency,
  );
  return [...byMerchant.values()]
    .flatMap((own) =>
      isMixed ? [...groupBy(own, (row) => row.currency).values()] : [own],
    )
    .flatMap((own) => unusualAtMerchant(own, from))
    .filter(({ row, reason }) => reason === 'large' || isSettledIn(row));
}

function unusualAtMerchant(
  charges: readonly Transaction[],
  from: Day,
): UnusualCharge[] {
  const found: UnusualCharge[] = [];
  // The first `known` amounts are those of earlier days, kept in order.
  const amounts = new Float64Array(charges.length);
  const first = through(charges, addDays(from, -1)).length;
  let known = 0;
  for (; known < first; known++) amounts[known] = charges[known]?.amount ?? 0;
  amounts.subarray(0, known).sort();

  for (let index = first; index < charges.length; index++) {
    const row = charges[index] as Transaction;
    for (; (charges[known] as Transaction).date < row.date; known++) {
      insert(amounts, known, (charges[known] as Transaction).amount);
    }
    const unusual = row.excluded ? null : judge(row, amounts, known);
    if (unusual) found.push(unusual);
  }
  return found;
}

function insert(sorted: Float64Array, count: number, amount: number): void {
  let low = 0;
  for (let high = count; low < high;) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] as number) < amount) low = middle + 1;
    else high = middle;
  }
  sorted.copyWithin(low + 1, low, count)[low] = amount;
}

function judge(
  row: Transaction,
  sorted: Float64Array,
  count: number,
): UnusualCharge | null {
  if (count === 0) {
    return row.amount > wholeUnits(NEW_MERCHANT_UNITS, row.currency)
      ? { row, reason: 'newMerchant', usual: ZERO }
      : null;
  }
  if (count < MIN_EARLIER_CHARGES) return null;
  const below = sorted[(count - 1) >> 1] as number;
  const above = sorted[count >> 1] as number;
  const median = (below + above) / 2;
  return row.amount > MEDIAN_MULTIPLE * median
    ? { row, reason: 'large', usual: roundMoney(median) }
    : null;
}
