import { monthToDate } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Divider,
  ListRow,
  Row,
  SectionTitle,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useOpenSpending, type ExplainedProps } from '../evidence';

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

  const money = format.roundedMoney;
  const due = explanation.bills.filter(({ paid }) => !paid);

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
        {due.map(({ date: dueOn, name, amount }, index) => (
          <Row key={index} accessible align="flex-start" style={styles.bill}>
            <AppText variant="small" style={styles.billName}>
              {format.day(dueOn)} · {name}
            </AppText>
            <AppText variant="small">{money(amount)}</AppText>
          </Row>
        ))}
        <ListRow
          bare
          title={text.everyday}
          description={text.everydayNote}
          value={`+${money(explanation.everydayLeft)}`}
          trailing={<View style={styles.noChevron} />}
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

const styles = StyleSheet.create({
  bill: { marginRight: 28, marginBottom: 6 },
  billName: { flex: 1 },
  noChevron: { width: 16 },
});
