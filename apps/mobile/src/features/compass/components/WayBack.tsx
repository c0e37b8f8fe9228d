import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, ListRow, SectionTitle } from '@/shared/components';
import { CATEGORY_LOOK } from '@/theme';
import { useEvidence, type ExplainedProps } from '../evidence';
import { Figures } from './Figures';

export function WayBack({ report, explanation }: ExplainedProps): ReactNode {
  const { compass, categories } = useText();
  const text = compass.wayBack;
  const format = useFormat();
  const evidence = useEvidence(report);
  if (!explanation.wayBack) return null;
  const { target, perDay, usualPerDay, daysLeft, cuts, landing, backOn } =
    explanation.wayBack;
  if (daysLeft === 0) return null;
  const money = format.roundedMoney;

  return (
    <Card tone="green">
      <SectionTitle title={text.title} />
      <AppText>
        {perDay === null || target === 'next_month'
          ? text.next_month
          : text[target](money(perDay), daysLeft)}
      </AppText>
      {perDay !== null && (
        <Figures
          figures={[
            { label: text.perDay, value: money(perDay) },
            { label: text.usualPerDay, value: money(usualPerDay) },
          ]}
        />
      )}
      {cuts.length > 0 && (
        <View>
          {cuts.map(({ category, percent, amount, usual }) => (
            <ListRow
              key={category}
              bare
              {...CATEGORY_LOOK[category]}
              title={text.cut(
                categories[category],
                format.percent(percent / 100),
              )}
              description={text.cutNote(money(amount), money(usual))}
              onPress={() =>
                evidence.usually(
                  categories[category],
                  compass.evidence.cut(daysLeft, money(usual)),
                  category,
                )
              }
            />
          ))}
          <AppText variant="label" color="green">
            {backOn
              ? text.backOn(money(landing), format.day(backOn, 'long'))
              : text.landing(money(landing))}
          </AppText>
        </View>
      )}
    </Card>
  );
}
