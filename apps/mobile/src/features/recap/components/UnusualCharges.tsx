import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Card, SectionTitle, Stack, TransactionRow } from '@/shared/components';
import { useList } from '@/store';

export function UnusualCharges({ ids }: { ids: readonly string[] }): ReactNode {
  const text = useText().recap;
  const rows = useList('transactions').filter(({ id }) => ids.includes(id));
  if (rows.length === 0) return null;
  return (
    <Card>
      <SectionTitle title={text.unusual} />
      <Stack gap={0}>
        {rows.map((row) => (
          <TransactionRow key={row.id} row={row} showDate />
        ))}
      </Stack>
    </Card>
  );
}
