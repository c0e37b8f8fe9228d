import type { TransactionRecord } from '@finance-habit/contract';
import { categoryOf, nameOf } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, IconTile, Pill, Stack } from '@/shared/components';
import { isInflow, rowAmount } from '@/shared/transactions';
import { CATEGORY_LOOK, SPACE } from '@/theme';

export function RowSummary({ row }: { row: TransactionRecord }): ReactNode {
  const { common } = useText();
  const format = useFormat();
  return (
    <Stack align="center" gap={SPACE.xs} style={{ marginVertical: SPACE.sm }}>
      <IconTile {...CATEGORY_LOOK[categoryOf(row)]} size={64} />
      <AppText variant="title" centered style={{ marginTop: SPACE.sm }}>
        {nameOf(row)}
      </AppText>
      <AppText
        variant="display"
        color={isInflow(row) && !row.isTransfer ? 'green' : 'text'}
        centered
      >
        {rowAmount(row, format)}
      </AppText>
      <AppText color="hint" centered>
        {format.day(row.date, 'full')}
      </AppText>
      {row.pending && (
        <Pill tone="blue" icon="time-outline" label={common.row.pending} />
      )}
    </Stack>
  );
}
