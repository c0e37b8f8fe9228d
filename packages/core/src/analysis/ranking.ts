import {
  categoryOf,
  groupBy,
  type Category,
  type Transaction,
} from '../ledger';
import { total, type Money } from '../money';

/** One group's part of some spending. */
export interface Portion<Key> {
  key: Key;
  amount: Money;
  /** From 0 to 1. */
  share: number;
  count: number;
  rows: readonly Transaction[];
}

export interface MerchantPortion extends Portion<string> {
  /** Null for the rows that name no merchant. */
  name: string | null;
  /** Where most of its money is filed. */
  category: Category;
}

/** Largest first. The portions add up to `spending`, which holds only outflows. */
export function rankBy<Key extends string>(
  spending: readonly Transaction[],
  keyOf: (row: Transaction) => Key,
): Portion<Key>[] {
  const whole = total(spending);
  return [...groupBy(spending, keyOf)]
    .map(([key, rows]) => {
      const amount = total(rows);
      return { key, amount, share: amount / whole, count: rows.length, rows };
    })
    .sort((a, b) => b.amount - a.amount || (a.key < b.key ? -1 : 1));
}

export function rankMerchants(
  spending: readonly Transaction[],
): MerchantPortion[] {
  return rankBy(spending, (row) => row.merchantKey).map((portion) => {
    const { key, rows } = portion;
    return {
      ...portion,
      name: key === '' ? null : (rows[rows.length - 1]?.merchantName ?? key),
      category: rankBy(rows, categoryOf)[0]?.key ?? 'other',
    };
  });
}
