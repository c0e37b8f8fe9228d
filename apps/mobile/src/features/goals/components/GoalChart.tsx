import type { GoalRecord, GoalReport } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  Chart,
  ChartLegend,
  ChartLine,
  valuesOf,
  type LegendItem,
} from '@/shared/charts';
import { Card, SectionTitle } from '@/shared/components';
import { useGoalWords } from '../useGoalWords';

type Line = 'amount' | 'needed' | 'projected';

export function GoalChart({
  goal,
  points,
}: {
  goal: GoalRecord;
  points: GoalReport['chart'];
}): ReactNode {
  const { chart, figures } = useText().goals;
  const format = useFormat();
  const { money } = useGoalWords(goal);
  const held = figures.saved;
  const lines = (
    [
      {
        line: 'amount',
        label: goal.type === 'save' ? held : figures.last30,
        tone: 'green',
        mark: 'solid',
      },
      { line: 'needed', label: chart.plan, tone: 'neutral', mark: 'dashed' },
      {
        line: 'projected',
        label: chart.projected,
        tone: 'blue',
        mark: 'dotted',
      },
    ] as const satisfies readonly (LegendItem & { line: Line })[]
  ).filter(({ line }) => points.some((point) => point[line] !== null));

  function describe(index: number): string {
    const point = points[index];
    if (!point) return '';
    const said = lines
      .filter(({ line }) => line !== 'projected' || point.amount === null)
      .flatMap(({ line, label }) =>
        point[line] === null ? [] : `${label} ${money(point[line])}`,
      );
    return [format.day(point.date), ...said].join(' · ');
  }

  return (
    <Card>
      <SectionTitle title={chart.title} />
      <Chart
        label={chart.label(goal.name)}
        xLabels={points.map(({ date }) => format.day(date))}
        yLabel={(value) => money(String(value))}
        series={lines.map(({ line }) => valuesOf(points, line))}
        describe={describe}
        initial={Math.max(
          0,
          points.filter(({ amount }) => amount !== null).length - 1,
        )}
      >
        {[...lines].reverse().map(({ line, tone, mark }) => (
          <ChartLine
            key={line}
            values={valuesOf(points, line)}
            tone={tone}
            stroke={mark}
            tracked={line !== 'needed'}
          />
        ))}
      </Chart>
      <ChartLegend items={lines} />
    </Card>
  );
}
