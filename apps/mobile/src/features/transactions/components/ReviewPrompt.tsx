import type { TransactionRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { isUnsorted } from '../ledgerRows';

export function ReviewPrompt({
  rows,
}: {
  rows: readonly TransactionRecord[];
}): ReactNode {
  const { review } = useText().transactions;
  const navigator = useNavigator();
  if (!rows.some(isUnsorted)) return null;
  return (
    <Button
      kind="text"
      icon="pricetags-outline"
      label={review.prompt}
      onPress={() => navigator.navigate('ReviewMerchants')}
    />
  );
}
