import { addMonths, monthOf, monthRange } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, ListRow, SectionTitle } from '@/shared/components';
import { CATEGORY_LOOK } from '@/theme';
import { useOpenSpending, type ExplainedProps } from '../evidence';
import { Figures } from './Figures';

export function WayBack({ report, explanation }: ExplainedProps): ReactNode {
  const { compass, categories } = useText();
  const text = compass.wayBack;
  const format = useFormat();
  const openSpending = useOpenSpending(report);
  if (!explanation.wayBack) return null;
  const { target, perDay, usualPerDay, daysLeft, cuts, landing, backOn } =
    explanation.wayBack;
  const { date } = report.compass;
  const money = format.roundedMoney;
  // This month alone may hold nothing yet of what a cut is taken from.
  const firstMonth = explanation.averagedMonths[0]?.month ?? monthOf(date);
  const usualDays = { from: monthRange(firstMonth).from, to: date };
  const nextMonth = monthRange(addMonths(monthOf(date), 1)).from;

  return (
    <Card tone="green">
      <SectionTitle title={text.title} />
      {perDay === null || target === 'next_month' ? (
        <AppText>
          {text[target === 'next_month' ? target : 'holding'](
            format.day(nextMonth, 'long'),
          )}
        </AppText>
      ) : (
        <>
          <AppText>{text[target](format.money(perDay), daysLeft)}</AppText>
          <Figures
            figures={[
              { label: text.perDay, value: format.money(perDay) },
              { label: text.usualPerDay, value: format.money(usualPerDay) },
            ]}
          />
        </>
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
                openSpending(categories[category], usualDays, category)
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
