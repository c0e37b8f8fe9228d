import type { MonthSummary } from '@finance-habit/contract';
import { monthToDate } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Divider,
  Icon,
  IconTile,
  Row,
  SectionTitle,
  Tappable,
} from '@/shared/components';
import { useNavigator, type CountedFlow } from '@/shared/routes';
import { useToday } from '@/store';
import type { Look } from '@/theme';

interface FigureProps {
  label: string;
  amount: string;
  isGain?: boolean;
  onPress: () => void;
}

function Headline({
  label,
  amount,
  isGain,
  onPress,
  ...look
}: FigureProps & Look): ReactNode {
  return (
    <Tappable
      label={`${label}: ${amount}`}
      onPress={onPress}
      style={styles.headline}
    >
      <Row>
        <IconTile {...look} size={28} round />
        <AppText variant="caption">{label}</AppText>
      </Row>
      <AppText variant="figure" color={isGain ? 'green' : 'text'}>
        {amount}
      </AppText>
    </Tappable>
  );
}

function Line({ label, amount, isGain, onPress }: FigureProps): ReactNode {
  return (
    <Tappable
      label={`${label}: ${amount}`}
      onPress={onPress}
      style={styles.line}
    >
      <Row>
        <Row grow spread wrap gap={2}>
          <AppText color="secondary">{label}</AppText>
          <AppText variant="amount" color={isGain ? 'green' : 'text'}>
            {amount}
          </AppText>
        </Row>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Tappable>
  );
}

export function MonthCard({ summary }: { summary: MonthSummary }): ReactNode {
  const text = useText().home.month;
  const format = useFormat();
  const navigator = useNavigator();
  const { asOf, currency, otherCurrencies } = summary;
  const month = format.month(summary.month);
  const isCurrent = useToday() === asOf;

  function figure(
    flow: CountedFlow,
    amount: string,
    code = currency,
  ): FigureProps {
    const label = code === currency ? text[flow] : text.spentIn(code);
    const filter = { ...monthToDate(asOf), currency: code, flow };
    return {
      label,
      amount: format.money(amount, {
        currency: code,
        signed: flow === 'counted',
      }),
      isGain: flow !== 'spending' && Number(amount) > 0,
      onPress: () =>
        navigator.navigate('Evidence', {
          title: `${label} · ${month}`,
          filter,
        }),
    };
  }

  return (
    <Card>
      <SectionTitle
        title={
          isCurrent ? text.soFar(month) : text.through(format.day(asOf, 'long'))
        }
        action={{
          label: text.cashFlow,
          onPress: () => navigator.navigate('CashFlow'),
        }}
      />
      <Row wrap gap={12}>
        <Headline
          {...figure('income', summary.income)}
          icon="arrow-down"
          tone="green"
        />
        <Headline
          {...figure('spending', summary.spend)}
          icon="arrow-up"
          tone="neutral"
        />
      </Row>
      <Divider />
      {Number(summary.refunds) !== 0 && (
        <Line {...figure('refunds', summary.refunds)} />
      )}
      <Line {...figure('counted', summary.net)} />
      {otherCurrencies.length > 0 && (
        <>
          <Divider />
          <AppText variant="small">{text.omitted(currency)}</AppText>
          {otherCurrencies.map((other) => (
            <Line
              key={other.currency}
              {...figure('spending', other.spend, other.currency)}
            />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Side by side when both fit, and one under the other when an amount is long.
  headline: { flexGrow: 1, minWidth: '45%', gap: 6 },
  line: { marginVertical: -6 },
});
