import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Chart, ChartLine, valuesOf } from '@/shared/charts';
import {
  AppText,
  Card,
  Divider,
  ListRow,
  SectionTitle,
} from '@/shared/components';
import type { FlowView, Week } from '../view';

export function RunningBalance({ flow }: { flow: FlowView }): ReactNode {
  const text = useText().cashflow;
  const format = useFormat();
  const { weeks, hasBalance, withoutBalance, opening, money } = flow;
  const title = hasBalance ? text.balance : text.change;
  const values = valuesOf(weeks, 'running');
  const dayAt = (index: number): string =>
    format.day((weeks[index] as Week).to);
  const amountAt = (index: number): string => {
    const { running } = weeks[index] as Week;
    return running === null
      ? text.noData
      : money(running, { signed: !hasBalance });
  };
  return (
    <Card>
      <SectionTitle title={title} />
      {withoutBalance.length > 0 && (
        <AppText variant="small">
          {text[hasBalance ? 'partBalance' : 'noBalance'](
            withoutBalance.join(', '),
          )}
        </AppText>
      )}
      <Chart
        label={title}
        xLabels={weeks.map((_, index) => dayAt(index))}
        yLabel={flow.axisLabel}
        series={[values]}
        fromZero={!hasBalance}
        initial={values.map((value) => value !== null).lastIndexOf(true)}
        height={170}
        describe={(index) => `${dayAt(index)}: ${amountAt(index)}`}
        readout={(index) => (
          <AppText variant="small" aria-hidden>
            <AppText variant="figure">{amountAt(index)}</AppText>
            {`  ${dayAt(index)}`}
          </AppText>
        )}
      >
        <ChartLine values={values} tone="blue" tracked />
      </Chart>
      <Divider />
      <ListRow
        bare
        title={text.net}
        description={opening ? text.startedAt(money(opening)) : undefined}
        value={money(flow.net, { signed: true })}
        onPress={() => flow.open('any', flow)}
      />
    </Card>
  );
}
