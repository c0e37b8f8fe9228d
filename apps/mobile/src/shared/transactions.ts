import type { AccountRecord, TransactionRecord } from '@finance-habit/contract';
import { ACCOUNT_TYPES } from '@finance-habit/core/ledger';
import type { Format } from '@/i18n';

export function isInflow(row: Pick<TransactionRecord, 'amount'>): boolean {
  return row.amount.startsWith('-');
}

/** As a statement shows it: the ledger's sign is the other way round. */
export function rowAmount(
  row: Pick<TransactionRecord, 'amount' | 'currency'>,
  format: Format,
): string {
  const flipped = isInflow(row) ? row.amount.slice(1) : `-${row.amount}`;
  return format.money(flipped, { currency: row.currency, signed: true });
}

export function accountName({ name, mask }: AccountRecord): string {
  return mask && !name.includes(mask) ? `${name} •• ${mask}` : name;
}

/** Current accounts first, then savings and cards, each by name. */
export function byTypeAndName(a: AccountRecord, b: AccountRecord): number {
  return (
    ACCOUNT_TYPES.indexOf(a.type) - ACCOUNT_TYPES.indexOf(b.type) ||
    a.name.localeCompare(b.name)
  );
}
