import type { TransactionRecord } from '@finance-habit/contract';
import { grossOf } from '@finance-habit/core/cashflow';
import {
  categoryOf,
  flowsOf,
  groupBy,
  isSpending,
  type Countable,
} from '@finance-habit/core/ledger';
import { fromDecimal, type Money } from '@finance-habit/core/money';

/** The row as core's rules read it, so that a list adds up exactly as the server's figure does. */
export function ledgerRow(record: TransactionRecord): Countable {
  const { category, userCategory, trait, excluded, isTransfer } = record;
  const amount = fromDecimal(record.amount);
  return { amount, category, userCategory, trait, excluded, isTransfer };
}

export interface Total {
  name: 'spend' | 'income' | 'refunds' | 'moneyIn' | 'moneyOut';
  amount: Money;
  currency: string;
}

/** The totals that aren't zero, for each currency apart. Gross ones also count transfers and excluded rows. */
export function totalsOf(
  records: readonly TransactionRecord[],
  isGross: boolean,
): Total[] {
  const currencies = groupBy(records, (row) => row.currency);
  return [...currencies].flatMap(([currency, own]) => {
    const rows = own.map(ledgerRow);
    const { spend, income, refunds } = flowsOf(rows);
    return Object.entries(isGross ? grossOf(rows) : { spend, income, refunds })
      .filter(([, amount]) => amount !== 0)
      .map(([name, amount]) => ({ name, amount, currency }) as Total);
  });
}

export function isUnsorted(record: TransactionRecord): boolean {
  return (
    categoryOf(record) === 'other' &&
    record.userCategory === null &&
    isSpending(ledgerRow(record))
  );
}
