import type { CompassReportRecord } from '@finance-habit/contract';
import { monthRange } from '@finance-habit/core/calendar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  Chart,
  ChartBars,
  ChartDot,
  ChartLegend,
  valuesOf,
} from '@/shared/charts';
import { Button, Card, ListRow, SectionTitle } from '@/shared/components';
import { useEvidence, type ReportProps } from '../evidence';
import { lookOf } from '../look';
import { causeTitle } from './Breakdown';

type MonthEnd = CompassReportRecord['monthEnds'][number];

const FIRST_ROWS = 3;

export function MonthEnds({ report }: ReportProps): ReactNode {
  const { monthEnds } = report;
  const catalogue = useText();
  const { monthEnds: text, states } = catalogue.compass;
  const format = useFormat();
  const evidence = useEvidence(report);
  const [showsAll, setShowsAll] = useState(false);
  if (monthEnds.length === 0) return null;

  const money = (amount: string, signed?: boolean): string =>
    format.money(amount, { rounded: true, signed });
  const verdict = ({ state, cause }: MonthEnd): string =>
    [
      state && states[state],
      cause && `${causeTitle(cause, catalogue)} ${money(cause.amount, true)}`,
    ]
      .filter(Boolean)
      .join(' · ');
  const said = ({ midMonthForecast }: MonthEnd): string =>
    midMonthForecast === null ? '' : text.said(money(midMonthForecast));

  const noteOf = ({ state, spent, average }: MonthEnd): string | undefined =>
    state && average
      ? catalogue.compass.evidence.month(
          money(spent),
          money(average),
          states[state].toLowerCase(),
        )
      : undefined;

  const ends = [...monthEnds].reverse();
  const endAt = (index: number): MonthEnd => ends[index] as MonthEnd;
  const totals = ends.map(({ spent }) => Number(spent));
  const forecasts = valuesOf(ends, 'midMonthForecast');

  return (
    <Card>
      <SectionTitle title={text.title} />
      {ends.length > 1 && totals.some(Boolean) && (
        <>
          <Chart
            bars
            label={text.title}
            height={160}
            xLabels={ends.map(({ month }) => format.month(month, 'short'))}
            yLabel={(value) => money(String(value))}
            series={[totals, forecasts]}
            describe={(index) => {
              const end = endAt(index);
              const state = end.state ? ` · ${states[end.state]}` : '';
              return `${format.month(end.month, 'full')}: ${money(end.spent)}${state}\n${said(end)}`;
            }}
          >
            <ChartBars
              values={totals}
              tone={(index) => lookOf(endAt(index)).tone}
            />
            {forecasts.map(
              (value, index) =>
                value !== null && (
                  <ChartDot
                    key={index}
                    {...{ index, value }}
                    tone="neutral"
                    hollow
                  />
                ),
            )}
          </Chart>
          <ChartLegend
            items={[
              { label: text.ended, tone: 'green', mark: 'bar' },
              { label: text.forecast, tone: 'neutral', mark: 'ring' },
            ]}
          />
        </>
      )}
      <View>
        {monthEnds.slice(0, showsAll ? undefined : FIRST_ROWS).map((end) => (
          <ListRow
            key={end.month}
            bare
            {...lookOf(end)}
            title={format.month(end.month, 'full')}
            value={money(end.spent)}
            amountColor="text"
            description={[verdict(end), said(end)].filter(Boolean).join('\n')}
            onPress={() =>
              evidence.spent(
                format.month(end.month, 'full'),
                monthRange(end.month),
                noteOf(end),
              )
            }
          />
        ))}
        {monthEnds.length > FIRST_ROWS && (
          <Button
            kind="text"
            label={
              showsAll
                ? catalogue.common.showFewer
                : catalogue.common.showAll(monthEnds.length)
            }
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
    </Card>
  );
}
