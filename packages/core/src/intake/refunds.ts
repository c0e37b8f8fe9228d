import { daysBetween } from '../calendar';
import { categoryIs, groupBy, isRefund } from '../ledger';
import type { LedgerRow } from './ledger';

const RETURN_WITHIN_DAYS = 180;
const WAIVED_WITHIN_DAYS = 14;
const PURCHASES_CONSIDERED = 60;

/** From each inflow that gives money back to the purchase that it returns in full, or to null. */
export function findRefunds(
  rows: readonly LedgerRow[],
): Map<LedgerRow, LedgerRow | null> {
  const purchases = new Map<string, LedgerRow[]>();
  for (const row of rows) {
    if (mayBeRefund(row)) purchases.set(row.merchantKey, []);
  }
  const refunds = new Map<LedgerRow, LedgerRow | null>();
  // A file may list a day's refund before its purchase, so a day's inflows wait for the day's end.
  let waiting: LedgerRow[] = [];
  const closeDay = (): void => {
    for (const inflow of waiting) {
      const bought = purchases.get(inflow.merchantKey) ?? [];
      const recent = bought
        .slice(-PURCHASES_CONSIDERED)
        .filter((row) => isReturnable(row, inflow))
        .reverse();
      const returned = recent.find((row) => row.amount + inflow.amount === 0);
      if (returned) bought.splice(bought.lastIndexOf(returned), 1);
      // More than any one purchase is no refund: the shop may be the employer.
      if (recent.some((row) => row.amount + inflow.amount >= 0)) {
        refunds.set(inflow, returned ?? null);
      }
    }
    waiting = [];
  };
  for (const row of rows) {
    if (waiting[0] && waiting[0].date !== row.date) closeDay();
    if (mayBeRefund(row)) waiting.push(row);
    else if (isPurchase(row)) purchases.get(row.merchantKey)?.push(row);
  }
  closeDay();
  addWaivers(rows, refunds);
  return refunds;
}

/** A bank words the return of its own fee in any way, so the account and the amount must tell. */
function addWaivers(
  rows: readonly LedgerRow[],
  refunds: Map<LedgerRow, LedgerRow | null>,
): void {
  const returned = new Set(refunds.values());
  const fees = groupBy(
    rows.filter((row) => row.found === 'fees' && !returned.has(row)),
    (row): number => -row.amount,
  );
  for (const credit of fees.size > 0 ? rows : []) {
    if (credit.amount >= 0 || !isUnexplained(credit) || refunds.get(credit))
      continue;
    const charged = fees.get(credit.amount) ?? [];
    const fee = charged
      .filter(({ accountId, date }) => {
        const days = daysBetween(date, credit.date);
        return (
          accountId === credit.accountId &&
          days >= 0 &&
          days <= WAIVED_WITHIN_DAYS
        );
      })
      .pop();
    if (!fee) continue;
    charged.splice(charged.indexOf(fee), 1);
    refunds.set(credit, fee);
  }
}

/** The purchases that were refunded in full, with their refunds, unless the member counts either. */
export function returnedInFull(rows: readonly LedgerRow[]): Set<LedgerRow> {
  const refunds = new Map<string, LedgerRow>();
  for (const row of rows) {
    if (row.refundOfId && !row.pending) refunds.set(row.refundOfId, row);
  }
  const returned = new Set<LedgerRow>();
  for (const purchase of refunds.size > 0 ? rows : []) {
    const refund = refunds.get(purchase.id);
    if (
      refund &&
      isRefund({ ...refund, excluded: false }) &&
      !purchase.isTransfer &&
      purchase.userAside !== 'counted' &&
      refund.userAside !== 'counted'
    ) {
      returned.add(purchase).add(refund);
    }
  }
  return returned;
}

function mayBeRefund(row: LedgerRow): boolean {
  return row.amount < 0 && row.merchantKey !== '' && isUnexplained(row);
}

function isUnexplained(row: LedgerRow): boolean {
  return row.found === 'refund' || (row.found === 'other' && !row.trait);
}

function isPurchase(row: LedgerRow): boolean {
  return (
    row.amount > 0 &&
    row.trait !== 'transferWording' &&
    row.found !== 'people' &&
    row.found !== 'cash' &&
    !categoryIs(row.found, 'move')
  );
}

function isReturnable(purchase: LedgerRow, inflow: LedgerRow): boolean {
  return (
    purchase.currency === inflow.currency &&
    daysBetween(purchase.date, inflow.date) <= RETURN_WITHIN_DAYS
  );
}
