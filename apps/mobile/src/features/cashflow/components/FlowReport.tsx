import type { CashFlowReport } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, SectionTitle } from '@/shared/components';
import { FigureTiles, FirstFew, MONEY_IN, MONEY_OUT } from '@/shared/figures';
import { useList } from '@/store';
import { useFlowView } from '../view';
import { RunningBalance } from './RunningBalance';
import { WeeklyBars } from './WeeklyBars';
import { WeekRow } from './WeekRow';

interface FlowReportProps {
  report: CashFlowReport;
  accountId: string | undefined;
}

export function FlowReport({ report, accountId }: FlowReportProps): ReactNode {
  const text = useText().cashflow;
  const format = useFormat();
  const flow = useFlowView(report, accountId);
  const hasOtherCurrencies = useList('accounts').some(
    ({ currency }) => currency !== flow.currency,
  );
  const notes = [
    text.countsEverything,
    flow.internalIds.length > 0 && text.internal,
    flow.hasPending && text.pending,
    !accountId && hasOtherCurrencies && text.otherCurrencies(flow.currency),
  ];
  return (
    <>
      <AppText variant="caption">{format.range(flow)}</AppText>
      <FigureTiles
        tiles={[
          {
            ...MONEY_IN,
            label: text.flows.in,
            amount: flow.money(flow.moneyIn),
            onPress: () => flow.open('in', flow),
          },
          {
            ...MONEY_OUT,
            label: text.flows.out,
            amount: flow.money(flow.moneyOut),
            onPress: () => flow.open('out', flow),
          },
        ]}
      />
      <WeeklyBars flow={flow} />
      <RunningBalance flow={flow} />
      <Card>
        <SectionTitle title={text.weeks} />
        <FirstFew items={[...flow.weeks].reverse()} keyOf={({ from }) => from}>
          {(week) => <WeekRow flow={flow} week={week} />}
        </FirstFew>
      </Card>
      <AppText variant="small">{notes.filter(Boolean).join(' ')}</AppText>
    </>
  );
}
