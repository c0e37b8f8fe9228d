import type { TransactionRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card } from '@/shared/components';
import { FigureRow } from '@/shared/figures';
import { useStore } from '@/store';
import { totalsOf } from '../ledgerRows';

interface RowsProps {
  rows: readonly TransactionRecord[];
}

export function RowCount({ rows }: RowsProps): ReactNode {
  const { transactions } = useText();
  const format = useFormat();
  const isLoading = useStore((state) => state.isLoadingRows);
  const missingThrough = useStore((state) => state.missingThrough);
  const facts = [
    transactions.count(rows.length, format.number(rows.length)),
    isLoading && transactions.loadingOlder,
    missingThrough && transactions.missing(format.month(missingThrough)),
  ];
  return (
    <AppText variant="small" aria-live="polite">
      {facts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

/** What the listed rows add up to, counted as the figure that opened them was. */
export function RowTotals({
  rows,
  gross = false,
}: RowsProps & { gross?: boolean }): ReactNode {
  const { totals } = useText().transactions;
  const format = useFormat();
  const figures = totalsOf(rows, gross);
  return (
    <Card>
      {figures.length > 0 && (
        <FigureRow
          figures={figures.map(({ name, amount, currency }) => ({
            caption: totals[name],
            value: format.money(amount, { currency }),
          }))}
        />
      )}
      <RowCount rows={rows} />
    </Card>
  );
}
