import type { Decimal, Money } from '@finance-habit/core/money';
import { plannedSeries } from '@finance-habit/core/recurring';
import { compass } from '../../db/collections/compass';
import { presentCompass } from '../../features/compass';
import type { Inspected } from './section';

/** The `compass` key. With `--days` it is also called at the end of each day, for `days`. */
export function inspectCompass({
  member,
  today,
  wording,
  decimal,
}: Inspected): object | null {
  const current = member.view(compass);
  if (!current) return null;
  const known = (amount: Money | null): Decimal | null =>
    amount === null ? null : decimal(amount);
  const { headline, reason, advice, rating, left, daily, cash } =
    presentCompass(current, wording);
  return {
    date: today,
    asOf: current.date,
    state: current.state,
    ratio: current.ratio,
    spent: decimal(current.spent),
    average: known(current.average),
    forecast: known(current.forecast),
    low: known(current.low),
    high: known(current.high),
    left: known(left),
    calm: current.calm,
    headline,
    rating,
    reason,
    advice,
    perDay: known(daily?.amount ?? null),
    cash: cash && {
      payday: cash.payday,
      low: decimal(cash.low),
      isShort: cash.isShort,
    },
  };
}

export function inspectRecurring({ member, decimal }: Inspected): object[] {
  return plannedSeries(member.history, []).map(
    ({ merchantName, amount, nextDates }) => ({
      merchant: merchantName,
      amount: decimal(amount),
      nextDates,
    }),
  );
}
