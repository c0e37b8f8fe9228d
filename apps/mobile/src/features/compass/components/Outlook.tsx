import { monthToDate } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Divider,
  ListRow,
  SectionTitle,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useOpenSpending, type ExplainedProps } from '../evidence';

const NAMED_BILLS = 3;

export function Outlook({ report, explanation }: ExplainedProps): ReactNode {
  const { compass: words } = useText();
  const text = words.outlook;
  const format = useFormat();
  const navigator = useNavigator();
  const openSpending = useOpenSpending(report);
  const { compass, accuracy, chart } = report;
  const { date, spent, roughForecast, low, high, average } = compass;
  const isMonthOver = date === chart[chart.length - 1]?.date;
  if (isMonthOver || !roughForecast || !low || !high || !average) return null;

  const money = (amount: string): string =>
    format.money(amount, { rounded: true });
  const due = explanation.bills.filter(({ paid }) => !paid);
  const dueLines = due.map(
    (bill) => `${format.day(bill.date)}: ${bill.name}, ${money(bill.amount)}`,
  );
  const unnamed = due.length - NAMED_BILLS;

  return (
    <Card>
      <SectionTitle title={text.title} />
      <Stack gap={2} accessible>
        <AppText variant="figure">≈ {money(roughForecast)}</AppText>
        <AppText color="secondary">
          {text.range(money(low), money(high))} {text.usual(money(average))}
        </AppText>
      </Stack>
      <View>
        <Divider />
        <ListRow
          bare
          title={text.spent}
          value={money(spent)}
          onPress={() => openSpending(text.spent, monthToDate(date))}
        />
        {due.length > 0 && (
          <ListRow
            bare
            title={text.billsDue}
            description={[
              ...dueLines.slice(0, NAMED_BILLS),
              ...(unnamed > 0 ? [text.moreBills(unnamed)] : []),
            ].join('\n')}
            value={`+${money(explanation.billsDue)}`}
            onPress={() =>
              navigator.push('Evidence', {
                title: text.billsDue,
                note: text.lastPayments,
                ids: due.map(({ transactionId }) => transactionId),
              })
            }
          />
        )}
        <ListRow
          bare
          title={text.everyday}
          description={text.everydayNote}
          value={`+${money(explanation.everydayLeft)}`}
          trailing={<View style={{ width: 16 }} />}
        />
        <Divider />
      </View>
      <AppText variant="small">
        {accuracy
          ? text.accuracy(
              format.percent(accuracy.withinPercent / 100),
              accuracy.months,
            )
          : text.noAccuracy}
      </AppText>
    </Card>
  );
}
