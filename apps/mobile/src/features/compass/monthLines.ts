import type { CompassReportRecord } from '@finance-habit/contract';
import { dayOfMonth } from '@finance-habit/core/calendar';
import type { Catalogue } from '@/i18n';
import { valuesOf, type LegendItem, type Values } from '@/shared/charts';
import type { Tone } from '@/theme';
import type { Explanation } from './evidence';

type Line = 'spent' | 'expected' | 'usual' | 'likely' | 'low' | 'high';

export function monthLines({
  compass,
  chart,
}: CompassReportRecord): Record<Line, Values> {
  const now = dayOfMonth(compass.date) - 1;
  // The outlook's lines start from today's total, so that they join it.
  const ahead = (line: Line): Values =>
    valuesOf(chart, line).map((value, index) =>
      index === now && chart[now + 1]?.[line] ? Number(compass.spent) : value,
    );
  return {
    spent: valuesOf(chart, 'spent'),
    expected: valuesOf(chart, 'expected'),
    usual: valuesOf(chart, 'usual'),
    likely: ahead('likely'),
    low: ahead('low'),
    high: ahead('high'),
  };
}

/** Names only what is drawn. */
export function monthLegend(
  lines: Record<Line, Values>,
  bills: Explanation['bills'],
  tone: Tone,
  words: Catalogue['compass'],
): LegendItem[] {
  const text = words.chart;
  const has = (line: Line): boolean => lines[line].some((v) => v !== null);
  const items: (LegendItem | false)[] = [
    { label: words.spent, tone, mark: 'solid' },
    has('likely') && { label: text.likely, tone, mark: 'dashed' },
    has('expected') && { label: words.expected, tone: 'neutral', mark: 'thin' },
    has('usual') && { label: text.usual, tone: 'neutral', mark: 'dotted' },
    bills.length > 0 && { label: text.bills, tone: 'indigo', mark: 'dot' },
  ];
  return items.filter((item) => item !== false);
}
