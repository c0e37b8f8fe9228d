import type { TransactionRecord } from '@finance-habit/contract';
import type { Category } from '@finance-habit/core/ledger';
import { queueEdit, type Effect } from '@/store';

const ROUTE = 'PATCH /transactions/:id';

function patch(
  where: Partial<TransactionRecord>,
  set: Partial<TransactionRecord>,
): Effect {
  return { patch: 'transactions', where, set };
}

/** Null goes back to the category that was found. */
export function recategorise(
  row: TransactionRecord,
  userCategory: Category | null,
  alwaysForMerchant: boolean,
): void {
  const { id, merchantKey, category } = row;
  const isTransfer = userCategory === 'transfer';
  const effects = [patch({ id }, { userCategory, isTransfer })];
  if (alwaysForMerchant && userCategory) {
    const alike = { merchantKey, category, userCategory: null };
    effects.push(patch(alike, { category: userCategory, isTransfer }));
  }
  const body = { userCategory, alwaysForMerchant };
  queueEdit(ROUTE, { params: { id }, body }, effects);
}

/** Takes back a whole merchant's new category. `row` is as it was before. */
export function undoMerchantCategory(
  row: TransactionRecord,
  chosen: Category,
): void {
  const { id, merchantKey, category, isTransfer } = row;
  const body = { userCategory: null, alwaysForMerchant: true };
  queueEdit(ROUTE, { params: { id }, body }, [
    patch({ merchantKey, category: chosen }, { category, isTransfer }),
    patch({ id }, { userCategory: null, isTransfer }),
  ]);
}

export function markRow(
  id: string,
  body: { excluded: boolean } | { isTransfer: boolean },
): void {
  queueEdit(ROUTE, { params: { id }, body }, [patch({ id }, body)]);
}
