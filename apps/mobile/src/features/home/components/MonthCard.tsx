import type { MonthSummary } from '@finance-habit/contract';
import { monthOf, monthToDate } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, Row, Tappable } from '@/shared/components';
import { useNavigator, type CountedFlow } from '@/shared/routes';
import { useToday, useView } from '@/store';
import { SPACE } from '@/theme';

interface FigureProps {
  summary: MonthSummary;
  flow: CountedFlow;
  amount: string;
  currency?: string;
}

function Figure({
  summary,
  flow,
  amount,
  currency = summary.currency,
}: FigureProps): ReactNode {
  const text = useText().home.month;
  const format = useFormat();
  const navigator = useNavigator();
  const label =
    currency === summary.currency ? text[flow] : text.spentIn(currency);
  const value = format.money(amount, { currency, signed: flow === 'counted' });
  const isGain = flow !== 'spending' && Number(amount) > 0;
  return (
    <Tappable
      label={`${label}: ${value}`}
      style={styles.figure}
      onPress={() =>
        navigator.navigate('Evidence', {
          title: `${label} · ${format.month(summary.month)}`,
          note: text.notes[flow],
          filter: { ...monthToDate(summary.asOf), currency, flow },
        })
      }
    >
      <AppText variant="tag" color="hint">
        {label}
      </AppText>
      <AppText variant="amount" color={isGain ? 'green' : 'text'}>
        {value}
      </AppText>
    </Tappable>
  );
}

/** The month's income, spend and net, and the pay that is still to come. */
export function MonthCard({ summary }: { summary: MonthSummary }): ReactNode {
  const text = useText().home.month;
  const format = useFormat();
  const { payDue, cash, average } = useView('compass') ?? {};
  const today = useToday();
  const { month, asOf, currency, otherCurrencies } = summary;
  // With a whole month in hand, the low is only in the compass's detail.
  const isTight = cash && !cash.isShort && Number(cash.low) < Number(average);
  const notes = [
    month !== monthOf(today) && text.through(format.day(asOf, 'long')),
    payDue &&
      monthOf(payDue) === month &&
      text[payDue < today ? 'payUnseen' : 'beforePay'](format.day(payDue)),
    isTight && text.low(format.roundedMoney(cash.low)),
    otherCurrencies.length > 0 && text.omitted(currency),
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      <Row wrap gap={0} style={styles.figures}>
        <Figure summary={summary} flow="income" amount={summary.income} />
        <Figure summary={summary} flow="spending" amount={summary.spend} />
        {Number(summary.refunds) !== 0 && (
          <Figure summary={summary} flow="refunds" amount={summary.refunds} />
        )}
        <Figure summary={summary} flow="counted" amount={summary.net} />
        {otherCurrencies.map((other) => (
          <Figure
            key={other.currency}
            summary={summary}
            flow="spending"
            amount={other.spend}
            currency={other.currency}
          />
        ))}
      </Row>
      {notes.length > 0 && (
        <AppText variant="small" style={styles.notes}>
          {notes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm, gap: 0 },
  figures: { columnGap: SPACE.sm },
  figure: { flexGrow: 1, gap: 2 },
  notes: { paddingBottom: SPACE.xs },
});
