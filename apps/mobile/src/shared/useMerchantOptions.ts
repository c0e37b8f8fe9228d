import type { TransactionRecord } from '@finance-habit/contract';
import { categoryOf, groupBy, nameOf } from '@finance-habit/core/ledger';
import { useMemo } from 'react';
import { useCurrency, useList } from '@/store';
import { CATEGORY_LOOK } from '@/theme';
import type { Option } from './components';
import { isInflow } from './transactions';

/** The merchants paid in the main currency, by `merchantKey`, the most often paid first. */
export function useMerchantOptions(): Option<string>[] {
  const rows = useList('transactions');
  const currency = useCurrency();
  return useMemo(() => {
    const paid = rows.filter(
      (row) =>
        row.merchantKey !== '' &&
        row.currency === currency &&
        !row.isTransfer &&
        !isInflow(row),
    );
    return [...groupBy(paid, (row) => row.merchantKey)]
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([value, own]) => {
        const latest = own[0] as TransactionRecord;
        const look = CATEGORY_LOOK[categoryOf(latest)];
        return { value, label: nameOf(latest), ...look };
      });
  }, [rows, currency]);
}
