import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Card, SectionTitle, Stack, TransactionRow } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList } from '@/store';

const ROWS_SHOWN = 3;

export function RecentCard(): ReactNode {
  const { home, common } = useText();
  const navigator = useNavigator();
  const rows = useList('transactions').slice(0, ROWS_SHOWN);
  if (rows.length === 0) return null;
  return (
    <Card>
      <SectionTitle
        title={home.recent}
        action={{
          label: common.seeAll,
          onPress: () => navigator.navigate('Tabs', { screen: 'Transactions' }),
        }}
      />
      <Stack gap={0}>
        {rows.map((row) => (
          <TransactionRow key={row.id} row={row} showDate />
        ))}
      </Stack>
    </Card>
  );
}
