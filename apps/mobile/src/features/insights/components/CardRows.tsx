import type { InsightRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Card, SectionTitle, Stack, TransactionRow } from '@/shared/components';
import { useList } from '@/store';

const ROWS_SHOWN = 5;

/** The latest few of a card's transactions. Its "Why?" opens them all. */
export function CardRows({ card }: { card: InsightRecord }): ReactNode {
  const { insights } = useText();
  const ids = new Set(card.relatedTxIds);
  const rows = useList('transactions').filter(({ id }) => ids.has(id));
  if (rows.length === 0) return null;
  return (
    <Card>
      <SectionTitle
        title={
          rows.length > ROWS_SHOWN
            ? insights.latestRows(ROWS_SHOWN, rows.length)
            : insights.whyTitle
        }
      />
      <Stack gap={0}>
        {rows.slice(0, ROWS_SHOWN).map((row) => (
          <TransactionRow key={row.id} row={row} showDate />
        ))}
      </Stack>
    </Card>
  );
}
