import { groupBy, type Transaction } from '../ledger';
import { medianAmount } from '../money';

/** How far a charge may be from the usual amount. */
const AMOUNT_SLACK_PERCENT = 10;

export function isNearAmount(amount: number, usual: number): boolean {
  return 100 * Math.abs(amount - usual) <= AMOUNT_SLACK_PERCENT * usual;
}

export function haveOnePrice(charges: readonly Transaction[]): boolean {
  const usual = medianAmount(charges);
  return charges.every((charge) => isNearAmount(charge.amount, usual));
}

/** `charges` must not be empty. */
export function latestOf(charges: readonly Transaction[]): Transaction {
  return charges[charges.length - 1] as Transaction;
}

const grouped = new WeakMap<readonly Transaction[], Transaction[][]>();

/** Each named merchant's rows, oldest first. Series and bills share the one pass. */
export function chargesByMerchant(
  spending: readonly Transaction[],
): readonly Transaction[][] {
  let merchants = grouped.get(spending);
  if (!merchants) {
    const groups = groupBy(spending, (row) => row.merchantKey);
    groups.delete('');
    merchants = [...groups.values()];
    grouped.set(spending, merchants);
  }
  return merchants;
}

/** Splits one merchant's charges wherever no amount lies within 10% of the next. */
export function priceBands(charges: readonly Transaction[]): Transaction[][] {
  const bandOf = new Map<number, number>();
  let band = 0;
  let below = 0;
  for (const amount of Float64Array.from(
    charges.map((charge) => charge.amount),
  ).sort()) {
    if (!isNearAmount(amount, below)) band++;
    bandOf.set(amount, band);
    below = amount;
  }
  return [...groupBy(charges, (row) => bandOf.get(row.amount)).values()];
}

export function samePrices(charges: readonly Transaction[]): Transaction[][] {
  return [...groupBy(charges, (row) => row.amount).values()];
}
