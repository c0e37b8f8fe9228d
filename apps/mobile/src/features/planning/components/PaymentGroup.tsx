import type { SeriesRecord } from '@finance-habit/contract';
import type { Payment } from '@finance-habit/core/cashflow';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { RowGroup, Stack } from '@/shared/components';
import { AmountRow, FirstFew } from '@/shared/figures';
import { useToday } from '@/store';
import { CATEGORY_LOOK, SPACE } from '@/theme';

const FIRST_ROWS = 12;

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
      <Stack style={{ paddingHorizontal: SPACE.md }}>
        <FirstFew
          items={payments}
          count={FIRST_ROWS}
          keyOf={({ series, date }) => series.id + date}
        >
          {({ date, amount, series }) => (
            <AmountRow
              {...CATEGORY_LOOK[series.category]}
              name={series.merchantName}
              amount={(series.varies ? '≈ ' : '') + format.money(amount)}
              detail={[
                when(date),
                series.varies && text.varies,
                series.missedOn && text.missed(format.day(series.missedOn)),
              ]
                .filter(Boolean)
                .join(' · ')}
              status={{
                label: text.statuses[series.status],
                color: series.status === 'confirmed' ? 'green' : 'hint',
              }}
              onPress={() => onOpen(series.id)}
            />
          )}
        </FirstFew>
      </Stack>
    </RowGroup>
  );
}
