import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Chart, ChartBars, ChartLegend } from '@/shared/charts';
import { Card, SectionTitle } from '@/shared/components';
import type { FlowView, Week } from '../view';
import { useWeekSummary, WeekRow } from './WeekRow';

export function WeeklyBars({ flow }: { flow: FlowView }): ReactNode {
  const text = useText().cashflow;
  const format = useFormat();
  const summaryOf = useWeekSummary(flow);
  const { weeks } = flow;
  const weekAt = (index: number): Week => weeks[index] as Week;
  const moneyIn = weeks.map((week) => Number(week.moneyIn));
  const moneyOut = weeks.map((week) => Number(week.moneyOut));
  return (
    <Card>
      <SectionTitle title={text.weekly} />
      <Chart
        bars
        label={text.weekly}
        xLabels={weeks.map(({ from }) => format.day(from))}
        yLabel={flow.axisLabel}
        series={[moneyIn, moneyOut]}
        describe={(index) =>
          `${format.range(weekAt(index))}: ${summaryOf(weekAt(index))}`
        }
        readout={(index) => <WeekRow flow={flow} week={weekAt(index)} />}
      >
        <ChartBars values={moneyIn} tone="green" slot={[0, 2]} />
        <ChartBars values={moneyOut} tone="neutral" slot={[1, 2]} />
      </Chart>
      <ChartLegend
        items={[
          { label: text.flows.in, tone: 'green', mark: 'bar' },
          { label: text.flows.out, tone: 'neutral', mark: 'bar' },
        ]}
      />
    </Card>
  );
}
