import type { SeriesRecord } from '@finance-habit/contract';
import type { Payment } from '@finance-habit/core/cashflow';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, ListRow, RowGroup, Stack } from '@/shared/components';
import { useToday } from '@/store';
import { CATEGORY_LOOK } from '@/theme';

interface PaymentGroupProps {
  caption: string;
  payments: readonly Payment<SeriesRecord>[];
  onOpen: (id: string) => void;
}

export function PaymentGroup({
  caption,
  payments,
  onOpen,
}: PaymentGroupProps): ReactNode {
  const { planning: text, common } = useText();
  const format = useFormat();
  const today = useToday();
  if (payments.length === 0) return null;

  function when(date: string): string {
    if (date === today) return common.today;
    const day = format.day(date, 'weekday');
    return date < today ? text.wasDue(day) : day;
  }

  return (
    <RowGroup caption={caption}>
      {payments.map(({ date, amount, series }) => (
        <ListRow
          key={series.id + date}
          {...CATEGORY_LOOK[series.category]}
          title={series.merchantName}
          description={when(date)}
          trailing={
            <Stack gap={2} align="flex-end">
              <AppText variant="amount">{format.money(amount)}</AppText>
              <AppText
                variant="small"
                color={series.status === 'confirmed' ? 'green' : 'hint'}
              >
                {text.statuses[series.status]}
              </AppText>
            </Stack>
          }
          onPress={() => onOpen(series.id)}
        />
      ))}
    </RowGroup>
  );
}
