import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, SectionTitle } from '@/shared/components';
import { FirstFew } from '@/shared/figures';
import { useSpending, type SectionProps } from '../useSpending';
import { BarPair } from './BarPair';

export function DriftList({ analysis }: SectionProps): ReactNode {
  const text = useText().analysis;
  const format = useFormat();
  const open = useSpending(analysis);
  const { recent: recentDays, prior, merchants } = analysis.drift;
  const withoutIds = analysis.omitted.transactionIds;
  const scale = Math.max(...merchants.map(({ recent }) => Number(recent)));
  const days = format.range(recentDays);
  return (
    <Card testID="drift">
      <SectionTitle title={text.drift} />
      <AppText variant="small">
        {merchants.length > 0 ? text.driftDays(days) : text.noDrift}
      </AppText>
      <FirstFew items={merchants} keyOf={({ merchantKey }) => merchantKey}>
        {({ merchantKey, merchantName: name, ...drift }) => {
          const filter = { merchantKey, withoutIds };
          const note = text.priorNote(format.money(drift.priorAverage));
          return (
            <BarPair
              {...{ name, scale }}
              difference={drift.rise}
              excuse={drift.billingTiming ? text.billingTiming : undefined}
              now={{
                label: text.recent,
                amount: drift.recent,
                onPress: () => open(name, { ...filter, ...recentDays }),
              }}
              usual={{
                label: text.average,
                amount: drift.priorAverage,
                onPress: () => open(name, { ...filter, ...prior }, note),
              }}
            />
          );
        }}
      </FirstFew>
    </Card>
  );
}
