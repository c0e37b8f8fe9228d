import type { GoalRecord } from '@finance-habit/contract';
import { isOpen } from '@finance-habit/core/goals';
import { sumMoney, type Money } from '@finance-habit/core/money';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Card, ProgressBar } from '@/shared/components';
import { useCurrency } from '@/store';
import { minorUnits } from '../goalForm';

/** All open save goals together. One goal needs no summary. */
export function SavingSummary({
  goals,
}: {
  goals: readonly GoalRecord[];
}): ReactNode {
  const text = useText().goals;
  const format = useFormat();
  const currency = useCurrency();
  const saving = goals.filter((goal) => goal.type === 'save' && isOpen(goal));
  if (saving.length < 2) return null;
  const sum = (field: 'amount' | 'targetAmount' | 'monthlyNeed'): Money =>
    sumMoney(saving.map((goal) => minorUnits(goal[field], currency)));
  const money = format.roundedMoney;
  return (
    <Card tone="green">
      <AppText variant="caption">{text.summary.caption}</AppText>
      <AppText variant="figure">
        {text.saved(money(sum('amount')), money(sum('targetAmount')))}
      </AppText>
      <ProgressBar
        value={sum('amount') / sum('targetAmount')}
        label={text.summary.caption}
        tone="green"
        height={6}
      />
      <AppText variant="small" color="secondary">
        {text.summary.needs(money(sum('monthlyNeed')))}
      </AppText>
    </Card>
  );
}
