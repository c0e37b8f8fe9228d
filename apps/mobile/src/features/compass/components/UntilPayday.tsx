import type { CompassRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, SectionTitle, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';

export function UntilPayday({ cash }: Pick<CompassRecord, 'cash'>): ReactNode {
  const text = useText().compass.cash;
  const format = useFormat();
  const navigator = useNavigator();
  if (!cash) return null;
  const { accountName, payday, low, lowOn, floor, isShort } = cash;
  return (
    <Card tone={isShort ? 'red' : undefined}>
      <SectionTitle
        title={text.title}
        action={{
          label: text.cashFlow,
          onPress: () => navigator.navigate('CashFlow'),
        }}
      />
      <Stack gap={2} accessible>
        <AppText variant="figure">≈ {format.roundedMoney(low)}</AppText>
        <AppText color="secondary">
          {text.lowest(
            accountName,
            format.day(lowOn, 'long'),
            format.day(payday, 'long'),
          )}
          {Number(floor) < 0 && ` ${text.usualLow(format.roundedMoney(floor))}`}
        </AppText>
      </Stack>
      <AppText variant="small" color="secondary">
        {text.method}
      </AppText>
    </Card>
  );
}
