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
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useEvidence, type ExplainedProps } from '../evidence';

export function Outlook({ report, explanation }: ExplainedProps): ReactNode {
  const { compass: words } = useText();
  const text = words.outlook;
  const format = useFormat();
  const navigator = useNavigator();
  const evidence = useEvidence(report);
  const { compass, accuracy, chart } = report;
  const { date, roughForecast, low, high, average } = compass;
  const isMonthOver = date === chart[chart.length - 1]?.date;
  if (isMonthOver || !roughForecast || !low || !high || !average) return null;

  const money = format.roundedMoney;
  const due = explanation.bills.filter(({ paid }) => !paid);

  return (
    <Card style={{ gap: 6 }}>
      <SectionTitle title={text.title(format.day(date))} />
      <View>
        {due.length > 0 && (
          <ListRow
            bare
            title={text.billsDue}
            value={money(explanation.billsDue)}
            onPress={() =>
              navigator.push('Evidence', {
                title: text.billsDue,
                note: text.lastPayments,
                ids: due.map(({ transactionId }) => transactionId),
              })
            }
          />
        )}
        {due.map(({ date: dueOn, name, amount, varies }, index) => (
          <Row key={index} accessible align="flex-start" style={styles.bill}>
            <AppText variant="small" style={styles.billName}>
              {format.day(dueOn)} · {name}
              {varies && ` · ${text.varies}`}
            </AppText>
            <AppText variant="small">{money(amount)}</AppText>
          </Row>
        ))}
        <ListRow
          bare
          title={text.everyday}
          description={text.everydayNote}
          value={money(explanation.everydayLeft)}
          onPress={evidence.everyday}
        />
        <Divider />
      </View>
      <AppText color="secondary">
        {text.range(money(roughForecast), money(low), money(high))}{' '}
        {text.usual(money(average))}
      </AppText>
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
});
