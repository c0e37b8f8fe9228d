import type { TransactionRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  SectionTitle,
  TransactionRow,
} from '@/shared/components';
import { useList, useRecord } from '@/store';
import { editLedger } from '../edits';

/** A purchase and its refund, seen from either. */
export function RefundPair({ row }: { row: TransactionRecord }): ReactNode {
  const { refund } = useText().transactions.detail;
  const purchaseId = row.refundOfId ?? row.id;
  const group = useList('transactions').filter(
    ({ id, refundOfId }) => id === purchaseId || refundOfId === purchaseId,
  );
  if (group.length < 2) return null;
  const isExcluded = group.every(({ excluded }) => excluded);
  return (
    <Card>
      <SectionTitle title={row.refundOfId ? refund.purchase : refund.refund} />
      {group
        .filter(({ id }) => id !== row.id)
        .map((other) => (
          <TransactionRow key={other.id} row={other} showDate />
        ))}
      <AppText variant="small">
        {isExcluded ? refund.excluded : refund.counted}
      </AppText>
      <Button
        kind="tinted"
        compact
        label={isExcluded ? refund.include : refund.exclude}
        onPress={() =>
          editLedger({
            ids: group.map(({ id }) => id),
            edit: { excluded: !isExcluded },
          })
        }
      />
    </Card>
  );
}

export function OtherLeg({ row }: { row: TransactionRecord }): ReactNode {
  const { detail } = useText().transactions;
  const leg = useRecord('transactions', row.transferPairId);
  if (!leg || !row.isTransfer) return null;
  return (
    <Card>
      <SectionTitle title={detail.otherLeg} />
      <TransactionRow row={leg} showDate />
    </Card>
  );
}
