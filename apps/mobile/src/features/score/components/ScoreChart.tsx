import type { ScoreRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Chart, ChartLegend, ChartLine } from '@/shared/charts';
import { AppText, Card, SectionTitle } from '@/shared/components';

/** Always on the scale, so that a steady score looks steady. */
const LEAST_SPAN = [400, 600];

export function ScoreChart({
  history,
}: Pick<ScoreRecord, 'history'>): ReactNode {
  const text = useText().score;
  const format = useFormat();
  const days = history.map(({ date }) => format.day(date));
  const values = history.map(({ value }) => value);
  const means = history.map(({ mean }) => mean);
  return (
    <Card>
      <SectionTitle title={text.history} />
      {history.length < 2 ? (
        <AppText color="hint">{text.noHistory}</AppText>
      ) : (
        <>
          <Chart
            label={text.history}
            xLabels={days}
            yLabel={(value) => format.number(value)}
            series={[values, means, LEAST_SPAN]}
            fromZero={false}
            describe={(index) =>
              text.point(
                days[index] ?? '',
                values[index] ?? 0,
                means[index] ?? 0,
              )
            }
          >
            <ChartLine values={values} tone="neutral" stroke="thin" tracked />
            <ChartLine values={means} tone="green" tracked />
          </Chart>
          <ChartLegend
            items={[
              { label: text.daily, tone: 'neutral', mark: 'thin' },
              { label: text.mean, tone: 'green', mark: 'solid' },
            ]}
          />
        </>
      )}
    </Card>
  );
}
