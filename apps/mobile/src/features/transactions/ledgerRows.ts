import type { TransactionRecord } from '@finance-habit/contract';
import {
  flowsOf,
  groupBy,
  isSpending,
  type Flows,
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

export type Totals = Flows & { currency: string };

/** One for each currency, since they are never added together. */
export function totalsOf(records: readonly TransactionRecord[]): Totals[] {
  return [...groupBy(records.map(ledgerRow), (row) => row.currency)].map(
    ([currency, rows]) => ({ currency, ...flowsOf(rows) }),
  );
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
