import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, SectionTitle } from '@/shared/components';
import { FirstFew } from '@/shared/figures';
import { useSpending, type SectionProps } from '../useSpending';
import { BarPair } from './BarPair';

export function VersusAverage({ analysis }: SectionProps): ReactNode {
  const { analysis: text, categories: names } = useText();
  const format = useFormat();
  const open = useSpending(analysis);
  const { ranges, categories } = analysis.comparison;
  const withoutIds = analysis.omitted.transactionIds;
  const scale = Math.max(
    ...categories.flatMap(({ spent, average }) => [spent, average].map(Number)),
  );
  return (
    <Card>
      <SectionTitle title={text.versus} />
      <AppText variant="small">
        {ranges.length > 0 ? text.sameDays(ranges.length) : text.noAverage}
      </AppText>
      <FirstFew items={categories} keyOf={({ category }) => category}>
        {({ category, spent, average, difference }) => {
          const name = names[category];
          const filter = { categories: [category], withoutIds };
          const note = text.averageNote(ranges.length, format.money(average));
          return (
            <BarPair
              {...{ name, difference, scale }}
              now={{
                label: text.spent,
                amount: spent,
                onPress: () => open(name, filter),
              }}
              usual={{
                label: text.average,
                amount: average,
                onPress: () => open(name, { ...filter, ranges }, note),
              }}
            />
          );
        }}
      </FirstFew>
    </Card>
  );
}
