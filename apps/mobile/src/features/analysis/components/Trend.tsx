import { TREND_MONTHS } from '@finance-habit/core/analysis';
import { CATEGORIES, type Category } from '@finance-habit/core/ledger';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { Chart, ChartBars } from '@/shared/charts';
import {
  Card,
  Chip,
  ListRow,
  OptionSheet,
  Row,
  SectionTitle,
  Segmented,
} from '@/shared/components';
import { CATEGORY_LOOK } from '@/theme';
import { useSpending, type SectionProps } from '../useSpending';

const SPANS = [TREND_MONTHS / 2, TREND_MONTHS] as const;

type TrendMonth = SectionProps['analysis']['trend'][number];

export function Trend({ analysis }: SectionProps): ReactNode {
  const { analysis: text, categories, common } = useText();
  const format = useFormat();
  const open = useSpending(analysis);
  const [span, setSpan] = useState(SPANS[0]);
  const [subject, setSubject] = useState<Category | 'all'>('all');
  const [isChoosing, setIsChoosing] = useState(false);
  const months = analysis.trend.slice(-span);
  const name = subject === 'all' ? text.allSpending : categories[subject];
  const amountOf = (month: TrendMonth): string =>
    subject === 'all' ? month.spend : (month.categories[subject] ?? '0');
  const values = months.map((month) => Number(amountOf(month)));

  function rowAt(index: number): Parameters<typeof ListRow>[0] {
    const month = months[index] as TrendMonth;
    const { from, to, coverage } = month;
    const title = format.month(month.month);
    if (coverage === 'none') return { title, value: text.noData };
    const only = subject === 'all' ? undefined : [subject];
    return {
      title,
      description: coverage === 'partial' ? text.partMonth : undefined,
      value: format.money(amountOf(month)),
      onPress: () => open(name, { from, to, categories: only }),
    };
  }

  const spentOn = CATEGORIES.filter((category) =>
    analysis.trend.some((month) => month.categories[category]),
  );
  return (
    <Card>
      <Row spread wrap>
        <SectionTitle title={text.trend} />
        <Chip dropdown label={name} onPress={() => setIsChoosing(true)} />
      </Row>
      <Segmented
        options={SPANS.map((value) => ({ value, label: text.months(value) }))}
        value={span}
        onChange={setSpan}
      />
      <Chart
        key={span}
        bars
        label={`${text.trend}: ${name}`}
        xLabels={months.map(({ month }) => format.month(month, 'short'))}
        yLabel={(value) => format.roundedMoney(value.toFixed(0))}
        series={[values]}
        describe={(index) => {
          const { title, description, value } = rowAt(index);
          return [title, description, value].filter(Boolean).join(', ');
        }}
        readout={(index) => <ListRow bare {...rowAt(index)} />}
      >
        <ChartBars
          values={values}
          tone={(index) =>
            months[index]?.coverage === 'whole' ? 'blue' : 'neutral'
          }
        />
      </Chart>
      <OptionSheet<Category | 'all'>
        visible={isChoosing}
        title={common.category}
        options={[
          { value: 'all', label: text.allSpending, icon: 'wallet-outline' },
          ...spentOn.map((value) => ({
            value,
            label: categories[value],
            ...CATEGORY_LOOK[value],
          })),
        ]}
        selected={subject}
        onSelect={setSubject}
        onClose={() => setIsChoosing(false)}
      />
    </Card>
  );
}
