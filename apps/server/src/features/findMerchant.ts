import type { Transaction } from '@finance-habit/core/ledger';

/** The latest row of the merchant that a request names, by its key or else by its name. */
export function findMerchant(
  rows: readonly Transaction[],
  keyOrName: string,
): Transaction | undefined {
  const name = keyOrName.trim().toLowerCase();
  return (
    rows.findLast(({ merchantKey }) => merchantKey === keyOrName) ??
    rows.findLast(({ merchantName }) => merchantName?.toLowerCase() === name)
  );
}
