import { dayOfMonth } from '@finance-habit/core/calendar';
import { fromDecimal, sumMoney } from '@finance-habit/core/money';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  Chart,
  ChartBand,
  ChartDot,
  ChartLegend,
  ChartLine,
} from '@/shared/charts';
import { AppText, Card, SectionTitle, Stack } from '@/shared/components';
import { useIsLargeText } from '@/theme';
import type { ReportProps } from '../evidence';
import { verdictLook } from '../look';
import { monthLegend, monthLines } from '../monthLines';
import { Figures, type Figure } from './Figures';

export function MonthChart({ report }: ReportProps): ReactNode {
  const { compass: words } = useText();
  const text = words.chart;
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { compass, chart, explanation } = report;
  const bills = explanation?.bills ?? [];
  const now = dayOfMonth(compass.date) - 1;
  const { tone: dialTone } = verdictLook(compass);
  const tone = dialTone === 'neutral' ? 'blue' : dialTone;
  const money = format.roundedMoney;
  const lines = monthLines(report);
  const { spent, expected, usual, likely, low, high } = lines;

  const figuresOn = (index: number): Figure[] =>
    (
      [
        [words.spent, 'spent'],
        [text.likely, 'likely'],
        [words.expected, 'expected'],
        [text.usual, 'usual'],
      ] as const
    ).flatMap(([label, line]) => {
      const amount = chart[index]?.[line];
      return amount ? { label, value: money(amount) } : [];
    });
  // One line holds one bill, and the first of a month can have six.
  const billsOn = (date?: string): string[] =>
    [true, false].flatMap((isPaid) => {
      const alike = bills.filter(
        (bill) => bill.date === date && bill.paid === isPaid,
      );
      const [first] = alike;
      if (!first) return [];
      const sum = money(
        sumMoney(alike.map(({ amount }) => fromDecimal(amount))),
      );
      return alike.length === 1
        ? `${isPaid ? text.billPaid : text.billDue}: ${first.name}, ${sum}`
        : `${(isPaid ? text.billsPaid : text.billsDue)(alike.length)}: ${sum}`;
    });
  const notesOn = (index: number): string[] => {
    const day = chart[index];
    return [
      ...billsOn(day?.date),
      ...(day?.low && day.high
        ? [`${text.range}: ${text.between(money(day.low), money(day.high))}`]
        : []),
    ];
  };
  const dateOf = (index: number): string =>
    format.day(chart[index]?.date ?? compass.date, 'weekday');

  return (
    <Card>
      <SectionTitle title={text.title} />
      <Chart
        label={text.title}
        xLabels={chart.map((_, index) => format.number(index + 1))}
        yLabel={(value) => money(String(value))}
        series={[spent, expected, usual, high]}
        initial={now}
        height={220}
        describe={(index) =>
          [
            dateOf(index),
            ...figuresOn(index).map(({ label, value }) => `${label}: ${value}`),
            ...notesOn(index),
          ].join('. ')
        }
        readout={(index) => (
          <Stack aria-hidden gap={4} style={{ minHeight: 86 }}>
            <AppText variant="label">{dateOf(index)}</AppText>
            <Figures figures={figuresOn(index)} />
            <AppText variant="small" numberOfLines={isLargeText ? 3 : 1}>
              {notesOn(index).join(' · ') || text.hint}
            </AppText>
          </Stack>
        )}
      >
        <ChartBand low={low} high={high} tone={tone} />
        <ChartLine values={expected} tone="neutral" stroke="thin" />
        <ChartLine values={usual} tone="neutral" stroke="dotted" />
        <ChartLine values={likely} tone={tone} stroke="dashed" tracked />
        <ChartLine values={spent} tone={tone} tracked />
        {bills.map(({ date, paid }, key) => {
          const index = dayOfMonth(date) - 1;
          const value = spent[index] ?? likely[index] ?? 0;
          return (
            <ChartDot
              key={key}
              {...{ index, value }}
              tone="indigo"
              hollow={!paid}
            />
          );
        })}
      </Chart>
      <ChartLegend items={monthLegend(lines, bills, tone, words)} />
    </Card>
  );
}
