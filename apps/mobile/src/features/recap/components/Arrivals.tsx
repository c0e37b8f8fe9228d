import type { RecapRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Card, ListRow } from '@/shared/components';
import { useNavigator } from '@/shared/routes';

export function Arrivals({ arrived }: Pick<RecapRecord, 'arrived'>): ReactNode {
  const text = useText().recap;
  const format = useFormat();
  const navigator = useNavigator();
  const { transactionIds: ids, range, spend, income } = arrived;
  const title = text.arrived(ids.length, format.number(ids.length));
  const flows = [
    Number(spend) > 0 && text.spent(format.roundedMoney(spend)),
    Number(income) > 0 && text.received(format.roundedMoney(income)),
  ];
  return (
    <Card flush>
      <ListRow
        icon="checkmark-done-outline"
        tone="green"
        title={title}
        description={
          range
            ? [format.range(range), flows.filter(Boolean).join(' · ')]
                .join('\n')
                .trim()
            : text.onlyQuietDays
        }
        onPress={
          range
            ? () => navigator.navigate('Evidence', { title, ids })
            : undefined
        }
      />
    </Card>
  );
}
