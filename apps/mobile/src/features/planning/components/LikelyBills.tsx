import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList, useReport, useView } from '@/store';

/** What the outlook expects this month, but has seen too few times to plan. */
export function LikelyBills(): ReactNode {
  const text = useText().planning.likely;
  const format = useFormat();
  const navigator = useNavigator();
  const enabled = useView('compass')?.stale === false;
  const bills = useReport('GET /compass', {}, { enabled }).data?.explanation
    ?.bills;
  const planned = new Set(
    useList('series').flatMap(({ transactionIds }) => transactionIds),
  );
  const likely = bills?.filter(
    ({ paid, transactionId }) => !paid && !planned.has(transactionId),
  );
  if (!enabled || !likely?.length) return null;
  return (
    <RowGroup caption={text.title} footer={text.meaning}>
      {likely.map(({ name, date, amount, transactionId: id }) => (
        <ListRow
          key={id + date}
          title={name}
          description={format.day(date, 'weekday')}
          value={`≈ ${format.money(amount)}`}
          onPress={() => navigator.navigate('Transaction', { id })}
        />
      ))}
    </RowGroup>
  );
}
