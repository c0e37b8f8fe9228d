import { planOf } from '@finance-habit/core/cashflow';
import { fromDecimal } from '@finance-habit/core/money';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Banner,
  Card,
  EmptyState,
  LinkPrompt,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useList, useRecord, useView } from '@/store';
import { LikelyBills } from '../components/LikelyBills';
import { PaymentGroup } from '../components/PaymentGroup';
import { SeriesSheet } from '../components/SeriesSheet';

export function PlanningScreen({
  navigation,
}: ScreenProps<'Planning'>): ReactNode {
  const text = useText().planning;
  const format = useFormat();
  const compass = useView('compass');
  const series = useList('series');
  // The sheet keeps its series while it slides away.
  const [sheet, setSheet] = useState({ id: '', visible: false });
  const opened = useRecord('series', sheet.id);
  const onOpen = (id: string): void => setSheet({ id, visible: true });
  const addData = {
    label: text.addData,
    onPress: () => navigation.navigate('LinkAccounts'),
  };

  if (series.length === 0) {
    return (
      <Screen>
        {compass ? (
          <EmptyState
            icon="calendar-outline"
            {...text.empty}
            action={addData}
          />
        ) : (
          <LinkPrompt />
        )}
        <LikelyBills />
      </Screen>
    );
  }
  const { soon, soonTotal, later, ignored } = planOf(
    series.map((one) => ({
      ...one,
      amount: fromDecimal(one.avgAmount),
    })),
  );
  return (
    <Screen>
      {compass?.stale && (
        <Banner
          tone="amber"
          title={text.stale(format.day(compass.date, 'long'))}
          action={addData}
        />
      )}
      <Card tone="indigo" style={{ gap: 4 }}>
        <AppText variant="caption">{text.total}</AppText>
        <AppText variant="figure">{format.money(soonTotal)}</AppText>
        <AppText variant="small" color="secondary">
          {text.summary(soon.length)}
        </AppText>
      </Card>
      <PaymentGroup caption={text.soon} payments={soon} onOpen={onOpen} />
      <LikelyBills />
      <PaymentGroup caption={text.later} payments={later} onOpen={onOpen} />
      <PaymentGroup
        caption={text.statuses.ignored}
        payments={ignored}
        onOpen={onOpen}
      />
      {opened && (
        <SeriesSheet
          series={opened}
          visible={sheet.visible}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Screen>
  );
}
