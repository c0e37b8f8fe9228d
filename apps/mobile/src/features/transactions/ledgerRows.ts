import type { TransactionRecord } from '@finance-habit/contract';
import { grossOf } from '@finance-habit/core/cashflow';
import {
  flowsOf,
  groupBy,
  isSpending,
  type Transaction,
} from '@finance-habit/core/ledger';
import {
  parseDecimal,
  total,
  ZERO,
  type Money,
} from '@finance-habit/core/money';
import { rowName, shownCategory } from '@/shared/transactions';

// Each keystroke of a search totals thousands of the same rows.
const converted = new WeakMap<TransactionRecord, Transaction>();

/** The row as core's rules read it, so that a list adds up exactly as the server's figure does. */
export function ledgerRow(record: TransactionRecord): Transaction {
  let row = converted.get(record);
  if (!row) {
    const amount = parseDecimal(record.amount, record.currency) ?? ZERO;
    row = { userTransfer: null, ...record, amount };
    converted.set(record, row);
  }
  return row;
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
  const currencies = groupBy(records.map(ledgerRow), (row) => row.currency);
  return [...currencies].flatMap(([currency, rows]) => {
    const { spend, income, refunds } = flowsOf(rows);
    return Object.entries(isGross ? grossOf(rows) : { spend, income, refunds })
      .filter(([, amount]) => amount !== 0)
      .map(([name, amount]) => ({ name, amount, currency }) as Total);
  });
}

export interface UnsortedMerchant {
  name: string;
  latest: TransactionRecord;
  count: number;
  spent: Money;
}

/** Merchants whose spending found no category, largest first. `records` are newest first. */
export function unsortedMerchants(
  records: readonly TransactionRecord[],
): UnsortedMerchant[] {
  const unsorted = records.filter(
    (record) =>
      shownCategory(record) === 'other' &&
      record.userCategory === null &&
      record.merchantKey !== '' &&
      isSpending(ledgerRow(record)),
  );
  return [...groupBy(unsorted, (row) => row.merchantKey).values()]
    .flatMap(([latest, ...earlier]) => {
      if (!latest) return [];
      const rows = [latest, ...earlier].filter(
        ({ currency }) => currency === latest.currency,
      );
      const spent = total(rows.map(ledgerRow));
      return { name: rowName(latest), latest, count: rows.length, spent };
    })
    .sort((a, b) => b.spent - a.spent);
}
